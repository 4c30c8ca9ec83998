// The directory, Member Form and pasted rosters.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { becomes } from '../support/becomes.js';
import { meeting } from '../support/leader-scene.js';
import { leaderTests } from '../support/leader.js';

const setUp = leaderTests();

async function directory(t, names, options) {
  const scene = await setUp(t);
  const made = await meeting(scene, names);
  return { ...scene, ...made, app: await scene.open(`${made.groupPath}?tab=members`, options) };
}

test('search and the three sorts', async (t) => {
  const { api, app, session, members } = await directory(t, ['Zoe', 'Émile', 'adam', 'Fay']);
  await api.mark(session, members.Zoe);
  await api.ok.patch(`/sessions/${session.id}`, { status: 'closed' });
  const shown = () => app.text(/^(Zoe|Émile|adam|Fay)$/).allInnerTexts();

  await becomes(shown, ['adam', 'Émile', 'Fay', 'Zoe']);
  await app.tap('Recently added', 'radio');
  await becomes(shown, ['Fay', 'adam', 'Émile', 'Zoe']);
  await app.tap('Attendance rate', 'radio');
  await becomes(shown, ['Zoe', 'adam', 'Émile', 'Fay']);
  await app.role('button', 'Zoe 100%').waitFor();
  await app.fill('Search members', 'em');
  await becomes(shown, ['Émile']);
});

test('bad input is named beside its field; a birthday saved in Honolulu is the same in Auckland', async (t) => {
  const { app, open, groupPath, roster } = await directory(t, [], { timezoneId: 'Pacific/Honolulu' });
  const fillAll = async (typed) => {
    for (const [label, value] of Object.entries(typed)) await app.fill(label, value);
  };
  await app.tap('Add member');
  await fillAll({
    Name: '???',
    Phone: 'call me',
    Email: 'dana@home',
    'Birthday, Month (1–12)': '3',
    'Birthday, Day': '1',
    'Birthday, Year': '2150',
  });
  await app.tap('Save');
  for (const message of [/needs a letter/, /6 to 20 characters/, /needs an @ and a dot/, /can’t be in the future/])
    await app.sees(message);

  await fillAll({
    Name: 'Dana',
    Phone: '(213) 555-0100',
    Email: 'dana@example.org',
    'Birthday, Year': '1990',
    Notes: 'Alto',
  });
  await app.tap('New visitor', 'switch');
  await app.tap('Save');
  const details = async () =>
    (await roster()).map(({ birthday, phone, notes, isNewVisitor }) => [birthday, phone, notes, isNewVisitor]);
  await becomes(details, [['1990-03-01', '213 555-0100', 'Alto', true]]);

  const auckland = await open(`${groupPath}?tab=members`, { timezoneId: 'Pacific/Auckland' });
  for (const device of [app, auckland]) {
    await device.tap('Dana New');
    await device.sees('March 1, 1990');
  }
  await auckland.tap('Mark as regular');
  await auckland.tap('Edit');
  await auckland.fill('Notes', '');
  await auckland.tap('Save');
  await becomes(details, [['1990-03-01', '213 555-0100', null, false]]);
});

test('a second member of the same name is asked for a label', async (t) => {
  const { app, roster } = await directory(t, ['김민수']);
  await app.sees('김민수');
  await app.tap('Add member');
  await app.fill('Name', '김 민수');
  await app.tap('Save');
  await app.sees(/Someone else has this name/);
  await app.fill('Label', '성가대');
  await app.fill('Member since', '2020-05-01');
  await app.tap('Save');
  await becomes(async () => (await roster()).map(({ label }) => label), [null, '성가대']);
  assert.equal((await roster())[1].memberSince, '2020-05-01T00:00:00.000Z');
});

test('a pasted list is previewed, then added', async (t) => {
  const { app, roster } = await directory(t, ['Dana Whitfield']);
  await app.tap('Paste names');
  await app.fill('Names, one a line', 'Al Roy\nBo Chan\t555-0100');
  await app.tap('Preview');
  await app.sees(/Line 2 has several columns. Paste only the name column/);

  await app.fill('Names, one a line', 'Spring choir\n1. Al Roy\n\n2. dana whitfield\n• Bo Chan\n- Al Roy');
  await app.tap('Preview');
  await app.sees('Already a member');
  await app.tap('Spring choir', 'checkbox');
  await app.tap('Two people', 'radio');
  await app.tap('Add 3 members');
  await app.sees(/Someone else has this name/);
  await app.fill('Label', 'Jr.');
  await app.tap('Add 3 members');
  await app.role('tab', 'Members 4').waitFor();
  await becomes(
    async () => (await roster()).map(({ name, label }) => [name, label].join()),
    ['Dana Whitfield,', 'Al Roy,', 'Bo Chan,', 'Al Roy,Jr.'],
  );
});
