import { createContext, use } from "react";
import { StyleSheet } from "react-native";

const light = {
  canvas: "#FFFFFF",
  panel: "#F1F4F7",
  /** Dialogs, sheets and the live card. */
  raised: "#FFFFFF",
  hairline: "#DCE3E9",
  /** The edge of a control. */
  outline: "#7C8C97",
  ink: "#10202B",
  muted: "#52626D",
  action: "#0A66B8",
  safe: "#1B7542",
  caution: "#9A5500",
  alarm: "#C4281C",
  /** Text and icons on a fill of one of the four colours above. */
  onFill: "#FFFFFF",
  actionTint: "#E6F1FB",
  safeTint: "#E5F4EB",
  cautionTint: "#FDF1DE",
  alarmTint: "#FDECEA",
  mutedTint: "#E8EDF1",
  /** Text, quieter text and panels on the deep-sea gradient. */
  onSea: "#FFFFFF",
  onSeaMuted: "#D7EBF2",
  seaGlass: "rgba(4, 26, 40, 0.38)",
  scrim: "rgba(4, 14, 22, 0.55)",
};

export type Colors = typeof light;
export type ColorRole = keyof Colors;

const dark: Colors = {
  ...light,
  canvas: "#0A1117",
  panel: "#17222B",
  raised: "#1C2933",
  hairline: "#26343F",
  outline: "#6B7E8B",
  ink: "#F2F6F9",
  muted: "#9FB0BC",
  action: "#5AB0FF",
  safe: "#4CCB7F",
  caution: "#FFB04A",
  alarm: "#FF7A6E",
  onFill: "#0A1117",
  actionTint: "#12293E",
  safeTint: "#122E21",
  cautionTint: "#33260F",
  alarmTint: "#3A1B19",
  mutedTint: "#293845",
  scrim: "rgba(0, 0, 0, 0.7)",
};

export const PALETTES = { light, dark };

/** A meaning. Each has a colour of its own name, and a tint to stand on. */
export type Tone = "action" | "safe" | "caution" | "alarm" | "muted";

/** The screen's side margin. */
export const GUTTER = 16;
/** The least size of anything that can be tapped. */
export const TAP_SIZE = 44;
/** On a wide window the content is a centred column. */
export const COLUMN = { width: "100%", maxWidth: 680, alignSelf: "center" } as const;
export const PRESSED = { opacity: 0.65 } as const;
export const FLOATING_SHADOW = "0 6px 24px rgba(4, 20, 32, 0.22)";

export const SchemeContext = createContext<keyof typeof PALETTES>("light");

export function useColors(): Colors {
  return PALETTES[use(SchemeContext)];
}

/** Declares styles that use colours: `const useSheet = themedSheet((colors) => ({ … }))`, at the foot of a file. */
export function themedSheet<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  describe: (colors: Colors) => Sheet,
) {
  const sheets = { light: StyleSheet.create(describe(light)), dark: StyleSheet.create(describe(dark)) };
  return function useSheet(): Sheet {
    return sheets[use(SchemeContext)];
  };
}
