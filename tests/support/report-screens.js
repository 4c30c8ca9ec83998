// Reads the report screens as lines of text.

// Icons are letters of the private use area.
const oneLine = (text) => text.replace(/[\s\p{Co}]+/gu, ' ').trim();

const buttonLines = (app, hasText) => async () =>
  (await app.page.getByRole('button').filter({ hasText }).allInnerTexts()).map(oneLine);

export const leaderboard = (app) => buttonLines(app, /[%—]$/);
export const history = (app) => buttonLines(app, /Present|Absent/);

// Without the line of dates. A blank cell is a dot.
export const matrix = (app) => async () => {
  const rows = await app.page
    .getByRole('row')
    .evaluateAll((lines) => lines.map((line) => [...line.children].map((cell) => cell.innerText || '·').join(' ')));
  return rows.slice(1).map(oneLine);
};

// The app, signed in as the leader of a `reportScene` and on one of its reports.
export const openReport = (open, { group, leader }, report, options) =>
  open(`/group/${group.id}?tab=reports&report=${report}`, { email: leader.account.email, ...options });
