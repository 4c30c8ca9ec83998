// Every state of the check-in page passes axe-core, fits a small phone at double text size and suits a thumb.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import axe from 'axe-core';
import { DAY, toIso } from '../../domain/time.js';
import { launchChromium } from '../support/chromium.js';
import { doorScene } from '../support/door-scene.js';
import { memberPhone } from '../support/member-phone.js';
import { startServer } from '../support/server.js';

const [server, browser] = await Promise.all([startServer(), launchChromium()]);
after(() => browser.close().then(server.close));

const LONG_NAME = 'Wolfeschlegelsteinhausenbergerdorff'.repeat(2);

async function faultsOnPage() {
  document.getAnimations().forEach((animation) => animation.finish());
  const { violations } = await window.axe.run();
  const faults = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  for (const control of document.querySelectorAll('a, button, input, [role=option]')) {
    const { width, height } = control.getBoundingClientRect();
    if (width > 0 && Math.min(width, height) < 44) faults.push(`small: ${control.outerHTML}`);
  }
  const root = document.documentElement;
  root.style.fontSize = '200%';
  if (root.scrollWidth > root.clientWidth) faults.push('scrolls sideways');
  root.style.fontSize = '';
  return faults;
}

for (const colorScheme of ['light', 'dark']) {
  test(`every state, ${colorScheme}`, async (t) => {
    const roster = [LONG_NAME, [LONG_NAME, { label: 'W'.repeat(20) }], 'Ann'];
    const door = await doorScene(server, { roster, session: { title: LONG_NAME } });
    const look = { colorScheme, viewport: { width: 320, height: 568 } };
    const { page, name, scan, checkIn, press, sees } = await memberPhone(t, { browser, server }, door, look);
    async function passes(text) {
      await sees(text);
      await page.evaluate(axe.source);
      assert.deepEqual(await page.evaluate(faultsOnPage), []);
    }

    await passes('Invite code');
    await name.fill('wol');
    await sees('WWW');
    await name.press('ArrowUp');
    await passes('WWW');
    await page.getByLabel('Phone').fill('12');
    await checkIn('');
    await passes('Type a name');
    await page.getByLabel('Invite code').fill('WRONG2');
    await press('Check in');
    await passes('Wrong code');
    await scan(door);
    await checkIn(LONG_NAME);
    await passes('Which one is you?');
    await page.getByRole('button', { name: 'WWW' }).click();
    await passes('Checked in ✓');
    await scan(door);
    await passes('Welcome back');

    const nextWeek = await door.anotherDoor();
    await nextWeek.scan({ name: 'Ann' });
    await scan(nextWeek);
    const outage = server.interfere({ method: 'POST', fail: true });
    t.after(outage.stop);
    await checkIn('Ann');
    await passes('No answer yet');
    outage.stop();
    await passes('Already checked in');
    await nextWeek.reachLimit();
    await scan(nextWeek);
    await checkIn('Bo');
    await passes('Sending again');

    await scan(await door.anotherDoor({ startsAt: toIso(server.clock.now() + DAY) }));
    await passes('Check-in opens at');
    await scan(await door.anotherDoor({ startsAt: toIso(server.clock.now() - DAY) }));
    await passes('Check-in is closed');
    await scan({ path: '/c/unknown' });
    await passes('This link does not work');
    t.mock.method(server.app.db, 'getExecutor', () => assert.fail('The database is down'));
    await scan(door);
    await passes('Something went wrong');
  });
}
