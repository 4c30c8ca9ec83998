// Any mix of scans, resends, ticks, unticks and merges, held against a plain model of who is in the room.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { doorScene } from '../support/door-scene.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(() => server.close());

const ROSTER = ["Maya O'Neil", '山田 太郎', 'José Ruiz', '김민수'];
const NAMES = [...ROSTER, 'Noor Aziz', '陳美玲'];
const SPELLINGS = [
  (name) => name,
  (name) => ` ${name.toUpperCase()}`,
  (name) => name.replace(' ', '').normalize('NFD'),
];

const member = fc.nat(ROSTER.length - 1);
const steps = fc.array(
  fc.oneof(
    fc.record({ act: fc.constant('scan'), who: fc.nat(NAMES.length - 1), spell: fc.constantFrom(...SPELLINGS) }),
    fc.record({ act: fc.constant('resend'), who: fc.nat(NAMES.length - 1) }),
    fc.record({ act: fc.constantFrom('pick', 'tick', 'untick'), who: member }),
    fc.record({ act: fc.constantFrom('merge', 'untick'), who: member, into: member }),
  ),
  { minLength: 5, maxLength: 25, size: 'max' },
);

function performer({ leader, session, members, scan }) {
  const lastSent = NAMES.map((name) => ({ name, attemptId: randomUUID() }));
  const send = (who, fields) => scan((lastSent[who] = { ...fields, attemptId: randomUUID() }));
  const acts = {
    scan: ({ who, spell }) => send(who, { name: spell(NAMES[who]) }),
    resend: ({ who }) => scan(lastSent[who]),
    pick: ({ who }) => scan({ memberId: members[who].id }),
    tick: ({ who }) => leader.mark(session, members[who]),
    untick: ({ who }) => leader.mark(session, members[who], { removed: true }),
    merge: ({ who, into }) => leader.post(`/members/${members[who].id}/merge`, { intoId: members[into].id }),
  };
  return (step) => acts[step.act](step);
}

function expectedRoom(history) {
  const present = new Set();
  let standsFor = NAMES.map((_, who) => who);
  for (const { act, who, into } of history) {
    const isCurrent = standsFor[who] === who;
    if (act === 'pick' || act === 'tick') present.add(standsFor[who]);
    if ((act === 'scan' || act === 'resend') && isCurrent) present.add(who);
    if (act === 'untick') present.delete(who);
    if (act === 'merge') {
      const [folded, kept] = [standsFor[who], standsFor[into]];
      if (present.delete(folded)) present.add(kept);
      standsFor = standsFor.map((person) => (person === folded ? kept : person));
    }
  }
  return [...present].map((who) => NAMES[who]).sort();
}

async function assertOneRecordEach(door) {
  const { session, attendees } = await door.leader.liveList(door.session);
  const directory = await door.directory();
  assert.equal(session.presentCount, attendees.length);
  assert.equal(new Set(attendees.map(({ name }) => name)).size, attendees.length);
  assert.ok(attendees.every(({ memberId }) => directory.some(({ id }) => id === memberId)));
  assert.equal(new Set(directory.map(({ name }) => plainName(name))).size, directory.length);
  assert.deepEqual(server.errors, []);
}

const plainName = (shown) => NAMES.find((name) => SPELLINGS.some((spell) => spell(name).trim() === shown));

const holdsForAnyHistory = (check) =>
  fc.assert(
    fc.asyncProperty(steps, async (history) => {
      const door = await doorScene(server, { roster: ROSTER });
      await check(history, performer(door), door);
      await assertOneRecordEach(door);
    }),
    { seed: 7, numRuns: 25 },
  );

test('one after another, they leave exactly the right people present, once each', () =>
  holdsForAnyHistory(async (history, perform, door) => {
    for (const step of history) await perform(step);
    assert.deepEqual((await door.present()).map(plainName).sort(), expectedRoom(history));
  }));

test('all at once, they leave one record for each person and a count equal to the list', () =>
  holdsForAnyHistory((history, perform) => Promise.all(history.map(perform))));
