/** iOS draws its own symbols. */
export const SYMBOL_FONT_FILES = {};
