// The command line: help, start-up lines, wrong settings and `plan`.
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { databasePlace } from '../../server/commands/database.js';
import { defaultPublicUrl } from '../../server/public-url.js';
import { readSettings } from '../../server/settings.js';
import { dataFolder, runCommand, serveForTest } from '../support/command.js';

async function assertOneLine(args, env, pattern) {
  const { code, out, errors } = await runCommand(args, env);
  assert.deepEqual([code, out, errors.split('\n').length], [1, '', 2], errors);
  assert.match(errors, pattern);
}

test('--help and --version answer whatever the settings', async () => {
  const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
  assert.deepEqual(await runCommand(['--version'], { PORT: 'x' }), { code: 0, out: `${version}\n`, errors: '' });
  assert.match((await runCommand(['--help'], { PORT: 'x' })).out, /^Usage: [^]*backup <file>[^]*PUBLIC_URL/);
});

test('a wrong command, argument, setting or data file gets one line', async (t) => {
  const { env, databaseFile } = dataFolder(t);
  await assertOneLine(['start'], env, /no command "start"/);
  await assertOneLine(['--port', '80'], env, /no option --port/);
  await assertOneLine(['backup'], env, /backup <file>/);
  await assertOneLine(['plan', 'al@example.org', 'gold'], env, /trial, free or standard/);
  await assertOneLine(['plan', 'al@example.org', 'free'], env, /no database at/);
  await assertOneLine([], { ...env, PORT: 'eighty' }, /^PORT must be/);
  await assertOneLine([], { ...env, APPLE_KEY_ID: 'only-this' }, /APPLE_/);
  writeFileSync(databaseFile, 'Not a database. '.repeat(100));
  await assertOneLine([], env, /not a database.*DATA_DIR/);
});

test('each wrong setting is named, without repeating its value', () => {
  for (const [name, value] of [
    ['PORT', '70000'],
    ['HOST', 'localhost:3000'],
    ['PUBLIC_URL', 'church.example'],
    ['PUBLIC_URL', 'https://church.example/attendance'],
    ['DATABASE_URL', 'mysql://al:secret@localhost/db'],
    ['SMTP_URL', 'al:secret@localhost'],
    ['MAIL_FROM', 'The choir'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '0.0.0.0/0'],
    ['STORE', 'apple'],
  ]) {
    assert.throws(
      () => readSettings({ [name]: value }),
      ({ message }) => message.startsWith(`${name} must be`) && !message.includes(value),
    );
  }
  assert.equal(
    databasePlace({ databaseUrl: 'postgres://al:p@ss@localhost:5432/db?password=x' }),
    'PostgreSQL at localhost:5432/db',
  );
});

test('settings are taken as people type them, and blank ones are unset', () => {
  const typed = { PORT: '', PUBLIC_URL: ' HTTPS://Church.example/ ', TRUST_PROXY: '::1, 10.0.0.0/8', SMTP_URL: ' ' };
  const { port, publicUrl, trustProxy, smtpUrl, store } = readSettings(typed);
  assert.deepEqual(
    [port, publicUrl, trustProxy, smtpUrl, store],
    [3000, 'https://church.example', ['::1', '10.0.0.0/8'], undefined, null],
  );
});

test("links start with HOST if that is one address, else with the machine's address on its real network", () => {
  const card = (address, internal = false) => [{ family: 'IPv4', address, internal }];
  const interfaces = { lo: card('127.0.0.1', true), docker0: card('172.17.0.1'), wlan0: card('192.168.1.20') };
  assert.equal(defaultPublicUrl(undefined, 3000, interfaces), 'http://192.168.1.20:3000');
  assert.equal(defaultPublicUrl('0.0.0.0', 3000, { lo: interfaces.lo }), 'http://127.0.0.1:3000');
  assert.equal(defaultPublicUrl('::1', 80, interfaces), 'http://[::1]:80');
});

test('it says where to open it, where its data is and how codes arrive; a second on its port gets one line', async (t) => {
  const { env, databaseFile } = dataFolder(t);
  const server = await serveForTest(t, env);
  assert.equal((await server.anonymous.get('/health')).status, 200);
  assert.equal(await server.printed('Data is kept in '), databaseFile);
  assert.match(await server.printed('Sign-in codes '), /printed here.*SMTP_URL/);
  await assertOneLine([], { ...env, PORT: new URL(server.url).port }, /^Port \d+ is in use/);
});

test('`plan` changes an account while the server runs', async (t) => {
  const { env } = dataFolder(t);
  const leader = await (await serveForTest(t, env)).signIn('al@example.org');
  for (const plan of ['free', 'standard', 'trial']) {
    assert.equal((await runCommand(['plan', 'Al@Example.org', plan], env)).code, 0);
    const account = await leader.ok.get('/account');
    assert.deepEqual([account.plan, Date.parse(account.trialEndsAt) > Date.now()], [plan, plan === 'trial']);
  }
  await assertOneLine(['plan', 'nobody@example.org', 'free'], env, /has no account/);
});
