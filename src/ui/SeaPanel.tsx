import Sea from "@/ui/Sea";
import { StyleSheet, type ViewProps } from "react-native";

/** The deep-sea gradient as a rounded panel inside a page. */
export default function SeaPanel({ style, ...rest }: ViewProps) {
  return <Sea style={[styles.panel, style]} {...rest} />;
}

const styles = StyleSheet.create({ panel: { gap: 16, padding: 16, borderRadius: 20 } });
