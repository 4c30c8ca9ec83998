// Every string is in all five languages, and every key that the code asks for exists.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { LANGUAGES } from '../../domain/languages.js';
import { translationSettings } from '../../locales/index.js';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

// English alone has a singular.
const stringsIn = (language) =>
  flatten(translationSettings.resources[language].translation).filter(([key]) => !key.endsWith('_one'));
const placeholdersIn = (text) => [...new Set(text.match(/(?<=\{\{)\w+/g))].sort();
const outline = (language) => Object.fromEntries(stringsIn(language).map(([key, text]) => [key, placeholdersIn(text)]));

for (const language of LANGUAGES.filter((each) => each !== 'en')) {
  test(`${language} has the keys and placeholders of English, and none of its sentences`, () => {
    assert.deepEqual(outline(language), outline('en'));
    const english = new Map(stringsIn('en'));
    const hasWords = (text) => /[a-z]{3}/i.test(text.replace(/\{\{.*?\}\}/g, ''));
    assert.deepEqual(
      stringsIn(language).filter(([key, text]) => !text || (text === english.get(key) && hasWords(text))),
      [],
    );
  });
}

test('every key named in the code exists', () => {
  const keys = stringsIn('en').map(([key]) => key.replace(/_other$/, ''));
  const sections = [...new Set(keys.filter((key) => key.includes('.')).map((key) => key.split('.')[0]))].join('|');
  const source = ['components', 'hooks', 'screens', 'server', 'services', 'stores']
    .map((folder) => join(import.meta.dirname, '../..', folder))
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
    .filter((file) => /\.(js|eta)$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  const calls = source.match(/\bt\([^)]*/g).join('\n');
  // A key that is put together from parts is checked as far as it is written out.
  const named = [...calls.matchAll(new RegExp(`['\`]((?:${sections})\\.[\\w.]*)(\\$?)`, 'g'))];
  assert.ok(named.length > 200);
  const missing = named.filter(
    ([, name, partial]) => !keys.some((key) => (partial ? key.startsWith(name) : key === name)),
  );
  assert.deepEqual(
    missing.map(([, name]) => name),
    [],
  );
});
