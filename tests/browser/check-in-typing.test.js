// The name field: suggestions by touch and by keyboard, and input methods.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { launchChromium } from '../support/chromium.js';
import { doorScene } from '../support/door-scene.js';
import { memberPhone } from '../support/member-phone.js';
import { startServer } from '../support/server.js';

const [server, browser] = await Promise.all([startServer(), launchChromium()]);
after(() => browser.close().then(server.close));

const phoneAt = (t, door) => memberPhone(t, { browser, server }, door);

test('a tapped suggestion hides phone and email, and typing over it lets it go', async (t) => {
  const door = await doorScene(server, { roster: ['José Ruiz', '<b>Al</b> Ruiz'] });
  const { page, name, press, sees } = await phoneAt(t, door);
  await name.fill('ru');
  await page.getByRole('option', { name: '<b>Al</b> Ruiz' }).waitFor();
  await name.fill('jose');
  await page.getByRole('option', { name: 'José Ruiz' }).tap();
  assert.deepEqual([await name.inputValue(), await page.getByLabel('Phone').isVisible()], ['José Ruiz', false]);
  await name.fill('Josefa Ruiz');
  await page.getByLabel('Phone').fill('(213) 555-0100');
  await press('Check in');
  await sees('Welcome, Josefa Ruiz');
});

test('the keyboard alone picks one of two namesakes', async (t) => {
  const door = await doorScene(server, { roster: ['Dan Reyes', ['Dan Reyes', { label: 'Jr.' }]] });
  const { page, name, sees } = await phoneAt(t, door);
  await name.fill('dan');
  await sees('Jr.');
  for (const key of ['ArrowDown', 'ArrowDown', 'Enter', 'Enter']) await page.keyboard.press(key);
  await page.locator('h1:focus', { hasText: 'Checked in ✓' }).waitFor();
  assert.equal((await door.attendees())[0].memberId, door.members[1].id);
});

test('Enter that confirms a composition submits nothing', async (t) => {
  const door = await doorScene(server);
  const { page, name, sees } = await phoneAt(t, door);
  const keyboard = await page.context().newCDPSession(page);
  const enter = (windowsVirtualKeyCode) =>
    keyboard.send('Input.dispatchKeyEvent', { type: 'keyDown', key: 'Enter', text: '\r', windowsVirtualKeyCode });
  await name.focus();
  await keyboard.send('Input.imeSetComposition', { text: 'やまだ', selectionStart: 3, selectionEnd: 3 });
  await enter(13);
  await keyboard.send('Input.insertText', { text: '山田' });
  // As Safari sends it: after the composition has ended.
  await enter(229);
  await page.keyboard.insertText(' 太郎');
  await page.keyboard.press('Enter');
  await sees('Checked in ✓');
  assert.deepEqual(await door.present(), ['山田 太郎']);
});

test('the form works while suggestions fail', async (t) => {
  const { page, name, press, sees } = await phoneAt(t, await doorScene(server, { roster: ['Ann'] }));
  t.after(server.interfere({ path: '/public/suggestions', drop: true }).stop);
  await Promise.all([page.waitForEvent('requestfailed'), name.fill('ann')]);
  await press('Check in');
  await sees('Welcome, Ann');
});
