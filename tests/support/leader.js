// Drives the web version as a leader would, in a browser profile of its own.
import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { launchChromium, PHONE } from './chromium.js';
import { startServer } from './server.js';

// Screens behind the one in view stay in the document, so every finder looks only at what is visible.
export function drive(page) {
  const visible = (locator) => locator.filter({ visible: true });
  const role = (kind, name) => page.getByRole(kind, { name, exact: true });
  const text = (words) => visible(page.getByText(words, { exact: true }));
  const field = (label) => visible(page.getByLabel(label, { exact: true }));
  return {
    page,
    role,
    text,
    field,
    tap: (name, kind = 'button') => role(kind, name).last().click(),
    fill: (label, value) => field(label).fill(value),
    sees: (words) => text(words).first().waitFor(),
    lacks: (words) => text(words).first().waitFor({ state: 'hidden' }),
  };
}

// `problems` gathers the page's uncaught errors and whatever its security policy blocked.
export async function openProfile(browser, options) {
  const context = await browser.newContext({ ...PHONE, serviceWorkers: 'block', ...options });
  const problems = [];
  context.on('weberror', (event) => problems.push(event.error().stack));
  context.on('console', (line) => /Content Security Policy/.test(line.text()) && problems.push(line.text()));
  context.setDefaultTimeout(20_000);
  return { ...drive(await context.newPage()), context, problems };
}

// From the Sign-in screen, in English.
export async function signInOnScreen(app, server, email = 'leader@example.org') {
  await app.fill('Email', email);
  await app.tap('Send code');
  await app.field('Sign-in code').waitFor();
  await app.fill('Sign-in code', server.codeFor(email));
  await app.tap('Sign in');
  await app.field('Sign-in code').waitFor({ state: 'hidden' });
}

// What a camera pointed at the screen would read.
export async function scanQrCode(app) {
  await app.role('img', 'QR code for checking in').waitFor();
  const { data, width, height } = PNG.sync.read(await app.page.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

// Call at the top of a test file. Each `setUp(t, serverOptions)` gives a fresh server with:
// `api`, the leader's API client; `profile(options)`, a blank browser; `open(path, options)`, the app signed in.
export function leaderTests() {
  let browser;
  before(async () => (browser = await launchChromium()));
  after(() => browser.close());

  return async function setUp(t, serverOptions) {
    const server = await startServer(serverOptions);
    const profiles = [];
    t.after(async () => {
      await Promise.all(profiles.map(({ context }) => context.close()));
      await server.close();
      assert.deepEqual(
        profiles.flatMap(({ problems }) => problems),
        [],
      );
    });

    async function profile(options) {
      profiles.push(await openProfile(browser, options));
      return profiles.at(-1);
    }

    async function open(path = '/', { email, origin = server.url, ...options } = {}) {
      const app = await profile(options);
      await app.page.goto(origin);
      await signInOnScreen(app, server, email);
      if (path !== '/') await app.page.goto(origin + path);
      return app;
    }

    return { server, api: await server.signIn(), profile, open };
  };
}
