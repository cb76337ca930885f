import { plainTextOf, readRichText } from "@domain/forum/richText";
import { escapeTypedMarks } from "@domain/forum/typedMarks";
import fc from "fast-check";
import { expect, test } from "vitest";

test.each([
  ["2*16 or 3*14", "2*16 or 3*14", "2\\*16 or 3\\*14"],
  ["2*16 or 3*14", "**2*16** or *3*14*", "**2\\*16** or *3\\*14*"],
  ["1*2\n\nfins", "1. **1*2**\n\n\n   - fins", "1. **1\\*2**\n\n\n   - fins"],
  ["3. gün\n> 20 m\n# 1\n3.5 mm", "3. gün\n> 20 m\n# 1\n3.5 mm", "3\\. gün\n\\> 20 m\n\\# 1\n3.5 mm"],
  ["- 5 °C", "- - 5 °C", "- \\- 5 °C"],
  ["[rules] a_b", "[[rules](https://a.example/b_(c))] a_b", "\\[[rules](https://a.example/b_(c))\\] a\\_b"],
  ["[a](https://a.example)", "[a](https://a.example)", "\\[a\\](https://a.example)"],
])("a phone's Markdown keeps what was typed: %s", (typed, markdown, escaped) => {
  expect(escapeTypedMarks(markdown, typed)).toBe(escaped);
});

test("any typed line reads back as it was, with its bold words and its bullet", () => {
  const words = fc.string().map((text) => `a${text}z`);
  fc.assert(
    fc.property(words, words, fc.constantFrom("", "- ", "1. "), (plain, bold, mark) => {
      const typed = `${plain} ${bold} ${plain}`;
      const body = escapeTypedMarks(`${mark}${plain} **${bold}** ${plain}`, typed);
      const [block] = readRichText(body);
      expect(plainTextOf(body)).toBe(typed);
      expect(block.kind).toBe(mark ? "item" : "paragraph");
      expect(block.spans[1]).toEqual({ text: bold, bold: true });
    }),
    { seed: 6, numRuns: 500 },
  );
});
