// Checking in from a phone, with scripts on and with scripts off.
import assert from 'node:assert/strict';
import { after, beforeEach, describe, test } from 'node:test';
import { MINUTE } from '../../domain/time.js';
import { launchChromium } from '../support/chromium.js';
import { doorScene } from '../support/door-scene.js';
import { memberPhone } from '../support/member-phone.js';
import { startServer } from '../support/server.js';

const [server, browser] = await Promise.all([startServer(), launchChromium()]);
after(() => browser.close().then(server.close));

for (const javaScriptEnabled of [true, false]) {
  describe(`scripts ${javaScriptEnabled ? 'on' : 'off'}`, () => {
    beforeEach(() => server.clock.freeze('2027-03-26T19:00Z'));
    const phoneAt = (t, door) => memberPhone(t, { browser, server }, door, { javaScriptEnabled });

    test('refusals keep what was typed, and markup in a name stays text', async (t) => {
      const door = await doorScene(server, { session: { title: '<i>Supper</i>' } });
      const { page, name, checkIn, press, sees } = await phoneAt(t, door);
      const typed = '<b>Al</b> "$t(page.done)" {{name}}';
      assert.equal(await page.getByLabel('Invite code').inputValue(), door.code);
      await page.getByLabel('Invite code').fill('WRONG2');
      await page.getByLabel('Phone').fill('０９０-１２３４-５６７８');
      await page.getByLabel('Email').fill('al@example');
      await checkIn(typed);
      await sees('Wrong code');
      await page.getByLabel('Invite code').fill(door.code.toLowerCase());
      await press('Check in');
      await page.locator('#email[aria-invalid]:focus').fill('al@example.org');
      await name.press('Enter');
      await sees(`Welcome, ${typed}`);
      await sees('<i>Supper</i>');
      const [{ phone, email }] = await door.directory();
      assert.deepEqual([phone, email], ['090-1234-5678', 'al@example.org']);
    });

    test('Back and Submit after a result is "already checked in", which a namesake can get past', async (t) => {
      const door = await doorScene(server);
      const { page, name, checkIn, press, sees } = await phoneAt(t, door);
      await checkIn('Ann');
      await sees('Checked in ✓');
      await page.goBack();
      await checkIn('Ann');
      await sees('Already checked in');
      await press('Change the name');
      assert.equal(await name.inputValue(), 'Ann');
      await checkIn('Ann B');
      await sees('Checked in ✓');
      assert.deepEqual(await door.present(), ['Ann', 'Ann B']);
    });

    test('namesakes are asked which, and a merged spelling is asked whether', async (t) => {
      const door = await doorScene(server, {
        roster: ['김민수', ['김민수', { label: 'choir' }], 'Jonathan Lee', 'Jon Lee'],
      });
      const [, chorister, jonathan, jon] = door.members;
      await door.leader.ok.post(`/members/${jon.id}/merge`, { intoId: jonathan.id });
      const { scan, checkIn, press, sees } = await phoneAt(t, door);
      await checkIn('김민수');
      await sees('Which one is you?');
      assert.deepEqual(await door.present(), []);
      await press('김민수 choir');
      await sees('Checked in ✓');
      assert.equal((await door.attendees())[0].memberId, chorister.id);
      await scan(door);
      await checkIn('Jon Lee');
      await sees('Are you Jonathan Lee?');
      await press('Jonathan Lee');
      await sees('Welcome, Jonathan Lee');
    });

    test('a family checks in from one phone, next week with one tap each, until it is forgotten', async (t) => {
      const door = await doorScene(server);
      const { page, scan, checkIn, press, sees } = await phoneAt(t, door);
      await checkIn('Ann');
      await page.getByRole('link', { name: 'Check in someone else' }).click();
      await checkIn('Bo');
      await sees('Welcome, Bo');
      const nextWeek = await door.anotherDoor();
      await scan(nextWeek);
      await press('Ann');
      await sees('Welcome, Ann');
      await press('Bo');
      await sees('Welcome, Bo');
      assert.deepEqual(await nextWeek.present(), ['Ann', 'Bo']);
      await scan(nextWeek);
      await press('Forget this phone');
      await page.getByText('Welcome back').waitFor({ state: 'detached' });
      assert.deepEqual(await page.context().cookies(), []);
    });

    test('the language switch keeps what was typed, and a result, and checks nobody in', async (t) => {
      const door = await doorScene(server);
      const { page, name, press, sees } = await phoneAt(t, door);
      await name.fill('佐藤 陽菜');
      await press('日本語');
      assert.equal(await page.getByLabel('お名前').inputValue(), '佐藤 陽菜');
      assert.deepEqual([await page.getAttribute('html', 'lang'), await door.present()], ['ja', []]);
      await press('チェックイン');
      await sees('チェックイン完了 ✓');
      await press('한국어');
      await sees('체크인 완료 ✓');
    });

    test('an early scan says when check-in opens, and shows the form when it does', async (t) => {
      const door = await doorScene(server, { session: { startsAt: '2027-03-26T19:45:00Z' } });
      const { page, scan, sees } = await phoneAt(t, door);
      await sees(/Check-in opens at 7:15\sPM/);
      server.clock.advance(15 * MINUTE - 1000);
      await scan(door);
      server.clock.advance(1000);
      assert.equal(await page.getByLabel('Invite code').inputValue(), door.code);
    });

    test('a name sent to a closed session is still there when the leader opens it again', async (t) => {
      const door = await doorScene(server);
      const { name, checkIn, press, sees } = await phoneAt(t, door);
      await door.leader.ok.patch(`/sessions/${door.session.id}`, { status: 'closed' });
      await checkIn('Ann');
      await sees('Check-in is closed');
      await door.leader.ok.patch(`/sessions/${door.session.id}`, { status: 'open' });
      await press('Try again');
      assert.equal(await name.inputValue(), 'Ann');
    });
  });
}
