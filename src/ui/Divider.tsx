import { themedSheet } from "@/ui/theme";
import { StyleSheet, View } from "react-native";

/** A hairline between two sections of a page. */
export default function Divider() {
  return <View style={useSheet().line} />;
}

const useSheet = themedSheet((colors) => ({
  line: { height: StyleSheet.hairlineWidth, marginTop: 4, backgroundColor: colors.hairline },
}));
