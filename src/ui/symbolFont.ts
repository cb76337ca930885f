import symbols from "expo-symbols/androidWeights/regular";

/** expo-symbols would fetch its font with the first icon, by when the signal may be gone. */
export const SYMBOL_FONT_FILES = { [symbols.name]: symbols.font };
