// The check-in page as the server sends it: statuses, language, weight, cookies and what it keeps to itself.
import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { LANGUAGES } from '../../domain/languages.js';
import { doorScene } from '../support/door-scene.js';
import { startServer } from '../support/server.js';

const server = await startServer({ env: { TRUST_PROXY: '127.4.0.1' } });
after(() => server.close());
beforeEach(() => server.clock.freeze('2027-03-26T19:00Z'));

const offered = ({ body }) => [...body.matchAll(/<bdi>([^<]+)<\/bdi>/g)].map(([, name]) => name);
const valueOf = (name, { body }) => body.match(new RegExp(`name="${name}" value="([^"]*)"`))[1];
const headingOf = ({ body }) => body.match(/<h1[^>]*>([^<]*)/)[1].replace(/\s/g, ' ');

async function phoneThatCheckedIn(door, names) {
  let cookies = {};
  for (const name of names) ({ cookies } = await door.submit({ name }, { cookies }));
  return { cookies };
}

test('the form answers with the status of the JSON call', async () => {
  const door = await doorScene(server, { roster: ['Kim', 'Kim'] });
  for (const [fields, status, text] of [
    [{ name: 'Ann' }, 200, 'Checked in ✓'],
    [{ name: 'Ann' }, 409, 'Already checked in'],
    [{ name: 'Kim' }, 409, 'If you cannot tell'],
    [{ name: 'Bo', code: 'WRONG2' }, 403, 'Wrong code'],
    [{ name: '' }, 400, 'Type a name'],
    [{ name: 'a'.repeat(100_000) }, 400, 'id="name-error"'],
    [{ name: 'a'.repeat(1_100_000) }, 413, 'Something went wrong'],
  ]) {
    const page = await door.submit(fields);
    assert.deepEqual([page.status, page.body.includes(text)], [status, true], text);
  }
  const unknown = await server.anonymous.get('/c/unknown');
  assert.deepEqual([unknown.status, headingOf(unknown)], [404, 'This link does not work']);
});

test('a body that is missing, repeated or no form at all still gets a page', async () => {
  const door = await doorScene(server);
  for (const [type, body] of [
    [],
    ['text/xml', '<a/>'],
    ['application/json', '{'],
    ['application/json', '[7]'],
    ['application/x-www-form-urlencoded', 'name=a&name=b'],
  ]) {
    const reply = await fetch(`${server.url}${door.path}&lang=ja&lang=ko`, {
      method: 'POST',
      body,
      headers: type && { 'content-type': type },
    });
    assert.equal(reply.status, 400, type);
    assert.match(await reply.text(), /^<!doctype html>/);
  }
});

test('a GET checks nobody in, whatever its address holds', async () => {
  const door = await doorScene(server, { roster: ['Ann'] });
  assert.equal((await door.open({ code: door.code, name: 'Ann', memberId: door.members[0].id })).status, 200);
  assert.deepEqual(await door.present(), []);
});

test('a page opened without the invite code holds neither the code nor a name', async () => {
  const door = await doorScene(server);
  const phone = await phoneThatCheckedIn(door, ['Annabel']);
  const early = await door.anotherDoor({ startsAt: '2027-04-02T19:00:00Z' });
  for (const { body } of [
    await door.open({}, phone),
    await door.open({ code: 'WRONG2' }, phone),
    await door.submit({ code: '', name: 'Bo' }, phone),
    await door.submit({ code: '', switchTo: 'ja' }, phone),
    await early.open({}, phone),
  ]) {
    assert.doesNotMatch(body, new RegExp(`${door.code}|Annabel`, 'i'));
  }
});

test("an early page says when check-in opens, in the group's time zone", async () => {
  const door = await doorScene(server, {
    group: { timeZone: 'America/Los_Angeles' },
    session: { startsAt: '2027-03-26T19:45:00Z' },
  });
  const nextWeek = await door.anotherDoor({ startsAt: '2027-04-03T02:00:00Z' });
  assert.equal(headingOf(await door.open()), 'Check-in opens at 12:15 PM');
  assert.equal(headingOf(await nextWeek.open()), 'Check-in opens at 6:30 PM on Fri, Apr 2');
});

test("the language is the browser's, until one is chosen", async () => {
  const door = await doorScene(server);
  const languageFor = async (header, cookies) =>
    (await door.open({}, { headers: { 'accept-language': header }, cookies })).body.match(/<html lang="(.*?)"/)[1];
  const expected = {
    'zh-TW,zh;q=0.9': 'zh-Hant',
    'zh-CN': 'zh-Hans',
    'de,en;q=0.3,ja;q=0.8': 'ja',
    'ko-KR': 'ko',
    'ja;q=0': 'en',
    ';;,': 'en',
  };
  for (const [header, language] of Object.entries(expected)) assert.equal(await languageFor(header), language);
  assert.equal(await languageFor('ja', (await door.submit({ switchTo: 'ko' })).cookies), 'ko');
});

