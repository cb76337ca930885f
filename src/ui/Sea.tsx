import { SEA_GRADIENT } from "@/ui/brand";
import Mark from "@/ui/Mark";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View, type ViewProps } from "react-native";

/** The brand's deep-sea gradient. Text on it is `onSea` or `onSeaMuted`. */
export default function Sea({ style, children, ...rest }: ViewProps) {
  return (
    <LinearGradient
      colors={SEA_GRADIENT}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.sea, style]}
      {...rest}
    >
      <View style={styles.watermark}>
        <Mark size={240} />
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  sea: { overflow: "hidden" },
  watermark: { position: "absolute", top: -24, right: -56, opacity: 0.06, pointerEvents: "none" },
});
