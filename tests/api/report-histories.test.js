// Random histories, lived through the API, give the same four reports as a naive count.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR, MINUTE, toIso } from '../../domain/time.js';
import { naiveReports } from '../support/naive-reports.js';
import { reportScene } from '../support/report-scene.js';
import { startServer } from '../support/server.js';

const START = Date.parse('2027-02-28T09:00Z');
const ZONES = ['UTC', 'America/Los_Angeles', 'Asia/Tokyo', 'Europe/Berlin', 'Pacific/Kiritimati', 'Asia/Kolkata'];
const NAMES = ['Ann', 'émile', 'Zoë', '陳美玲', 'さとう', '박지우'];

const server = await startServer({ env: { STORE: 'local' } });
after(() => server.close());

const pick = (list, number) => list[number % list.length];
const now = () => server.clock.now();
const current = (world) => world.members.filter((member) => !member.deletedAt);
const freshName = (world, number) => `${pick(NAMES, number)} ${(world.named += 1)}`;
const isOpen = ({ cancelled, closedAt, startsAt, durationMin }) =>
  !cancelled && !closedAt && now() >= startsAt - 30 * MINUTE && now() < startsAt + (durationMin + 120) * MINUTE;

async function addSession(world, startsAt, number) {
  const durationMin = pick([5, 90, 90, 7 * 24 * 60], number);
  const session = await world.sessionAt(startsAt, { durationMin });
  world.sessions.push({ ...session, startsAt, present: new Map() });
}

// Each step does one thing to the server and to the test's own picture of it. `a` and `b` are random numbers.
const STEPS = {
  wait: (_world, a) => server.clock.advance(pick([10 * MINUTE, 90 * MINUTE, 5 * HOUR, DAY, 7 * DAY], a)),
  meet: (world, a, b) => addSession(world, now() + pick([0, 0, -HOUR, 20 * MINUTE, DAY], a), b),
  oldSheet: (world, a, b) => addSession(world, Date.UTC(2027, 2 - (a % 14)) + ((b % 31) - 15) * HOUR, a + b),
  async addMember(world, a) {
    const member = await world.leader.addMember(world.group, freshName(world, a));
    world.members.push({ ...member, memberSince: now() });
  },
  async setMemberSince(world, a, b) {
    const member = pick(current(world), a);
    member.memberSince = now() - (b % 400) * DAY;
    await world.leader.ok.patch(`/members/${member.id}`, { memberSince: toIso(member.memberSince) });
  },
  async tick(world, a, b) {
    const session = pick(world.sessions, a);
    const members = current(world).filter((_, index) => (b >> (index % 10)) & 1);
    await world.tick([session], members);
    for (const { id } of members) session.present.set(id, session.present.get(id) ?? 'manual');
  },
  async untick(world, a, b) {
    const session = pick(world.sessions, a);
    const id = pick([...session.present.keys()], b);
    if (session.present.delete(id)) await world.leader.mark(session, { id }, { removed: true });
  },
  async visit(world, a, b) {
    const session = pick(world.sessions.filter(isOpen), a);
    if (!session) return;
    const { name } = await world.scan(session, freshName(world, b));
    const { memberId } = (await world.leader.liveList(session)).attendees.find((attendee) => attendee.name === name);
    world.members.push({ id: memberId, name, memberSince: now() });
    session.present.set(memberId, 'qr');
  },
  async close(world, a) {
    const session = pick(world.sessions.filter(isOpen), a);
    if (!session) return;
    await world.leader.ok.patch(`/sessions/${session.id}`, { status: 'closed' });
    session.closedAt = now();
  },
  async cancelOrUndo(world, a) {
    const session = pick(world.sessions, a);
    session.cancelled = !session.cancelled;
    await world.leader.ok.patch(`/sessions/${session.id}`, { cancelled: session.cancelled });
  },
  async deleteOrUndo(world, a) {
    const member = pick(world.members, a);
    if (!member.deletedAt && current(world).length === 1) return;
    const path = `/members/${member.id}`;
    await (member.deletedAt ? world.leader.ok.patch(path, { deletedAt: null }) : world.leader.ok.delete(path));
    member.deletedAt = member.deletedAt ? null : now();
  },
  async merge(world, a, b) {
    const [duplicate, member] = [pick(current(world), a), pick(current(world), b)];
    if (duplicate === member) return;
    await world.leader.ok.post(`/members/${duplicate.id}/merge`, { intoId: member.id });
    world.members = world.members.filter((other) => other !== duplicate);
    member.memberSince = Math.min(member.memberSince, duplicate.memberSince);
    for (const { present } of world.sessions) {
      if (present.has(duplicate.id) && !present.has(member.id)) present.set(member.id, present.get(duplicate.id));
      present.delete(duplicate.id);
    }
  },
  async compare(world, a) {
    const naive = naiveReports({ ...world, now: now(), timeZone: world.group.timeZone });
    const expected = [
      ['rate', { rows: naive.rate() }],
      ['trend', { months: naive.trend() }],
      ...[pick([...naive.months], a)].map((from) => [`rate?from=${from}`, { rows: naive.rate(from) }]),
      ...[...naive.months].map((month) => [`detail?month=${month}`, naive.detail(month)]),
      ...current(world).map((member) => [`personal?memberId=${member.id}`, naive.personal(member)]),
    ];
    for (const [report, answer] of expected) assert.deepEqual(shapedLike(answer, await world.read(report)), answer);
  },
};

// `actual` without the fields that `model` does not have.
function shapedLike(model, actual) {
  if (Array.isArray(model)) return actual.map((item, index) => shapedLike(model[index], item));
  if (!model || typeof model !== 'object') return actual;
  return Object.fromEntries(Object.keys(model).map((key) => [key, shapedLike(model[key], actual[key])]));
}

test('all four reports agree with a naive count, whatever happened', async () => {
  const number = fc.noBias(fc.nat(1023));
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(STEPS), 'tick', 'tick', 'tick', 'addMember', 'wait'),
    number,
    number,
  );
  const opening = ['addMember', 'addMember', 'addMember', 'meet'].map((name, index) => [name, index, 1]);

  async function agrees(timeZone, steps) {
    server.clock.freeze(START);
    const world = { ...(await reportScene(server, { timeZone })), members: [], sessions: [], named: 0 };
    const receipt = `local:${world.leader.account.id}`;
    await world.leader.ok.post('/purchases/verify', { platform: 'ios', productId: 'standard', receipt });
    for (const [name, a, b] of [...opening, ...steps, ['compare', 1]]) await STEPS[name](world, a, b);
  }

  const steps = fc.array(step, { minLength: 30, maxLength: 60 });
  await fc.assert(fc.asyncProperty(fc.constantFrom(...ZONES), steps, agrees), {
    seed: 4,
    numRuns: 30,
    endOnFailure: true,
  });
});
