// Readies a text box so that the next key replaces what it holds.
export function typeOver(input, text) {
  input.focus();
  input.setSelection(0, text.length);
}
