// Every screen on the narrowest phone: nothing cut off, no key in place of words, no barrier that axe-core knows.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import axe from 'axe-core';
import { LANGUAGE_NAMES } from '../../domain/languages.js';
import { translationSettings } from '../../locales/index.js';
import { everyScreen } from '../support/every-screen.js';
import { leaderTests } from '../support/leader.js';

const setUp = leaderTests();

const RAW_KEY = new RegExp(
  `\\b(${Object.keys(translationSettings.resources.en.translation).join('|')})\\.[a-z]\\w+|\\{\\{`,
);

// Runs in the page. Sub-tabs may run past the edge, since they scroll.
const textCutOff = () =>
  [...document.querySelectorAll('[dir=auto]:not(input, textarea)')]
    .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true]'))
    .filter(
      (text) =>
        text.scrollWidth > text.clientWidth + 1 ||
        (text.getBoundingClientRect().right > innerWidth && !text.closest('[role=tablist]')),
    )
    .map((text) => text.textContent);

const barriers = async () =>
  (await window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21aa'] })).violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(-200)}`),
  );

for (const [index, [language, name]] of Object.entries(LANGUAGE_NAMES).entries()) {
  const colorScheme = index % 2 ? 'light' : 'dark';
  test(`every screen at 320 wide, in ${language}, ${colorScheme}`, async (t) => {
    const scene = await setUp(t);
    const paths = await everyScreen(scene);
    const app = await scene.open('/language', {
      colorScheme,
      viewport: { width: 320, height: 640 },
      deviceScaleFactor: 1,
    });
    await app.tap(new RegExp(name), 'radio');
    await app.page.addInitScript(axe.source);
    const faults = [];
    for (const path of paths) {
      await app.page.goto(scene.server.url + path);
      await app.role('heading').first().waitFor();
      await app.page.evaluate(() =>
        document.fonts.ready.then(() => new Promise((settled) => setTimeout(settled, 300))),
      );
      const rawKey = (await app.page.innerText('body')).match(RAW_KEY)?.[0];
      const found = [rawKey, ...(await app.page.evaluate(textCutOff)), ...(await app.page.evaluate(barriers))];
      faults.push(...found.filter(Boolean).map((fault) => `${path}: ${fault}`));
    }
    assert.equal(await app.page.getAttribute('html', 'lang'), language);
    assert.deepEqual(faults, []);
  });
}
