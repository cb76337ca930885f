/** Text that already starts with apostrophes gets one more, so that taking one off always restores it. */
const NOT_LIKE_TEXT = /^'*([=+\-@＝＋－＠]|[\d .,:/%-]+$)/;

/** A spreadsheet program would run "=1+1", and turn "1/2" into a date. */
export function guardText(text: string): string {
  return NOT_LIKE_TEXT.test(text) ? `'${text}` : text;
}

export function unguardText(cell: string): string {
  return NOT_LIKE_TEXT.test(cell) ? cell.replace(/^'/, "") : cell;
}
