// Walks every route, so that none can go without the token and ownership checks.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Fastify from 'fastify';
import { guardRoutes } from '../../server/access/guard.js';
import { callOf, routeExamples, routesOf } from '../support/route-examples.js';
import { scene, storedRows } from '../support/scene.js';

const nameOf = ({ method, url }) => `${method} ${url}`;

async function assertAnswers(server, call, expected) {
  const { statusCode, body } = await server.app.inject(call);
  assert.equal(`${statusCode} ${body}`, expected, `${nameOf(call)} answered ${statusCode} ${body}`);
}

test('these routes, and no others, need no token', async (t) => {
  const { server } = await scene(t);
  assert.deepEqual(
    routesOf(server)
      .filter((route) => route.public)
      .map(nameOf)
      .sort(),
    [
      'GET /c/:token',
      'GET /health',
      'GET /public/suggestions',
      'POST /auth/email',
      'POST /c/:token',
      'POST /public/checkin',
    ],
  );
});

test('every other route refuses a missing, wrong or ended token', async (t) => {
  const { server, leader } = await scene(t);
  const exampleFor = await routeExamples(leader);
  const signedOut = await server.signIn();
  await signedOut.ok.delete('/auth/token');
  const before = await storedRows(server);
  const routes = routesOf(server).filter((route) => !route.public);
  assert.ok(routes.length >= 29);
  for (const route of routes) {
    for (const token of [undefined, 'wrong', signedOut.token]) {
      await assertAnswers(server, callOf(route, exampleFor(route), token), '401 {"error":"unauthorized"}');
    }
  }
  assert.deepEqual(await storedRows(server), before);
});

test("every route with an id answers someone else's as it does an unknown one, and serves its owner", async (t) => {
  const { server, leader: stranger } = await scene(t);
  const owner = await server.signIn('owner@example.org');
  server.clock.freeze();
  for (const route of routesOf(server).filter(({ url, public: open }) => !open && url.includes(':'))) {
    const example = (await routeExamples(owner))(route);
    const unknown = { ...example, params: { ...example.params, id: example.params.id.replace(/[^_]+/, randomUUID()) } };
    const before = await storedRows(server);
    await assertAnswers(server, callOf(route, example, stranger.token), '404 {"error":"not_found"}');
    await assertAnswers(server, callOf(route, unknown, owner.token), '404 {"error":"not_found"}');
    assert.deepEqual(await storedRows(server), before);
    const { statusCode } = await server.app.inject(callOf(route, example, owner.token));
    assert.ok(statusCode < 300 || statusCode === 409, `${nameOf(route)} answered its owner ${statusCode}`);
  }
});

test('a route with no schema, or with an id that no check covers, cannot be added', () => {
  const app = Fastify().decorate('routeTable', []);
  guardRoutes(app);
  assert.throws(() => app.get('/notes', () => []), /has no schema/);
  assert.throws(() => app.get('/notes/:id', { schema: {} }, () => []), /No ownership check/);
});

test('every route is in the manual', async (t) => {
  const { server } = await scene(t);
  const manual = readFileSync(new URL('../../docs/api.md', import.meta.url), 'utf8');
  for (const name of routesOf(server).map(nameOf)) assert.ok(manual.includes(`\`${name}\``), `${name} is missing`);
});
