import { useErrorText } from "@/hooks/useErrorText";
import Icon from "@/ui/Icon";
import { useRevealedBy } from "@/ui/reveal";
import Text from "@/ui/Text";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

export type FieldProps = {
  label?: string;
  hint?: string;
  /** A field error's code, as the schemas give it. */
  error?: string;
  style?: StyleProp<ViewStyle>;
};

/** A label above a control, and its error or hint under it. An error scrolls it into sight. */
export default function Field({ label, hint, error, style, children }: FieldProps & { children: ReactNode }) {
  const errorText = useErrorText();
  const field = useRevealedBy(error);
  return (
    <View ref={field} collapsable={false} style={[styles.field, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="error" color="caution" size={18} />
          <Text variant="small" color="caution" style={styles.words}>
            {errorText.ofField(error)}
          </Text>
        </View>
      ) : hint ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: "row", gap: 6 },
  words: { flex: 1 },
});
