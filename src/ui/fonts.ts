import { SYMBOL_FONT_FILES } from "@/ui/symbolFont";

/** Each weight is a family of its own, since Android cannot pick a weight among fonts loaded at run time. */
export const FONTS = {
  regular: "Barlow-Medium",
  italic: "Barlow-MediumItalic",
  semibold: "Barlow-SemiBold",
  bold: "Barlow-Bold",
  boldItalic: "Barlow-BoldItalic",
};

export const FONT_FILES = {
  ...SYMBOL_FONT_FILES,
  [FONTS.regular]: require("@/assets/fonts/Barlow-Medium.ttf"),
  [FONTS.semibold]: require("@/assets/fonts/Barlow-SemiBold.ttf"),
  [FONTS.bold]: require("@/assets/fonts/Barlow-Bold.ttf"),
};

/** Only posts have italics, so the first screen does not wait for these. */
export const ITALIC_FONT_FILES = {
  [FONTS.italic]: require("@/assets/fonts/Barlow-MediumItalic.ttf"),
  [FONTS.boldItalic]: require("@/assets/fonts/Barlow-BoldItalic.ttf"),
};
