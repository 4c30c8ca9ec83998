// Acceptance checks 7 and 8, with everything entered through the screens.
import { test } from 'node:test';
import { becomes } from '../support/becomes.js';
import { leaderTests } from '../support/leader.js';
import { leaderboard, matrix } from '../support/report-screens.js';

const setUp = leaderTests();

async function toggle(app, names) {
  await app.tap('Mark manually');
  for (const name of names) await app.page.getByRole('checkbox', { name }).click();
  await app.tap('Done');
  await app.tap('Back');
}

// `sheets` has the names that were present on each past date.
async function enterSheets(t, sheets) {
  const { server, open } = await setUp(t);
  server.clock.set('2027-03-29T12:00Z');
  const app = await open('/', { email: 'new@example.org' });
  await app.tap('Create group');
  await app.fill('Group name', 'Choir');
  await app.tap('Save');
  await app.tap('Members', 'tab');
  await app.tap('Paste names');
  await app.fill('Names, one a line', 'Ann\nBob\nCara');
  await app.tap('Preview');
  await app.tap('Add 3 members');
  await app.tap('Sessions', 'tab');

  for (const [index, [date, present]] of Object.entries(sheets).entries()) {
    await app.tap('New session');
    await app.fill('Date', date);
    await app.tap('Save');
    if (index === 0) await app.tap('Continue');
    await app.sees('Check-in is closed');
    await toggle(app, present);
  }
  await app.tap('Reports', 'tab');
  return app;
}

test('7. Manual edit: unticking on a closed session leaves the matrix and lowers the rate', async (t) => {
  const app = await enterSheets(t, { '2027-03-05': ['Ann', 'Bob'], '2027-03-12': ['Ann', 'Bob'] });
  await becomes(leaderboard(app), ['1 Ann 2 of 2 100%', '2 Bob 2 of 2 100%', '3 Cara 0 of 2 0%']);
  await app.tap('Detail', 'tab');
  await becomes(matrix(app), ['Ann ✓ ✓ 2', 'Bob ✓ ✓ 2', 'Cara · · 0', 'Total 2 2 4']);

  await app.tap(/Mar 12$/);
  await toggle(app, ['Ann']);

  await becomes(matrix(app), ['Ann ✓ · 1', 'Bob ✓ ✓ 2', 'Cara · · 0', 'Total 2 1 3']);
  await app.tap('Rate', 'tab');
  await becomes(leaderboard(app), ['1 Bob 2 of 2 100%', '2 Ann 1 of 2 50%', '3 Cara 0 of 2 0%']);
});

test('8. Rate formula: 3 of 4 closed sessions shows 75%, ranked between 100% and 50%', async (t) => {
  const app = await enterSheets(t, {
    '2027-03-05': ['Ann', 'Cara'],
    '2027-03-12': ['Bob', 'Cara'],
    '2027-03-19': ['Bob', 'Cara'],
    '2027-03-26': ['Ann', 'Bob', 'Cara'],
  });
  await becomes(leaderboard(app), ['1 Cara 4 of 4 100%', '2 Bob 3 of 4 75%', '3 Ann 2 of 4 50%']);
});
