// Readies a text box so that the next key replaces what it holds.
export function typeOver(input) {
  input.focus();
  input.select();
}
