// Sign-in and Group Form, with the mistakes that people make there.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { leaderTests } from '../support/leader.js';

const setUp = leaderTests();

test('Sign-in explains the trial, follows the browser’s language, and names each mistake', async (t) => {
  const { server, profile } = await setUp(t);
  const app = await profile({ locale: 'zh-TW' });
  await app.page.goto(server.url);
  await app.tap('傳送驗證碼');
  await app.sees('請填寫此欄位。');
  await app.tap('English', 'radio');
  await app.sees('30 days of everything, free');

  await app.fill('Email', ' New@Example.org ');
  await app.field('Email').press('Enter');
  await app.sees(/the code for new@example.org is printed on the server’s console/);
  const code = server.codeFor('new@example.org');
  await app.fill(
    'Sign-in code',
    code.replace(/^./, (digit) => (Number(digit) + 1) % 10),
  );
  await app.tap('Sign in');
  await app.sees('That code is wrong or has expired.');
  await app.fill('Sign-in code', `${code.slice(0, 4)} ${code.slice(4)}`);
  await app.tap('Sign in');
  await app.sees('Create your first group');
});

test('a group starts in the device’s time zone, and another can be searched for', async (t) => {
  const { api, open } = await setUp(t);
  const app = await open('/group/new', { timezoneId: 'Asia/Seoul' });
  await app.fill('Group name', 'x'.repeat(61));
  await app.tap('Save');
  await app.sees('Use at most 60 characters.');
  await app.fill('Group name', 'Choir');
  await app.tap(/^Time zone, Seoul/);
  await app.fill('Search time zones', 'los ang');
  await app.tap(/^Los Angeles/);
  await app.tap('Save');
  await app.sees('No sessions yet');
  assert.deepEqual(
    (await api.ok.get('/groups')).map(({ timeZone }) => timeZone),
    ['America/Los_Angeles'],
  );
});

test('an address that names nothing says so, and leads home', async (t) => {
  const { open } = await setUp(t);
  const app = await open('/group/nothing/session/at-all');
  await app.sees('This was deleted, or you no longer have access.');
  await app.tap('Groups');
  await app.sees('Create your first group');
});
