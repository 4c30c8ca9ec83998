// Reads a pasted list of names, one a line.
import { fields } from './fields.js';
import { hasLetterOrDigit, nameKey } from './names.js';

const LINE_BREAK = /\r\n|[\n\r\v\u0085\u2028\u2029]/;
const BULLET = /[\p{Pd}\p{So}\p{Co}\ufe0f*＊+>•‣⁃·・･→]|\[[ xX]?\]/u;
// A number needs its mark: "50 Cent" is a name.
const LIST_NUMBER = /[(（#]?\p{Nd}{1,4}(?:[.．)）、:：]+|\s+\p{Pd}\s)|#\d{1,4}\s|[①-⒛]|\d\ufe0f?\u20e3/u;
const LIST_MARKS = new RegExp(`^(?:[\\s\\u200b]|${LIST_NUMBER.source}|${BULLET.source})+`, BULLET.flags);
const BARE_NUMBER = /^\s*\p{Nd}{1,4}\s+/u;
// A chat's code fence, or Excel's note of its separator.
const FORMAT_NOTE = /^\s*(?:```|sep=)/;
const CONTACT_OR_DATE = /\S@\S|\d(?:[\s()./-]*\d){5}/;
const COLUMN_TITLES = new Set(['name', 'names', 'fullname', '姓名', '名字', '名前', '氏名', '이름', '성명']);

const unquote = (text) => (/^"(?:[^"]|"")*"$/.test(text) ? text.slice(1, -1).replaceAll('""', '"').trim() : text);

// One comma and its space may belong to a name: "Lee, Jon" or "Ray Diaz, Jr."
function hasColumns(text) {
  const plain = text.normalize('NFKC');
  return /[\t;|、]|",|,\S|,.*,|,\s*\d|^\d+,/.test(plain) || CONTACT_OR_DATE.test(plain);
}

function namesIn(text) {
  const lines = text
    .split(LINE_BREAK)
    .map((typed, index) => ({ line: index + 1, typed }))
    .filter(({ typed }) => hasLetterOrDigit(typed) && !FORMAT_NOTE.test(typed));
  const numbered = lines.filter(({ typed }) => BARE_NUMBER.test(typed)).length > Math.max(1, lines.length / 2);
  const tidy = (typed) =>
    unquote(
      (numbered ? typed.replace(BARE_NUMBER, '') : typed)
        .replace(LIST_MARKS, '')
        .replace(/^[\s,;|]+|[\s,;|，、；*]+$/g, ''),
    );
  return lines.map(({ line, typed }) => ({ line, name: tidy(typed) })).filter(({ name }) => name);
}

// Either { columnsAt: line }, or { rows }: each { line, name, verdict, error? }, where the verdict is
// new, existing (on the roster), repeated (earlier in the list), heading or invalid.
export function readPastedRoster(text, members) {
  const names = namesIn(text);
  const columnsAt = names.find(({ name }) => hasColumns(name))?.line;
  if (columnsAt) return { columnsAt };

  const existing = new Set(members.map(({ name }) => nameKey(name)));
  const listed = new Set();

  function judge(name) {
    const key = nameKey(name);
    const error = fields.memberName.safeParse(name).error?.issues[0].message;
    if (error) return { verdict: 'invalid', error };
    if (COLUMN_TITLES.has(key) || key.endsWith(':')) return { verdict: 'heading' };
    if (existing.has(key)) return { verdict: 'existing' };
    if (listed.has(key)) return { verdict: 'repeated' };
    listed.add(key);
    return { verdict: 'new' };
  }

  return { rows: names.map((row) => ({ ...row, ...judge(row.name) })) };
}
