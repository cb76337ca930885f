import codePoints from "@/assets/fonts/symbols.json";
import { SYMBOLS } from "@/ui/icons";
import { openSync } from "fontkit";
import { expect, test } from "vitest";

test("the icon font draws every icon", () => {
  const font = openSync("assets/fonts/Symbols.ttf");
  const missing = Object.values(SYMBOLS)
    .map(([, name]) => name)
    .filter((name) => !codePoints[name] || !font.hasGlyphForCodePoint(codePoints[name]));
  expect(missing, "run `npx tsx scripts/symbols.ts`").toEqual([]);
});
