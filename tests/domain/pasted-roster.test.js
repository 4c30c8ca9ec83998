// Lists of names as people paste them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readPastedRoster } from '../../domain/pasted-roster.js';

const NAMES = ["Maya O'Neil", 'J. R. Ruiz', '山田\u3000太郎', 'Lee, Jon', 'Anne-Marie Roy', '김민수', 'ジョン・スミス'];

const verdicts = (text, members = []) =>
  readPastedRoster(text, members).rows.map(({ name, verdict }) => [name, verdict]);

test('any mix of list marks, blank lines and line endings gives the clean names', () => {
  const mark = fc.constantFrom(
    '',
    '1. ',
    '12) ',
    '(3) ',
    '４．',
    '5、',
    '6.\t',
    '7 - ',
    '- ',
    '* ',
    '•\t',
    '・',
    '① ',
    '- [x] ',
    '✅ ',
    '\uf0b7 ',
    '\ufeff',
  );
  const ending = fc.constantFrom('\n', '\r\n', '\r', ' \n\n', '\t\n', ',\n', '\n---\n', '**\n', '\n```csv\n');
  fc.assert(
    fc.property(fc.array(fc.tuple(mark, ending), { minLength: NAMES.length, maxLength: NAMES.length }), (dressing) => {
      const text = NAMES.map((name, index) => dressing[index].join(name)).join('');
      assert.deepEqual(
        verdicts(text),
        NAMES.map((name) => [name, 'new']),
      );
    }),
    { seed: 3, numRuns: 200 },
  );
});

test('bare numbers are dropped only from a list that is numbered', () => {
  assert.deepEqual(verdicts('1 Ann\n2\tBo').flat(), ['Ann', 'new', 'Bo', 'new']);
  assert.deepEqual(verdicts('50 Cent\nBo').flat(), ['50 Cent', 'new', 'Bo', 'new']);
});

test('names already there, repeats, headings and overlong names are marked', () => {
  const long = 'x'.repeat(81);
  assert.deepEqual(verdicts(`Name\nAltos:\nann  lee\n"Roy, Al"\nBo\nBO\n${long}`, [{ name: 'Ann Lee' }]), [
    ['Name', 'heading'],
    ['Altos:', 'heading'],
    ['ann  lee', 'existing'],
    ['Roy, Al', 'new'],
    ['Bo', 'new'],
    ['BO', 'repeated'],
    [long, 'invalid'],
  ]);
});

test('a row with several columns is refused, by its line', () => {
  for (const row of [
    'Ann\tLee',
    'Ann;Lee',
    'Ann,Lee,alto',
    'Ann Lee, ann@example.org',
    'Ann Lee 555-0100',
    '"Ann","Lee"',
    '王明、李华',
    'Ann,42',
    'Ann,alto',
    '王明，李华',
  ]) {
    assert.deepEqual(readPastedRoster(`Bo\n\n${row}`, []), { columnsAt: 3 }, row);
  }
});
