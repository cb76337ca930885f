import Text from "@/ui/Text";
import { inDegreesAndMinutes, type LatLng } from "@domain/coordinates";
import type { ComponentProps } from "react";
import { Text as Span, StyleSheet } from "react-native";

type Props = ComponentProps<typeof Text> & { position: LatLng; twoLines?: boolean };

/** A position in degrees and decimal minutes. */
export default function ChartPosition({ position, twoLines, ...text }: Props) {
  const [latitude, between, end] = inDegreesAndMinutes(position)
    .replace(", ", twoLines ? ",\n" : ", ")
    .split("′");
  const prime = <Span style={styles.prime}>′</Span>;
  return (
    <Text selectable {...text}>
      {latitude}
      {prime}
      {between}
      {prime}
      {end}
    </Text>
  );
}

// Barlow's own prime is as wide as a digit, which leaves a hole after it.
const styles = StyleSheet.create({ prime: { fontFamily: "System", fontWeight: "bold" } });
