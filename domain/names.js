// When two spellings are one name, and which names a few typed letters suggest.

const APOSTROPHES = /[‘’‛ʼ]/g;
const UNSEEN = /[\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const WORD_BREAK = /[\s\p{P}]+/u;
const CJK = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;
const STROKED = { đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ł: 'l', ø: 'o', æ: 'ae', œ: 'oe' };
const KANA_DISTANCE = 0x60;

export const MOST_SUGGESTIONS = 5;

// Going through upper case folds ß into ss. Turkish ı is a letter of its own and would not come back.
const foldCase = (text) =>
  text.replace(/[^ı]+/g, (run) => run.toLowerCase().toUpperCase().toLowerCase()).replace(/ς/g, 'σ');

// Equal keys mean the same name. Accents and voicing marks count.
export const nameKey = (name) =>
  foldCase(name.normalize('NFKC').replace(UNSEEN, '')).replace(APOSTROPHES, "'").normalize('NFC');

export const hasLetterOrDigit = (name) => LETTER_OR_DIGIT.test(name.replace(UNSEEN, ''));

// Without Latin accents, and with hiragana as katakana, since a Japanese keyboard shows hiragana first.
const looseWord = (word) =>
  nameKey(word)
    .normalize('NFD')
    .replace(/[đðħıłøæœ]/g, (letter) => STROKED[letter])
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .normalize('NFC')
    .replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KANA_DISTANCE));

export const looseWords = (text) => text.normalize('NFKC').split(WORD_BREAK).map(looseWord).filter(Boolean);

// The name from the start of each of its words: what `searchNames` looks through. Worth keeping for a long roster.
export const searchTerms = (name) => looseWords(name).map((_, index, words) => words.slice(index).join(''));

// The entries, each with its `terms`, that fit what was typed: whole names first, then beginnings, then the rest.
export function searchNames(entries, typed) {
  const wanted = looseWords(typed).join('');
  const anywhere = CJK.test(wanted);
  const [whole, leading, inner] = [[], [], []];
  for (const entry of entries) {
    const [name = ''] = entry.terms;
    if (!name.includes(wanted)) continue;
    if (name === wanted) whole.push(entry);
    else if (name.startsWith(wanted)) leading.push(entry);
    else if (anywhere || entry.terms.some((term) => term.startsWith(wanted))) inner.push(entry);
  }
  return [...whole, ...leading, ...inner];
}

// What the public page may show of the roster.
export function suggestNames(entries, typed) {
  const wanted = looseWords(typed).join('');
  const enough = [...wanted].length >= (CJK.test(wanted) ? 1 : 2);
  return enough ? searchNames(entries, typed).slice(0, MOST_SUGGESTIONS) : [];
}

const collators = new Map();

// Compares two names in the language's own order.
export function nameOrder(language) {
  if (!collators.has(language)) collators.set(language, new Intl.Collator(language));
  const collator = collators.get(language);
  return (a, b) => collator.compare(a, b);
}
