import { useColors } from "@/ui/theme";
import { View } from "react-native";
import { Bar } from "react-native-progress";

export default function TransferBar({ label, progress }: { label: string; progress: number }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        width={null}
        borderWidth={0}
        color={colors.action}
        unfilledColor={colors.hairline}
      />
    </View>
  );
}
