// Seeded fuzzing of every route and of the check-in form: no 500, and nothing stored from a refused request.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { callOf, routeExamples, routesOf } from '../support/route-examples.js';
import { scene, storedRows } from '../support/scene.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const ROUNDS = Number(process.env.FUZZ_ROUNDS ?? 60);

const AWKWARD = [
  ...[undefined, null, true, false, 0, -1, 1.5, 2 ** 31, 1e308, [], {}, [[]], ['a', 'b'], { length: 1e9 }],
  ...['', ' ', '\0', 'a\0b', '\ud800', '\u200b', '\r\nBcc: x@example.org', 'ﷺ'.repeat(80), 'x'.repeat(3000), '%', '..'],
  ...['__proto__', 'constructor', "O'Neil; --", '<b>Al</b>', '{{name}} $t(appName)', '=1+1', '山田　太郎', '😀', 'Al'],
  ...['0000-00', '1900-01', '2199-12', '9999-12-31', '2027-02-30T00:00:00Z', '1900-01-01T00:00:00+23:59'],
  ...['2199-12-31T23:59:59.999999-23:59', '00000000-0000-0000-0000-000000000000', 'local:', 'a.b.c', 'Etc/GMT+12'],
];

const value = fc.oneof(
  { arbitrary: fc.constantFrom(...AWKWARD), weight: 4 },
  fc.string({ unit: 'binary' }),
  fc.integer(),
);

const damage = fc.record({
  changes: fc.array(fc.tuple(fc.nat(), value), { minLength: 1, maxLength: 2 }),
  envelope: fc.oneof(
    { arbitrary: fc.constant({}), weight: 12 },
    fc.record({
      payload: fc.oneof(fc.json({ maxDepth: 2 }), fc.constantFrom('', '{', '{"__proto__":{"a":1}}', 'a=%')),
    }),
    fc.record({
      headers: fc.dictionary(
        fc.constantFrom('content-type', 'cookie', 'accept-language', 'accept-encoding', 'content-encoding', 'origin'),
        fc.oneof(
          fc.string(),
          fc.constantFrom('text/plain', 'application/json', 'multipart/form-data', 'gzip', '*;q=0'),
        ),
      ),
    }),
  ),
});

// Every place in an example that holds a value, as [holder, key].
const placesIn = (holder) =>
  Object.entries(holder).flatMap(([key, inner]) => [
    [holder, key],
    ...(inner && typeof inner === 'object' ? placesIn(inner) : []),
  ]);

function damagedCall(route, example, token, { changes, envelope }) {
  const damaged = structuredClone(example);
  const places = Object.values(damaged).flatMap(placesIn);
  for (const [pick, replacement] of places.length && !envelope.headers ? changes : []) {
    const [holder, key] = places[pick % places.length];
    holder[key] = replacement;
  }
  const call = callOf(route, damaged, token);
  return { ...call, ...envelope, headers: { ...call.headers, ...envelope.headers } };
}

// Two refusals leave a trace by design: a wrong sign-in code is counted, and "already checked in" stamps its record.
function withoutTraces({ countedActs, ...tables }, route, status) {
  const text = JSON.stringify([tables, countedActs.filter((row) => !row.includes('"wrong"'))]);
  return route.public && status === 409 ? text.replace(/(changedAt|revision)\\":\d+/g, '') : text;
}

test('damaged calls', async (t) => {
  const { server } = await scene(t, { env: { STORE: 'local' } });
  server.clock.freeze();
  for (const [index, route] of routesOf(server).entries()) {
    await t.test(`${route.method} ${route.url}`, async () => {
      const leader = await server.signIn(`leader${index}@example.org`);
      const example = (await routeExamples(leader))(route);
      let before = await storedRows(server);
      for (const [round, harm] of fc.sample(damage, { seed: SEED + index, numRuns: ROUNDS }).entries()) {
        const call = damagedCall(route, example, leader.token, harm);
        // From many addresses, or a long run would only meet the limits.
        const { statusCode: status, body } = await server.app.inject({
          ...call,
          remoteAddress: `127.2.0.${round % 256}`,
        });
        const about = `${JSON.stringify(call).slice(0, 700)} answered ${status}`;
        assert.ok(status < 500 || body.includes('store_unavailable'), `${about}\n${server.errors.at(-1)}`);
        await server.app.sweeper.sweep();
        const after = await storedRows(server);
        if (status >= 400)
          assert.equal(withoutTraces(after, route, status), withoutTraces(before, route, status), about);
        before = after;
      }
      await leader.delete('/account');
      await server.app.sweeper.sweep();
    });
  }
});
