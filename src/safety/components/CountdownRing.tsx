import { countdownOf, digitsOf } from "@/safety/countdown";
import { useServerNow } from "@/safety/hooks/useServerNow";
import Text from "@/ui/Text";
import { PALETTES } from "@/ui/theme";
import type { Timer } from "@domain/safety/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

const HOUR_MS = 3600_000;
const RADIUS = 47.5;
const LAP = 2 * Math.PI * RADIUS;

/** The sea is dark in both appearances. */
const { onSea, onSeaMuted, caution, alarm } = PALETTES.dark;
const RING_COLORS = { waiting: onSeaMuted, diving: onSea, grace: caution, overdue: alarm };

export default function CountdownRing({ timer }: { timer: Timer }) {
  const { t } = useTranslation("safety");
  const { height } = useWindowDimensions();
  const { phase, ms, share } = countdownOf(timer, useServerNow("second"));
  const digits = digitsOf(ms);
  const smallFrom = ms >= HOUR_MS ? digits.lastIndexOf(":") : digits.length;
  const size = height > 700 ? 288 : 244;

  return (
    <View accessible role="timer" style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100" fill="none" strokeWidth={3.5}>
          <Circle r={RADIUS} stroke={onSea} opacity={0.16} />
          <Circle
            r={RADIUS}
            stroke={RING_COLORS[phase]}
            strokeLinecap="round"
            strokeDasharray={phase === "waiting" ? [0.1, LAP / 48 - 0.1] : [share * LAP, LAP]}
            transform="rotate(-90)"
          />
        </Svg>
      </View>
      <Text variant="heading" color="onSeaMuted" maxFontSizeMultiplier={1.3}>
        {t(`phase.${phase}`)}
      </Text>
      <Text variant="figure" color="onSea" allowFontScaling={false} style={styles.digits}>
        {digits.slice(0, smallFrom)}
        <Text variant="figure" color="onSeaMuted" style={styles.seconds}>
          {digits.slice(smallFrom)}
        </Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: "center", alignItems: "center", justifyContent: "center" },
  digits: { fontSize: 64, lineHeight: 72, marginBottom: 20 },
  seconds: { lineHeight: 72 },
});
