export const SYMBOL_FONT = "Symbols";

/** Only the Material Symbols that Nefes uses, cut by scripts/symbols.ts. The whole font is 1 MB. */
export const SYMBOL_FONT_FILES = { [SYMBOL_FONT]: require("@/assets/fonts/Symbols.ttf") };
