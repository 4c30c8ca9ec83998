// Matching, suggesting and telling names apart.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { likelyMatches, needsLabel } from '../../domain/lookalikes.js';
import { hasLetterOrDigit, nameKey, nameOrder, searchTerms, suggestNames } from '../../domain/names.js';

const SEEDED = { seed: 20270107, numRuns: 300 };
const word = fc.string({ unit: fc.constantFrom(...'abcXYZéÑøßệΣЖ山田ゴとう김민'), minLength: 2, maxLength: 6 });
const words = fc.array(word, { minLength: 1, maxLength: 3 });

const suggested = (names, typed) =>
  suggestNames(
    names.map((name) => ({ name, terms: searchTerms(name) })),
    typed,
  ).map(({ name }) => name);

test('spellings of one name match', () => {
  for (const [a, b] of [
    ["Maya O'Neil", 'maya  o’neil '],
    ['山田 太郎', '山田\u3000太郎'],
    ['José Ruiz', 'Jose\u0301 Ruiz'],
    ['Strauß', 'STRAUSS'],
    ['Νίκος Λύρας', 'ΝΊΚΟΣΛΎΡΑΣ'],
    ['ゴトウ', 'ｺﾞﾄｳ'],
    ['Ann', '\u202aＡｎ\u200bｎ\u202c'],
    ['김민수', '김민수'.normalize('NFD')],
  ])
    assert.equal(nameKey(a), nameKey(b), `${a} and ${b}`);
});

test('accents and voicing marks make another name', () => {
  for (const [a, b] of [
    ['Lê', 'Lệ'],
    ['ゴトウ', 'コトウ'],
    ['José', 'Jose'],
    ['Sıla', 'Sila'],
  ])
    assert.notEqual(nameKey(a), nameKey(b));
});

test('case, spacing and normal form never change a match', () => {
  const gap = fc.constantFrom('', '  ', '\u3000', '\u00a0', '\u200b');
  fc.assert(
    fc.property(words, gap, fc.constantFrom('NFC', 'NFD'), (parts, between, form) => {
      assert.equal(nameKey(parts.join(between).toUpperCase().normalize(form)), nameKey(parts.join(' ')));
    }),
    SEEDED,
  );
});

test('the start of any word suggests its name', () => {
  fc.assert(
    fc.property(words, fc.nat(), (parts, pick) => {
      const name = parts.join(' ');
      assert.deepEqual(suggested([name], parts[pick % parts.length].slice(0, 2)), [name]);
    }),
    SEEDED,
  );
});

test('suggestions forgive accents, need two letters or one CJK character, and number five at most', () => {
  const roster = [
    'José Ruiz',
    'Đặng Văn',
    'Bruno',
    '陳美玲',
    'ゴトウ',
    ...'ABCDEF'.split('').map((initial) => `Sam ${initial}`),
  ];
  assert.deepEqual(suggested(roster, 'ru'), ['José Ruiz']);
  assert.deepEqual(suggested(roster, 'dang v'), ['Đặng Văn']);
  assert.deepEqual(suggested(roster, '美'), ['陳美玲']);
  assert.deepEqual(suggested(roster, 'ごと'), ['ゴトウ']);
  assert.deepEqual(suggested(roster, 'j'), []);
  assert.deepEqual(suggested(roster, '%%'), []);
  assert.equal(suggested(roster, 'sa').length, 5);
});

test('a name needs a visible letter or digit', () => {
  assert.deepEqual(['7', '李', '...', '🙂', '\u3164'].map(hasLetterOrDigit), [true, true, false, false, false]);
});

test('names sort in the language’s own order', () => {
  assert.deepEqual(['Zoe', 'émile', 'Adam'].sort(nameOrder('en')), ['Adam', 'émile', 'Zoe']);
  assert.deepEqual(['王', '陈', '李'].sort(nameOrder('zh-Hans')), ['陈', '李', '王']);
  assert.deepEqual(['陳', '李', '王'].sort(nameOrder('zh-Hant')), ['王', '李', '陳']);
});

test('likely matches go by spelling and by shared contact details', () => {
  const members = [
    { name: 'Grace Okafor' },
    { name: 'Jonathan Lee' },
    { name: 'Margaret Hill', phone: '555-0100' },
    { name: '김민수' },
  ];
  const likely = (visitor) => likelyMatches(visitor, members).map(({ name }) => name);
  assert.deepEqual(likely({ name: 'Jon Lee' }), ['Jonathan Lee']);
  assert.deepEqual(likely({ name: 'Okafor Grace' }), ['Grace Okafor']);
  assert.deepEqual(likely({ name: '민수' }), ['김민수']);
  assert.deepEqual(likely({ name: 'Peggy', phone: '555 0100' }), ['Margaret Hill']);
  assert.deepEqual(likely({ name: 'Xu Wei' }), []);
});

test('a namesake needs a label of their own', () => {
  const others = [
    { name: 'Al Roy', label: null },
    { name: 'Al Roy', label: 'Jr.' },
  ];
  assert.deepEqual(
    [null, 'JR.', 'choir'].map((label) => needsLabel({ name: 'al roy', label }, others)),
    [true, true, false],
  );
});
