import { fold } from "@domain/fold";
import type { MarkedText } from "@domain/forum/records";

const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|\p{Extended_Pictographic}/gu;
const EXCERPT_LENGTH = 180;
const LEAD_LENGTH = 40;

/** The words of the texts that start as a typed word does. No stem or softened form differs in its first two letters. */
export function candidateWords(typed: string, texts: string[]): string[] {
  const starts = new Set(
    fold(typed)
      .match(WORD)
      ?.map((word) => word.slice(0, 2)),
  );
  const words = [...new Set(texts.join(" ").match(WORD))];
  const folded = fold(words.join(" ")).split(" ");
  return words.filter((_, index) => starts.has(folded[index]?.slice(0, 2) ?? ""));
}

export function markWords(text: string, found: ReadonlySet<string>): MarkedText {
  const pieces: MarkedText = [];
  let done = 0;
  for (const { 0: word, index } of text.matchAll(WORD)) {
    if (!found.has(word)) continue;
    pieces.push({ text: text.slice(done, index), marked: false }, { text: word, marked: true });
    done = index + word.length;
  }
  return [...pieces, { text: text.slice(done), marked: false }].filter((piece) => piece.text !== "");
}

function firstMatchIn(text: string, found: ReadonlySet<string>): number {
  for (const { 0: word, index } of text.matchAll(WORD)) if (found.has(word)) return index;
  return 0;
}

/** The part of a text around its first found word. */
export function excerptOf(text: string, found: ReadonlySet<string>): MarkedText {
  const match = firstMatchIn(text, found);
  const start =
    match <= 2 * LEAD_LENGTH ? 0 : Math.min(match, text.indexOf(" ", match - LEAD_LENGTH) + 1 || match);
  const end = start + EXCERPT_LENGTH;
  const part = text.slice(start, end).replace(/[\uD800-\uDBFF]$/, "");
  return markWords(`${start > 0 ? "… " : ""}${part}${end < text.length ? "…" : ""}`, found);
}
