import { escapeMarkup } from "@domain/forum/markup";

const FILLED_LINE = /^.*\S.*$/gm;
const BLOCK_MARK = /^ *(?:-|\d+\.|#+) /;
/** The end of a link with its address, a run without marks, or one mark. */
const PIECE = /\]\((?:[^\s()]|\([^\s()]*\))*\)|[^*_~|[\]]+|./g;
/** Ends where a backslash keeps a line from becoming a list, a heading or a quotation. */
const BEFORE_TYPED_BLOCK_MARK = /^\s*(?:\d+(?=[.)](?:\s|$))|(?=[-+#>=]))/;

function escapeLine(line: string, typed: string): string {
  const [mark = ""] = BLOCK_MARK.exec(line) ?? [];
  const blockMark = typed.startsWith(mark) && !line.startsWith(mark + mark) ? "" : mark;
  let read = 0;
  const words = line.slice(blockMark.length).replace(PIECE, (piece) => {
    if (!typed.startsWith(piece, read)) return piece;
    read += piece.length;
    return escapeMarkup(piece);
  });
  return blockMark + words.replace(BEFORE_TYPED_BLOCK_MARK, "$&\\");
}

/**
 * The editor on iOS and Android puts its marks around the typed text and escapes nothing, so "2*16 or 3*14" would
 * lose its stars. What is also in the plain text was typed, and is escaped here as the browser's editor does.
 */
export function escapeTypedMarks(markdown: string, plainText: string): string {
  const typedLines = plainText.match(FILLED_LINE) ?? [];
  let number = 0;
  return markdown.replace(FILLED_LINE, (line) => escapeLine(line, typedLines[number++] ?? ""));
}
