import { GUTTER, themedSheet } from "@/ui/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Holds a page's main action within thumb reach, under its Body and above the keyboard. */
export default function Footer({ children }: { children: ReactNode }) {
  return <View style={useSheet().footer}>{children}</View>;
}

const useSheet = themedSheet((colors) => ({
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
}));
