import { escapeMarkup, linkMarkup, typedLink } from "@domain/forum/markup";
import { plainTextOf, readRichText, RICH_LIMITS } from "@domain/forum/richText";
import fc from "fast-check";
import { expect, test } from "vitest";

const SITE = "https://nefes.example";
const topicId = "0b6e8a00-0000-4000-8000-000000000001";
const postId = "0b6e8a00-0000-4000-8000-000000000002";
const LINK = `${SITE}/topics/${topicId}`;
const read = (markdown) => readRichText(markdown, SITE);
const paragraph = (...spans) => ({
  kind: "paragraph",
  spans: spans.map((span) => (span.text ? span : { text: span })),
});

test("bold, italic and links nest, and a single line break is kept", () => {
  expect(read("**Never *ever*** dive\n[alone](https://a.example/b)\n\nReally.")).toEqual([
    paragraph({ text: "Never ", bold: true }, { text: "ever", bold: true, italic: true }, " dive\n", {
      text: "alone",
      href: "https://a.example/b",
    }),
    paragraph("Really."),
  ]);
});

test("a line after a list is not part of it", () => {
  expect(read("1. Mask\n   - *low* volume\n2. Fins\nThat is all")).toMatchObject([
    { kind: "item", marker: "1.", depth: 0 },
    { kind: "item", marker: "•", depth: 1, spans: [{ text: "low", italic: true }, { text: " volume" }] },
    { kind: "item", marker: "2.", depth: 0 },
    paragraph("That is all"),
  ]);
});

test.each([
  "<script>alert(1)</script> <b>&amp;</b>",
  "[tap](javascript:alert(1)) <javascript:alert(1)> [x](data:text/html,a)",
  "![pixel](https://tracker.example/a.png)",
  "15~20 m, 18~22 °C, 2 * 3 * 4",
  "derin_mavi_su",
])("stays text: %s", (typed) => {
  expect(read(typed)).toEqual([paragraph(typed)]);
});

test("a bare address keeps the underscore that the editor escaped", () => {
  expect(read("https://a.example/b\\_c")[0].spans).toMatchObject([{ href: "https://a.example/b_c" }]);
});

test.each([
  [LINK, [{ kind: "card", link: { topicId } }]],
  [`[${LINK}](${LINK})`, [{ kind: "card", link: { topicId } }]],
  [`See ${LINK}?post=${postId}.`, [paragraph("See "), { kind: "card", link: { topicId, postId } }]],
  [`${LINK} has it`, [{ kind: "card", link: { topicId } }, paragraph("has it")]],
  [`[this](${LINK})`, [paragraph({ text: "this", href: LINK })]],
])("a pasted topic link is a card (%#)", (markdown, blocks) => {
  expect(read(markdown)).toEqual(blocks);
});

test("a topic of another site is only a link", () => {
  const href = `${SITE}.other.example/topics/${topicId}`;
  expect(read(href)).toEqual([paragraph({ text: href, href })]);
});

test.each([
  `${"*".repeat(9999)}x${"*".repeat(9999)}`,
  `${"*a **b ".repeat(1400)}x${" b** a*".repeat(1400)}`,
  `${"[".repeat(4000)}x${"](a)".repeat(3999)}`,
  "**_a".repeat(5000),
  `${"> ".repeat(9999)}x`,
])("20,000 characters of nested markup are shown as typed (%#)", (typed) => {
  expect(read(typed)).toEqual([paragraph(typed)]);
});

test("any markup keeps its words, links only to the web, and gives a bounded number of pieces", () => {
  const marks = [
    "*",
    "**",
    "_",
    "~~",
    "[",
    "](",
    ")",
    "<",
    ">",
    "\n",
    "\n\n",
    "- ",
    "1. ",
    " ",
    "\\",
    "javascript:",
    ` ${LINK} `,
  ];
  const phrase = fc
    .array(fc.constantFrom(...marks, " ş ş "), { minLength: 1, maxLength: 12 })
    .map((parts) => parts.join(""));
  fc.assert(
    fc.property(phrase, fc.constantFrom(1, 3, 5000), (unit, times) => {
      const typed = unit.repeat(times).slice(0, 20_000);
      const blocks = read(typed);
      const spans = blocks.flatMap((block) => block.spans ?? []);
      expect(
        spans
          .map(({ text }) => text)
          .join("")
          .split("ş"),
      ).toHaveLength(typed.split("ş").length);
      expect(spans.filter(({ href }) => href && !href.startsWith("http"))).toEqual([]);
      expect(blocks.length).toBeLessThan(RICH_LIMITS.blocks + 3 * RICH_LIMITS.cards);
      expect(spans.length).toBeLessThan(2 * RICH_LIMITS.marks);
    }),
    { seed: 6, numRuns: 200 },
  );
});

test("escaped text reads back as it was", () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(plainTextOf(`a ${escapeMarkup(text)} z`)).toBe(`a ${text} z`);
    }),
    { seed: 6, numRuns: 300 },
  );
});

test("the link form completes an address and refuses what is none", () => {
  const link = typedLink.parse({ label: "rules [2027]", address: " tssf.gov.tr/a_(b) " });
  expect(read(linkMarkup(link))).toEqual([
    paragraph({ text: "rules [2027]", href: "https://tssf.gov.tr/a_(b)" }),
  ]);
  for (const address of ["javascript:alert(1)", "two words", ""]) {
    expect(typedLink.safeParse({ label: "", address }).success).toBe(false);
  }
});
