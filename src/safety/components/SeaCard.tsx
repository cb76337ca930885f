import Sea from "@/ui/Sea";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

export default function SeaCard({ children }: { children: ReactNode }) {
  return <Sea style={styles.card}>{children}</Sea>;
}

const styles = StyleSheet.create({ card: { gap: 10, padding: 16, borderRadius: 24 } });
