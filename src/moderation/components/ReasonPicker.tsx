import { useLanguage } from "@/hooks/useLanguage";
import Field, { type FieldProps } from "@/ui/Field";
import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import Text from "@/ui/Text";
import { PRESSED, themedSheet } from "@/ui/theme";
import { REASON_WORDS, REPORT_REASONS, type ReportReason } from "@domain/moderation/reasons";
import { Pressable, View } from "react-native";

type Props = FieldProps & { value: ReportReason | undefined; onChange: (reason: ReportReason) => void };

export const REASON_ICONS: Record<ReportReason, IconName> = {
  dangerousAdvice: "warning",
  illegalCatch: "fish",
  sellingCatch: "sale",
  exposingSpot: "place",
  abuse: "block",
  spam: "mail",
  other: "more",
};

export default function ReasonPicker({ value, onChange, ...field }: Props) {
  const styles = useSheet();
  const words = REASON_WORDS[useLanguage()];
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.list}>
        {REPORT_REASONS.map((reason) => {
          const chosen = reason === value;
          return (
            <Pressable
              key={reason}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(reason)}
              style={({ pressed }) => [styles.reason, chosen && styles.chosen, pressed && PRESSED]}
            >
              <Icon name={REASON_ICONS[reason]} color={chosen ? "action" : "muted"} />
              <Text variant={chosen ? "strong" : "body"} style={styles.words}>
                {words[reason]}
              </Text>
              <View style={[styles.ring, chosen && styles.dot]} />
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}

const useSheet = themedSheet((colors) => ({
  list: { borderRadius: 16, overflow: "hidden", backgroundColor: colors.panel },
  reason: { minHeight: 48, flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 14 },
  chosen: { backgroundColor: colors.actionTint },
  words: { flex: 1 },
  ring: { width: 22, height: 22, borderRadius: 11, borderWidth: 2, borderColor: colors.outline },
  dot: { borderWidth: 7, borderColor: colors.action },
}));
