// Acceptance checks 2 to 6, through the screens, with one browser profile as the member throughout.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HALL_HOST } from '../support/chromium.js';
import { leaderTests, scanQrCode } from '../support/leader.js';

const setUp = leaderTests();

for (const host of ['127.0.0.1', HALL_HOST]) {
  test(`the core job on http://${host}`, async (t) => {
    const { server, open, profile } = await setUp(t, { onDisk: true });
    server.clock.set('2027-03-05T12:00:00Z');
    const origin = (server.settings.publicUrl = `http://${host}:${server.port}`);
    await server.restart();
    const app = await open('/', { origin, email: 'first@example.org' });
    const member = await profile();
    assert.equal(await app.page.evaluate(() => window.isSecureContext), host !== HALL_HOST);
    let link;

    async function checkIn(name, result, code) {
      await member.page.goto(link);
      if (code) await member.fill('Invite code', code);
      await member.page.getByRole('combobox', { name: 'Your name' }).fill(name);
      await member.tap('Check in');
      await member.page.getByText(result).first().waitFor();
    }

    await t.test('2. Empty start', async () => {
      await app.sees('Create your first group');
      assert.equal(await app.text(/\d+ members?/).count(), 0);
    });

    await t.test('3. Scan check-in', async () => {
      await app.tap('New group');
      await app.fill('Group name', 'Friday Fellowship');
      await app.tap('Friday', 'radio');
      await app.tap('Save');
      await app.tap('Members', 'tab');
      await app.tap('Add member');
      await app.fill('Name', 'Dana Whitfield');
      await app.tap('Save');
      await app.tap('Sessions', 'tab');
      await app.tap('New session');
      await app.sees('Fri, Mar 5, 2027');
      await app.tap('Save');
      await app.tap('Open check-in');
      await app.sees('Check-in open');
      link = await scanQrCode(app);
      assert.ok(link.startsWith(`${origin}/c/`), link);

      await checkIn('dana whitfield', 'Checked in ✓');
      await app.role('button', /^Dana Whitfield \d.*By QR$/).waitFor();
    });

    await t.test('4. New visitor', async () => {
      await checkIn('Sofia Marín', 'Checked in ✓');
      await app.role('button', /^Sofia Marín New/).waitFor();
      await app.tap('Back');
      await app.tap(/^Members/, 'tab');
      const tag = app.role('button', 'Sofia Marín New').getByText('New');
      assert.equal(
        await tag.evaluate((word) => getComputedStyle(word.parentElement).backgroundColor),
        'rgb(255, 149, 0)',
      );
      await app.tap('Sessions', 'tab');
      await app.tap(/Check-in open/);
    });

    await t.test('5. Pre-filled code', async () => {
      await app.tap('Share');
      const shared = await app.role('textbox', 'Check-in link').inputValue();
      assert.equal(shared, link);
      await app.tap('Copy link');
      await app.sees('Link copied');
      await app.tap('Mark manually');
      await app.field('Search or add a name').press('ControlOrMeta+v');
      assert.equal(await app.field('Search or add a name').inputValue(), link);
      await app.tap('Done');

      await member.page.goto(shared);
      await app.sees(await member.field('Invite code').inputValue());
      await checkIn('Tom Lindqvist', 'Wrong code', 'OOOOOO');
    });

    await t.test('6. Duplicate', async () => {
      await checkIn('Dana Whitfield', 'Already checked in');
      await app.page.reload();
      await app.role('status', '2 checked in').waitFor();
    });

    await t.test('a restart of the server loses nothing and signs nobody out', async () => {
      await server.restart();
      await checkIn('Tom Lindqvist', 'Checked in ✓');
      await app.role('status', '3 checked in').waitFor();
    });
  });
}
