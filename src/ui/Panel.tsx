import { themedSheet } from "@/ui/theme";
import { View, type ViewProps } from "react-native";

export default function Panel({ style, ...rest }: ViewProps) {
  return <View style={[useSheet().panel, style]} {...rest} />;
}

const useSheet = themedSheet((colors) => ({
  panel: { gap: 10, padding: 16, borderRadius: 16, backgroundColor: colors.panel },
}));
