// Which names the check-in page is offered, and who may see them.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { doorScene } from '../support/door-scene.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(() => server.close());

const namesFor = async (door, q) => (await door.suggest({ q })).body.map(({ name }) => name);

test('a few letters find a name in each script', async () => {
  const door = await doorScene(server, { roster: ['José Ruiz', '山田 太郎', '김민수', '陳美玲', 'ゴトウ', 'Ольга'] });
  const expected = {
    jose: ['José Ruiz'],
    RU: ['José Ruiz'],
    'jose r': ['José Ruiz'],
    太: ['山田 太郎'],
    민: ['김민수'],
    玲: ['陳美玲'],
    ご: ['ゴトウ'],
    ОЛ: ['Ольга'],
  };
  for (const [q, names] of Object.entries(expected)) assert.deepEqual(await namesFor(door, q), names, q);
  for (const q of ['', 'j', 'uiz', '%%', '__', 'j%', '\\\\', '\0\0', 'x'.repeat(5000)])
    assert.deepEqual(await namesFor(door, q), [], q);
});

test('there are five at most, the whole name first, with only id, name and label', async () => {
  const roster = [...'ABCDEF'].map((initial) => `Anna ${initial}`);
  const door = await doorScene(server, { roster: [...roster, ['Ann', { label: 'Jr.', phone: '213 555 0100' }]] });
  const { body } = await door.suggest({ q: 'ann' });
  assert.equal(body.length, 5);
  assert.deepEqual(body[0], { id: door.members[6].id, name: 'Ann', label: 'Jr.' });
});

test('they follow a merge, a rename, a delete and a new visitor at once', async () => {
  const door = await doorScene(server, { roster: ['Robert Lee', 'Bob Lee'] });
  const [robert, bob] = door.members;
  await door.leader.ok.post(`/members/${bob.id}/merge`, { intoId: robert.id });
  assert.deepEqual([await namesFor(door, 'bob'), await namesFor(door, 'lee')], [['Robert Lee'], ['Robert Lee']]);
  await door.leader.ok.patch(`/members/${robert.id}`, { name: 'Rupert Lee' });
  assert.deepEqual([await namesFor(door, 'rob'), await namesFor(door, 'rup')], [[], ['Rupert Lee']]);
  await door.leader.ok.delete(`/members/${robert.id}`);
  await door.scan({ name: 'Cy Lee' });
  assert.deepEqual(await namesFor(door, 'lee'), ['Cy Lee']);
});

test('they need the link, the right code and an open session', async () => {
  const door = await doorScene(server, { roster: ['Ann'] });
  assert.deepEqual((await door.suggest({ q: 'an', token: 'unknown' })).body, { error: 'not_found' });
  assert.deepEqual((await door.suggest({ q: 'an', code: '' })).body, { error: 'wrong_code' });
  await door.leader.ok.patch(`/sessions/${door.session.id}`, { status: 'closed' });
  assert.deepEqual((await door.suggest({ q: 'an' })).body, { error: 'closed' });
});
