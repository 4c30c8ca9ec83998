// The live list, held until something in its answer changes.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY, MINUTE } from '../../domain/time.js';
import { assertRefused, checkIn, scene } from '../support/scene.js';

async function room(t) {
  const { server, leader, group } = await scene(t);
  const [session, al] = [await leader.addSession(group), await leader.addMember(group, 'Al', { label: 'Jr.' })];
  await leader.mark(session, al);

  // The answer to a request that is being held when `change` happens.
  async function heldThrough(change, viewer = leader) {
    const { version } = await viewer.liveList(session);
    const held = viewer.get(`/sessions/${session.id}/attendance?after=${version}`);
    assert.equal(await Promise.race([held, sleep(50, 'held')]), 'held');
    await change();
    return held;
  }
  return { server, leader, group, session, al, heldThrough };
}

describe('the live list', { concurrency: true }, () => {
  test('answers 204 when nothing in it changes', async (t) => {
    const { leader, group, al, heldThrough } = await room(t);
    const { status } = await heldThrough(async () => leader.mark(await leader.addSession(group), al));
    assert.equal(status, 204);
  });

  test('answers with an arrival, newest first', async (t) => {
    const { server, group, session, heldThrough } = await room(t);
    const { body } = await heldThrough(() => checkIn(server, group, session, { name: 'Bea' }));
    assert.deepEqual(
      body.attendees.map(({ name, label, method, isNewVisitor }) => [name, label, method, isNewVisitor]),
      [
        ['Bea', null, 'qr', true],
        ['Al', 'Jr.', 'manual', false],
      ],
    );
    assert.equal(body.session.presentCount, 2);
  });

  test('answers at an edit of a member, the session or the invite code, and at an untick', async (t) => {
    const { leader, group, session, al, heldThrough } = await room(t);
    const edit = async (path, changes) => (await heldThrough(() => leader.ok.patch(path, changes))).body;
    assert.equal((await edit(`/members/${al.id}`, { name: 'Alan' })).attendees[0].name, 'Alan');
    assert.equal((await edit(`/sessions/${session.id}`, { title: 'Concert' })).session.title, 'Concert');
    assert.match((await edit(`/groups/${group.id}`, { inviteCode: 'ABC234' })).session.checkInUrl, /ABC234$/);
    assert.deepEqual((await heldThrough(() => leader.mark(session, al, { removed: true }))).body.attendees, []);
  });

  test('answers when the clock closes the session', async (t) => {
    const { server, heldThrough } = await room(t);
    assert.equal((await heldThrough(() => server.clock.advance(DAY))).body.session.status, 'closed');
  });

  test('says that people are waiting for a minute after the limit turned one away', async (t) => {
    const { server, group, session, heldThrough } = await room(t);
    const scan = () => checkIn(server, group, session, { name: 'Al' });
    for (let round = 0; round < 10; round += 1) await scan();
    assert.equal((await heldThrough(scan)).body.waiting, true);
    assert.equal((await heldThrough(() => server.clock.advance(MINUTE))).body.waiting, false);
  });

  test('ends for an admin who is removed', async (t) => {
    const { server, leader, group, heldThrough } = await room(t);
    await leader.ok.post(`/groups/${group.id}/admins`, { email: 'ann@example.org' });
    const remove = () => leader.ok.delete(`/groups/${group.id}/admins/ann@example.org`);
    assertRefused(await heldThrough(remove, await server.signIn('ann@example.org')), 404, 'not_found');
  });
});
