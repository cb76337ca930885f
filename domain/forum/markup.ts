import { text, z } from "@domain/schema";

/** Text that Markdown shows as it is. */
export function escapeMarkup(plain: string): string {
  return plain.replace(/[\\`*_~|[\]<]/g, "\\$&");
}

const ESCAPE_OR_MARKUP = /\\([!-/:-@[-`{-~])|\]\([^()\s]*\)|[*[]|~~/g;
const BULLET = /^ {0,12}- /gm;

/** A body on one line, without the marks that the editor writes. Parsing twenty bodies would cost more than a search. */
export function withoutMarkup(body: string): string {
  return body.replace(BULLET, "• ").replace(ESCAPE_OR_MARKUP, "$1").replace(/\s+/g, " ").trim();
}

/** What the editor's link form takes. People leave out the "https://". */
export const typedLink = z.object({
  label: text(0, 200),
  address: text(1, 2000)
    .overwrite((address) => (/^https?:\/\//i.test(address) ? address : `https://${address}`))
    .regex(/^https?:\/\/[^\s<>/:?#]+(:\d+)?([/?#][^\s<>]*)?$/i, "not_a_link"),
});

export function linkMarkup({ label, address }: z.output<typeof typedLink>): string {
  return `[${escapeMarkup(label || address)}](<${address}>)`;
}
