// Mail, through a real SMTP server on loopback.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { apiClient } from '../support/api-client.js';
import { dataFolder, serveForTest } from '../support/command.js';
import { assertRefused } from '../support/scene.js';

async function serveWithMail(t, { password = 'p%40ss', ...env } = {}) {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: (login, _session, done) =>
      done(login.password === 'p@ss' ? null : new Error('No'), { user: login.username }),
    onRcptTo: ({ address }, _session, done) => done(address.startsWith('bounce') ? new Error(`No ${address}`) : null),
    async onData(stream, { envelope }, done) {
      inbox.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({ address }) => address),
        raw: await text(stream),
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.on('error', () => {}).close());
  const SMTP_URL = `smtp://office%40example.org:${password}@127.0.0.1:${smtp.server.address().port}`;
  return { inbox, server: await serveForTest(t, { ...dataFolder(t).env, SMTP_URL, ...env }) };
}

async function signInByMail({ server, inbox }, email) {
  assert.deepEqual(await server.anonymous.ok.post('/auth/email', { email }), { delivery: 'email' });
  const [code] = inbox.at(-1).raw.match(/^\d{8}(?=\r$)/m);
  return apiClient(server.url, (await server.anonymous.ok.post('/auth/email', { email, code })).token);
}

test('a mailed code signs in, comes from the mailbox in SMTP_URL, and is not printed', async (t) => {
  const { server, inbox } = await serveWithMail(t);
  const leader = await signInByMail({ server, inbox }, 'al@example.org');
  assert.equal((await leader.ok.get('/account')).email, 'al@example.org');
  assert.deepEqual([inbox[0].from, inbox[0].to], ['office@example.org', ['al@example.org']]);
  assert.doesNotMatch(server.lines.join('\n'), /code for|p%40ss/);
});

test("an invitation reaches only its address whatever the group's name, and stands if it bounces", async (t) => {
  const { server, inbox } = await serveWithMail(t, { MAIL_FROM: 'St Mark <hello@example.org>' });
  const leader = await signInByMail({ server, inbox }, 'al@example.org');
  const group = await leader.ok.post('/groups', {
    name: 'Choir\r\nBcc: eve@example.org',
    defaultStart: '19:00',
    timeZone: 'UTC',
  });
  const invite = (email) => leader.ok.post(`/groups/${group.id}/admins`, { email });
  assert.equal((await invite('ann@example.org')).mailed, true);
  assert.deepEqual([inbox[1].from, inbox[1].to], ['hello@example.org', ['ann@example.org']]);
  assert.doesNotMatch(inbox[1].raw.split('\r\n\r\n')[0], /^Bcc:/im);

  const { status, mailed } = await invite('bounce@example.org');
  assert.deepEqual([status, mailed], ['invited', false]);
  await server.stop();
  assert.match(server.errors.join(), /^Mail could not be sent \(EENVELOPE[^@]*$/);
});

test('a mail server that refuses gives an error, and the console says why', async (t) => {
  const { server } = await serveWithMail(t, { password: 'wrong' });
  assertRefused(await server.anonymous.post('/auth/email', { email: 'al@example.org' }), 503, 'mail_unavailable');
  await server.stop();
  assert.match(server.errors.join(), /EAUTH.*SMTP_URL/);
});
