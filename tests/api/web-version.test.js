// How the built web version is served.
import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { assertRefused, scene } from '../support/scene.js';
import { freshFolder } from '../support/test-database.js';

const FILES = { 'index.html': '<p>app</p>', 'sw.js': '// worker', '_expo/entry-0a1b.js': '// script\n'.repeat(500) };

async function site(t) {
  const { dataDir: folder, remove } = freshFolder();
  t.after(remove);
  mkdirSync(join(folder, '_expo'));
  for (const [name, text] of Object.entries(FILES)) {
    writeFileSync(join(folder, name), text);
    writeFileSync(join(folder, `${name}.br`), brotliCompressSync(text));
    writeFileSync(join(folder, `${name}.gz`), gzipSync(text));
  }
  return (await scene(t, { env: { WEB_DIR: folder } })).server.anonymous;
}

test("the app's routes get its page, under a policy that allows only its own scripts and works on plain http", async (t) => {
  const browser = await site(t);
  for (const path of [
    '/',
    '/sign-in',
    '/settings',
    '/language',
    '/appearance',
    '/purchase',
    '/privacy',
    '/group/1/x?tab=2',
  ]) {
    const { status, body, headers } = await browser.get(path);
    assert.deepEqual([status, body, headers.get('cache-control')], [200, FILES['index.html'], 'no-cache']);
    assert.match(headers.get('content-security-policy'), /script-src 'self';/);
    assert.doesNotMatch(headers.get('content-security-policy'), /upgrade-insecure-requests/);
  }
});

test('hashed files are kept for good, in the best encoding that the browser takes', async (t) => {
  const browser = await site(t);
  for (const [accepted, encoding] of [
    ['gzip, br', 'br'],
    ['gzip', 'gzip'],
    ['identity', null],
  ]) {
    const { body, headers } = await browser.get('/_expo/entry-0a1b.js', { 'accept-encoding': accepted });
    assert.deepEqual([body, headers.get('content-encoding')], [FILES['_expo/entry-0a1b.js'], encoding]);
    assert.match(headers.get('cache-control'), /immutable/);
    assert.match(headers.get('content-type'), /javascript/);
  }
  const { headers } = await browser.get('/sw.js');
  assert.equal(headers.get('cache-control'), 'no-cache');
  const again = await browser.get('/sw.js', { 'if-none-match': headers.get('etag'), 'cache-control': 'max-age=0' });
  assert.equal(again.status, 304);
});

test('a missing file or call is not answered with the page', async (t) => {
  const browser = await site(t);
  for (const path of ['/_expo/entry-old.js', '/_expo/', '/groups/1/nothing', '/%zz']) {
    const answer = await browser.get(path);
    assertRefused(answer, 404, 'not_found');
    assert.doesNotMatch(answer.headers.get('cache-control') ?? '', /immutable/);
  }
});

test('a web version on another origin may use every method and read the clock', async (t) => {
  const browser = await site(t);
  const asking = { origin: 'http://localhost:8081', 'access-control-request-method': 'PATCH' };
  const { status, headers } = await browser.request('OPTIONS', '/account', undefined, asking);
  assert.deepEqual([status, headers.get('access-control-allow-methods')], [204, 'GET, POST, PUT, PATCH, DELETE']);
  assert.equal(
    (await browser.get('/account')).headers.get('access-control-expose-headers'),
    'X-Server-Time, Retry-After',
  );
});
