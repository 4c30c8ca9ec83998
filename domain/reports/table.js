// Rows as tab-separated text that a spreadsheet pastes cell for cell, with people's text kept as text.

const BREAKS = /[\p{Cc}\p{Zl}\p{Zp}]+/gu;
const FORMULA = /^[\s\p{Cf}]*[=+\-@']/u;
const NUMBER_DATE_OR_TRUTH = /^(?:(?=.*\d)[\d\s\p{P}\p{Sc}e]+(?:[ap]m)?|true|false)$/iu;

// A date or a percentage, which the spreadsheet should read as one.
export const figure = (value) => ({ figure: value });

function textCell(text) {
  const line = text.replace(BREAKS, ' ');
  const plain = line.normalize('NFKC');
  if (FORMULA.test(plain) || NUMBER_DATE_OR_TRUTH.test(plain)) return `'${line}`;
  // An opening quote would swallow the cells after it.
  return /^\s*"/.test(line) ? `"${line.replace(/"/g, '""')}"` : line;
}

const cell = (value) => (typeof value === 'string' ? textCell(value) : (value?.figure ?? value ?? ''));

// A cell is text, a number, a `figure` or null.
export const spreadsheetText = (rows) => rows.map((row) => row.map(cell).join('\t')).join('\n');
