import { readTopicLink, type TopicLink } from "@domain/forum/links";
import { addSpan, spansOf, type Span } from "@domain/forum/spans";

type TextBlock =
  | { kind: "paragraph" | "heading"; spans: Span[] }
  | { kind: "item"; marker: string; depth: number; spans: Span[] };
export type RichBlock = TextBlock | { kind: "card"; link: TopicLink };

/**
 * marked needs seconds, or overflows the stack, for thousands of nested marks in one run. So each line is read
 * alone, as the editor writes it, and whatever passes these limits is shown as typed.
 */
export const RICH_LIMITS = { marksPerLine: 120, marks: 2000, blocks: 300, cards: 10, depth: 3 };

const ESCAPE_OR_MARK = /\\.|([*_~[<`])/g;
const LINE_START = /^( {0,24})(?:([-*+])|(\d{1,9})[.)]|#{1,6}) +/;

function countMarks(line: string): number {
  return [...line.matchAll(ESCAPE_OR_MARK)].filter((found) => found[1]).length;
}

function blockOf(line: string): TextBlock {
  const [start, indent = "", bullet, number] = LINE_START.exec(line) ?? [""];
  const spans = spansOf(line.slice(start.length));
  if (!bullet && !number) return { kind: start ? "heading" : "paragraph", spans };
  const depth = Math.min(Math.ceil(indent.length / 3), RICH_LIMITS.depth);
  return { kind: "item", marker: number ? `${number}.` : "•", depth, spans };
}

const textOf = (spans: Span[]) => spans.map(({ text }) => text).join("");

/** Cuts a line at each pasted topic link. The full stop after a link goes with it. */
function withCards(block: TextBlock, cardFor: (span: Span) => TopicLink | null): RichBlock[] {
  const parts: RichBlock[] = [{ ...block, spans: [] }];
  for (const span of block.spans) {
    const link = cardFor(span);
    const last = parts.at(-1);
    if (link) parts.push({ kind: "card", link });
    else if (last?.kind === "card")
      parts.push({ kind: "paragraph", spans: [{ ...span, text: span.text.trimStart() }] });
    else last?.spans.push(span);
  }
  if (parts.length === 1) return parts;
  return parts.filter((part) => part.kind === "card" || /[^\s.,]/.test(textOf(part.spans)));
}

/** A post's Markdown as blocks to draw. Links to topics of the install at `publicUrl` become cards. */
export function readRichText(markdown: string, publicUrl?: string): RichBlock[] {
  const blocks: RichBlock[] = [];
  const spent = { marks: 0, cards: 0 };
  let afterGap = false;

  function cardFor({ text, href }: Span): TopicLink | null {
    const link = publicUrl && text === href ? readTopicLink(href, publicUrl) : null;
    return link && spent.cards++ < RICH_LIMITS.cards ? link : null;
  }

  function add(block: RichBlock, hasRoom: boolean): void {
    const last = blocks.at(-1);
    if (block.kind === "paragraph" && last?.kind === "paragraph" && !(afterGap && hasRoom)) {
      [{ text: afterGap ? "\n\n" : "\n" }, ...block.spans].reduce(addSpan, last.spans);
    } else blocks.push(block);
    afterGap = false;
  }

  for (const line of markdown.split(/\r?\n/)) {
    if (line.trim() === "") {
      afterGap = true;
      continue;
    }
    const marks = countMarks(line);
    spent.marks += marks;
    const hasRoom = blocks.length < RICH_LIMITS.blocks;
    const isRich = hasRoom && marks <= RICH_LIMITS.marksPerLine && spent.marks <= RICH_LIMITS.marks;
    if (isRich) withCards(blockOf(line), cardFor).forEach((block) => add(block, hasRoom));
    else add({ kind: "paragraph", spans: [{ text: line }] }, hasRoom);
  }
  return blocks;
}

/** The words of a post on one line, for a quote. */
export function plainTextOf(markdown: string): string {
  const lines = readRichText(markdown).map((block) => (block.kind === "card" ? "" : textOf(block.spans)));
  return lines.join(" ").replaceAll("\n", " ");
}
