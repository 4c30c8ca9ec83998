// The real server on loopback, with a fresh database, a clock that a test can move, and its mail kept.
import { toIso, toMillis } from '../../domain/time.js';
import { buildApp } from '../../server/app.js';
import { openDatabase } from '../../server/database/open.js';
import { createMailer, transportMailer } from '../../server/mail/mailer.js';
import { readSettings } from '../../server/settings.js';
import { apiClient } from './api-client.js';
import { addInterference } from './interference.js';
import { freshDatabase } from './test-database.js';

// It runs with real time from wherever it is put, until it is frozen.
function movableClock() {
  let base = () => Date.now();
  let offset = 0;
  const clock = {
    now: () => base() + offset,
    advance(ms) {
      offset += ms;
    },
    set(instant) {
      offset = toMillis(instant) - base();
    },
    freeze(instant = clock.now()) {
      base = () => 0;
      clock.set(instant);
    },
  };
  return clock;
}

// Shortcuts for setting a scene. A new session starts now, so it is open.
const makers = ({ ok }, clock) => ({
  addGroup: (fields) => ok.post('/groups', { name: 'Choir', defaultStart: '19:00', timeZone: 'UTC', ...fields }),
  addMember: (group, name, fields) => ok.post(`/groups/${group.id}/members`, { name, ...fields }),
  addSession: (group, fields) =>
    ok.post(`/groups/${group.id}/sessions`, {
      title: 'Rehearsal',
      startsAt: toIso(clock.now()),
      durationMin: 90,
      ...fields,
    }),
  mark: (session, member, fields) => ok.put(`/attendance/${session.id}_${member.id}`, { removed: false, ...fields }),
  liveList: (session) => ok.get(`/sessions/${session.id}/attendance`),
});

// `env` holds settings by their variable names. With `mail`, messages go to `server.mail` as if SMTP were set.
export async function startServer({ env, onDisk = false, mail = false } = {}) {
  const { remove, ...place } = await freshDatabase({ onDisk });
  const settings = { ...readSettings({ HOST: '127.0.0.1', WEB_DIR: process.env.WEB_DIR, ...env }), ...place };
  const server = { clock: movableClock(), settings, port: 0, mail: [], lines: [], errors: [] };
  const output = { log: (line) => server.lines.push(line), error: (line) => server.errors.push(line) };
  const mailbox = { sendMail: async (message) => server.mail.push({ ...message, to: message.to.address }) };
  const mailer = mail ? transportMailer(mailbox, 'test@example.org', output) : createMailer(settings, output);
  const rules = new Set();
  let database;

  async function start() {
    database = await openDatabase(settings);
    server.app = await buildApp({ settings, clock: server.clock, database, mailer, output });
    addInterference(server.app, rules);
    server.url = await server.app.listen({ host: '127.0.0.1', port: server.port });
    server.port = server.app.server.address().port;
    server.anonymous = apiClient(server.url);
  }

  async function stop() {
    // A browser keeps connections open that it has not used yet.
    const hangUp = setInterval(() => server.app.server.closeAllConnections(), 50);
    await server.app.close();
    clearInterval(hangUp);
    await database?.close();
    database = null;
  }

  function codeFor(email) {
    const text = mail
      ? server.mail.findLast(({ to }) => to === email)?.text
      : server.lines.findLast((line) => line.startsWith(`Sign-in code for ${email}:`));
    return text?.match(/\b\d{8}\b/g).at(-1);
  }

  // Each comes from an address of its own, so that setting a scene uses up no sign-in limit.
  let signIns = 0;
  async function signIn(email = 'leader@example.org', { language } = {}) {
    signIns += 1;
    const remoteAddress = `127.1.${signIns >> 8}.${signIns & 255}`;
    const send = (body) => server.app.inject({ method: 'POST', url: '/auth/email', remoteAddress, body });
    await send({ email, language });
    const { token, account, error } = (await send({ email, language, code: codeFor(email) })).json();
    if (!token) throw new Error(`${email} could not sign in: ${error} ${server.errors}`);
    const client = apiClient(server.url, token);
    return { ...client, ...makers(client, server.clock), account };
  }

  function interfere(details) {
    const rule = { ...details, hits: 0, stop: () => rules.delete(rule) };
    rules.add(rule);
    return rule;
  }

  await start();
  return Object.assign(server, {
    codeFor,
    signIn,
    interfere,
    start,
    stop,
    restart: () => stop().then(start),
    close: () => stop().then(remove),
  });
}
