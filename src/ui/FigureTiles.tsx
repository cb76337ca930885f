import Text from "@/ui/Text";
import { themedSheet } from "@/ui/theme";
import { View } from "react-native";

export interface Figure {
  label: string;
  value: string;
  unit?: string;
}

type Props = { figures: Figure[]; columns?: number; onSea?: boolean };

export default function FigureTiles({ figures, columns = figures.length, onSea }: Props) {
  const styles = useSheet();
  const quiet = onSea ? "onSeaMuted" : "muted";
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value, unit }) => (
        <View
          key={label}
          accessible
          style={[styles.tile, onSea && styles.glass, { flexBasis: `${100 / (columns + 1)}%` }]}
        >
          <Text variant="figure" color={onSea ? "onSea" : "ink"} numberOfLines={1} adjustsFontSizeToFit>
            {value}
            {unit ? <Text variant="label" color={quiet}>{` ${unit}`}</Text> : null}
          </Text>
          <Text variant="caption" color={quiet}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tile: { flexGrow: 1, padding: 12, borderRadius: 12, backgroundColor: colors.panel },
  glass: { backgroundColor: colors.seaGlass },
}));
