// A member's phone with a check-in page open.
import assert from 'node:assert/strict';
import { HALL_HOST, PHONE } from './chromium.js';

// It is on plain http, as in a hall. The test fails if the page throws or breaks its own security policy.
export async function memberPhone(t, { browser, server }, door, options) {
  const context = await browser.newContext({ ...PHONE, ...options });
  const page = await context.newPage();
  const faults = [];
  page.on('pageerror', (error) => faults.push(error.message));
  page.on('console', (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()));
  t.after(async () => {
    await context.close();
    assert.deepEqual(faults, []);
  });

  const phone = {
    page,
    name: page.getByLabel('Your name'),
    scan: ({ path }) => page.goto(`http://${HALL_HOST}:${server.port}${path}`),
    press: (name) => page.getByRole('button', { name, exact: true }).click(),
    sees: (text) => page.getByText(text).waitFor(),
    async checkIn(name) {
      await phone.name.fill(name);
      await phone.press('Check in');
    },
  };
  await phone.scan(door);
  return phone;
}
