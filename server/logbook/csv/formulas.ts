/** Text that already starts with apostrophes gets one more, so that taking one off always restores it. */
const LIKE_A_FORMULA = /^'*[=+\-@＝＋－＠]/;

/** A spreadsheet program would run such a cell. */
export function guardText(text: string): string {
  return LIKE_A_FORMULA.test(text) ? `'${text}` : text;
}

export function unguardText(cell: string): string {
  return LIKE_A_FORMULA.test(cell) ? cell.replace(/^'/, "") : cell;
}
