import Field from "@/ui/Field";
import Icon from "@/ui/Icon";
import Text from "@/ui/Text";
import { PRESSED, TAP_SIZE, themedSheet } from "@/ui/theme";
import { Pressable, View } from "react-native";

type Props = { label: string; value: boolean; onChange: (value: boolean) => void; error?: string };

export default function CheckRow({ label, value, onChange, error }: Props) {
  const styles = useSheet();
  return (
    <Field error={error}>
      <Pressable
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={({ pressed }) => [styles.row, pressed && PRESSED]}
      >
        <View style={[styles.box, value && styles.ticked]}>
          {value && <Icon name="check" color="onFill" size={20} />}
        </View>
        <Text style={styles.label}>{label}</Text>
      </Pressable>
    </Field>
  );
}

const useSheet = themedSheet((colors) => ({
  row: { minHeight: TAP_SIZE, flexDirection: "row", alignItems: "center", gap: 12 },
  box: {
    width: 28,
    height: 28,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.outline,
    alignItems: "center",
    justifyContent: "center",
  },
  ticked: { borderColor: colors.action, backgroundColor: colors.action },
  label: { flex: 1 },
}));
