import { Lexer, type MarkedToken, type Token } from "marked";

/** A run of text in one style. */
export interface Span {
  text: string;
  bold?: boolean;
  italic?: boolean;
  struck?: boolean;
  /** Always http or https. */
  href?: string;
}

const WEB_ADDRESS = /^https?:\/\/\S+$/i;

function flatten(tokens: Token[], style: Omit<Span, "text">): Span[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    if (token.type === "strong") return flatten(token.tokens, { ...style, bold: true });
    if (token.type === "em") return flatten(token.tokens, { ...style, italic: true });
    if (token.type === "del" && token.raw.startsWith("~~"))
      return flatten(token.tokens, { ...style, struck: true });
    if (token.type === "link" && WEB_ADDRESS.test(token.href)) {
      return flatten(token.tokens, { ...style, href: token.href });
    }
    // HTML, images, code and other links stay as they were typed, and so do the single tildes of "15~20 m".
    return [{ ...style, text: token.type === "escape" ? token.text : token.raw }];
  });
}

function isSameStyle(one: Span, other: Span): boolean {
  return (["bold", "italic", "struck", "href"] as const).every((part) => one[part] === other[part]);
}

/** Adds a span, joined to the last one where they look alike. */
export function addSpan(spans: Span[], span: Span): Span[] {
  const last = spans.at(-1);
  if (last && isSameStyle(last, span)) last.text += span.text;
  else if (span.text !== "") spans.push({ ...span });
  return spans;
}

/** The browser's editor escapes these in a bare address too, where Markdown would keep the backslash. */
function withPlainAddresses(line: string): string {
  return line.replace(/https?:\/\/\S+/g, (address) => address.replace(/\\(?=[_~&])/g, ""));
}

export function spansOf(line: string): Span[] {
  return flatten(Lexer.lexInline(withPlainAddresses(line), { gfm: true }), {}).reduce(addSpan, []);
}
