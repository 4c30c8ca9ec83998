// The real command, for tests that need it as a process of its own.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { CLI, spawnServer } from '../../bench/server-process.js';
import { freshFolder } from './test-database.js';

const PHONES = 12;

export function dataFolder(t) {
  const folder = freshFolder();
  t.after(folder.remove);
  return { ...folder, env: { DATA_DIR: folder.dataDir, TRUST_PROXY: '127.0.0.1' } };
}

export const runCommand = (args, env) =>
  new Promise((resolve) => {
    const options = { env: { HOST: '127.0.0.1', PORT: '0', ...env }, timeout: 30_000 };
    execFile(process.execPath, [CLI, ...args], options, (error, out, errors) =>
      resolve({ code: error?.code ?? 0, out, errors }),
    );
  });

export async function serveForTest(t, env, options) {
  const server = await spawnServer(env, options);
  t.after(() => server.stop('SIGKILL'));
  return server;
}

export async function openMeeting(server) {
  const leader = await server.signIn('leader@example.org');
  const group = await leader.ok.post('/groups', {
    name: 'Choir',
    defaultStart: '19:00',
    timeZone: 'UTC',
    sharedWifi: true,
  });
  const plan = { title: 'Rehearsal', startsAt: new Date().toISOString(), durationMin: 90 };
  const session = await leader.ok.post(`/groups/${group.id}/sessions`, plan);
  return { leader, group, session, door: { token: session.checkInToken, code: group.inviteCode } };
}

// New visitors check in from several phones at once, until `most` were sent or each phone has met a failure.
export async function rush(server, door, { most, onConfirmed }) {
  const [confirmed, failed] = [[], []];
  let sent = 0;
  async function phone(_, number) {
    while (sent < most) {
      sent += 1;
      const name = `Visitor ${randomUUID()}`;
      const from = { 'x-forwarded-for': `192.0.2.${number}` };
      const { status } = await server.anonymous.post('/public/checkin', { ...door, name }, from).catch(() => ({}));
      if (status !== 200) return failed.push({ name, status });
      confirmed.push(name);
      onConfirmed?.(confirmed.length);
    }
  }
  await Promise.all(Array.from({ length: PHONES }, phone));
  return { confirmed, failed };
}
