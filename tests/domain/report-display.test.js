// Percentages, the count axis and the copied table.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { AXIS_SECTIONS, axisTop } from '../../domain/reports/axis.js';
import { wholePercent } from '../../domain/reports/percent.js';
import { figure, spreadsheetText } from '../../domain/reports/table.js';

test('a percentage is the nearest whole one, but 100 and 0 are kept for all and none', () => {
  for (let eligible = 1; eligible <= 400; eligible += 1) {
    assert.equal(wholePercent(0 / eligible), 0);
    assert.equal(wholePercent(eligible / eligible), 100);
    for (let attended = 1; attended < eligible; attended += 1) {
      const nearest = Math.floor((200 * attended + eligible) / (2 * eligible));
      assert.equal(wholePercent(attended / eligible), Math.min(99, Math.max(1, nearest)));
    }
  }
});

test('the count axis holds the tallest bar, in whole steps, without dwarfing it', () => {
  assert.deepEqual([0, 1, 28, 46, 6200].map(axisTop), [4, 4, 32, 60, 8000]);
  for (let highest = 3; highest < 50_000; highest += 1) {
    const top = axisTop(highest);
    assert.ok(top >= highest && top < 2 * highest && top % AXIS_SECTIONS === 0, `${highest} → ${top}`);
  }
});

test('a table has tabs between cells, and keeps numbers, figures and every script as they are', () => {
  const rows = [
    [1, '陳美玲', 11, figure('92%')],
    [null, 'さとう 박지우 "Jo"', 0, figure('2027-01-31')],
  ];
  assert.equal(spreadsheetText(rows), '1\t陳美玲\t11\t92%\n\tさとう 박지우 "Jo"\t0\t2027-01-31');
});

test('name =1+1 in a copied table pastes into a spreadsheet as text', () => {
  for (const name of ['=1+1', '+A1', '-2+3', '@SUM(A1)', '＝1+1', ' =A1', '\u200b=A1', "'t Hart"]) {
    assert.equal(spreadsheetText([[name]]), `'${name}`);
  }
});

test('text that a spreadsheet would turn into a number, a date or a truth value stays text', () => {
  for (const name of ['007', '3/4', '1-2', '1e5', '7 pm', '50%', 'True'])
    assert.equal(spreadsheetText([[name]]), `'${name}`);
  for (const name of ['3rd Sunday', 'Eve', 'Trueman', '1組']) assert.equal(spreadsheetText([[name]]), name);
});

test('an opening quote neither hides a formula nor swallows the next cell', () => {
  assert.equal(spreadsheetText([['"=1+1"', '"Al', 2]]), '"""=1+1"""\t"""Al"\t2');
});

test('no text can add a row or a column, or start a formula', () => {
  const text = fc.string({ unit: fc.constantFrom(...'\t\r\n\u2028"\'=+-@ a1山'), maxLength: 6 });
  const table = fc.array(fc.tuple(text, text, text), { minLength: 1, maxLength: 4 });
  const keepsShape = (rows) => {
    const lines = spreadsheetText(rows)
      .split(/[\r\n\u2028]/)
      .map((line) => line.split('\t'));
    assert.deepEqual(
      lines.map((cells) => cells.length),
      rows.map(() => 3),
    );
    for (const cell of lines.flat()) assert.doesNotMatch(cell, /^\s*"?[=+\-@]/);
  };
  fc.assert(fc.property(table, keepsShape), { seed: 4, numRuns: 500 });
});
