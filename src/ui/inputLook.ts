import { FONTS } from "@/ui/fonts";
import type { Colors } from "@/ui/theme";

/** The box of anything that is typed into or picked from. */
export function inputBox(colors: Colors) {
  return {
    minHeight: 50,
    borderRadius: 12,
    borderWidth: 1.5,
    borderStyle: "solid",
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  } as const;
}

export function inputText(colors: Colors) {
  return {
    fontFamily: FONTS.regular,
    fontSize: 17,
    color: colors.ink,
    paddingLeft: 14,
    paddingRight: 14,
  } as const;
}
