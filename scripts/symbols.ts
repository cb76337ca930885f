// Cuts the Material Symbols that src/ui/icons.ts names out of the whole font, for Android and the browser.
import { SYMBOLS } from "@/ui/icons";
import { create } from "fontkit";
import { readFile, writeFile } from "node:fs/promises";
import subsetFont from "subset-font";

const SOURCE = "@expo-google-fonts/material-symbols/400Regular/MaterialSymbols_400Regular.ttf";

const whole = await readFile(new URL(import.meta.resolve(SOURCE)));
const font = create(whole);
if (!("layout" in font)) throw new Error(`${SOURCE} holds several fonts.`);

// The font spells each symbol's name as a ligature.
const symbols = Object.values(SYMBOLS).map(([, name]) => {
  const [glyph, ...rest] = font.layout(name).glyphs;
  const code = glyph && font.stringsForGlyph(glyph.id)[0]?.codePointAt(0);
  if (!code || rest.length > 0) throw new Error(`The font has no symbol called ${name}.`);
  return [name, code] as const;
});

const characters = String.fromCodePoint(...symbols.map(([, code]) => code));
await writeFile("assets/fonts/Symbols.ttf", await subsetFont(whole, characters, { targetFormat: "sfnt" }));
await writeFile("assets/fonts/symbols.json", `${JSON.stringify(Object.fromEntries(symbols), null, 2)}\n`);