test('a result is shown again in another language only at the session that gave it', async () => {
  const door = await doorScene(server);
  const shown = valueOf('shown', await door.submit({ name: 'Ann' }));
  assert.equal(headingOf(await door.submit({ switchTo: 'ja', shown })), 'チェックイン完了 ✓');
  assert.equal(headingOf(await door.submit({ switchTo: 'ja', shown: `x${shown}` })), 'Rehearsal');
  assert.equal(headingOf(await (await door.anotherDoor()).submit({ switchTo: 'ja', shown })), 'Rehearsal');
});

test('a phone remembers its last six members, for their group alone', async () => {
  const door = await doorScene(server);
  const phone = await phoneThatCheckedIn(door, ['Gus', 'Fay', 'Ed', 'Di', 'Cy', 'Bo', 'Ann']);
  assert.deepEqual(offered(await (await door.anotherDoor()).open(undefined, phone)), [
    'Ann',
    'Bo',
    'Cy',
    'Di',
    'Ed',
    'Fay',
  ]);
  const [[name, value]] = Object.entries(phone.cookies);
  assert.deepEqual(offered(await door.open(undefined, { cookies: { [name]: value.slice(37) } })), []);
  const other = await doorScene(server);
  assert.deepEqual(
    offered(await other.open(undefined, { cookies: { [name.replace(door.group.id, other.group.id)]: value } })),
    [],
  );
});

test('remembered members follow merges and deletes', async () => {
  const door = await doorScene(server, { roster: ['Jonathan', 'Jon', 'Gone'] });
  const [jonathan, jon, gone] = door.members;
  const phone = await phoneThatCheckedIn(door, ['Jon', 'Gone', 'Jonathan']);
  await door.leader.ok.post(`/members/${jon.id}/merge`, { intoId: jonathan.id });
  await door.leader.ok.delete(`/members/${gone.id}`);
  assert.deepEqual(offered(await door.open(undefined, phone)), ['Jonathan']);
  const stale = await door.submit({ memberId: gone.id }, phone);
  assert.deepEqual([stale.body.includes('no longer on the list'), stale.body.includes(gone.id)], [true, false]);
});

test('the cookie is HttpOnly, and Secure only over https', async () => {
  const door = await doorScene(server);
  const plain = String((await door.scan({ name: 'Ann' })).headers['set-cookie']);
  assert.match(plain, /HttpOnly; SameSite=Lax/);
  assert.doesNotMatch(plain, /; Secure/);
  const { headers } = await door.scan({ name: 'Bo' }, { from: '127.4.0.1', headers: { 'x-forwarded-proto': 'https' } });
  assert.match(String(headers['set-cookie']), /; Secure/);
});

test('a name typed over a picked one is the one that counts', async () => {
  const door = await doorScene(server, { roster: ['Ann'] });
  await door.submit({ memberId: door.members[0].id, pickedName: 'Ann', name: 'Bo' });
  assert.deepEqual(await door.present(), ['Bo']);
});

test('a write that fails gives no tick, and keeps the check-in to send again', async (t) => {
  const door = await doorScene(server);
  t.mock.method(server.app, 'write', () => Promise.reject(new Error('disk full')));
  const page = await door.submit({ name: 'Ann', attemptId: 'first' });
  assert.deepEqual([page.status, headingOf(page), page.cookies], [500, 'Something went wrong', {}]);
  assert.deepEqual([valueOf('name', page), valueOf('attemptId', page)], ['Ann', 'first']);
});

test('the fullest page is under 10 KB compressed, and may load nothing', async () => {
  const door = await doorScene(server);
  const phone = await phoneThatCheckedIn(door, [
    'Dana Whitfield',
    '佐藤 陽菜',
    '박지우',
    '陳美玲',
    'Sofía Marín',
    'Tom Lindqvist',
  ]);
  for (const lang of LANGUAGES) {
    const { bytes, headers } = await door.open(
      { code: door.code, lang },
      { ...phone, headers: { 'accept-encoding': 'gzip' } },
    );
    assert.ok(bytes <= 10_000, `${bytes} bytes in ${lang}`);
    assert.match(headers['content-security-policy'], /^default-src 'none'/);
    assert.doesNotMatch(headers['content-security-policy'], /unsafe|upgrade|http/);
    assert.deepEqual([headers['cache-control'], headers['referrer-policy']], ['no-store', 'no-referrer']);
  }
});
