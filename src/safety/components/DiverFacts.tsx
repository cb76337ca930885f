import Panel from "@/ui/Panel";
import Section from "@/ui/Section";
import Text from "@/ui/Text";
import type { DiveAlert } from "@domain/safety/session";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

/** What the diver left for rescuers. */
export default function DiverFacts({ alert: { note, bloodType, rescue } }: { alert: DiveAlert }) {
  const { t } = useTranslation("safety");
  const facts = [
    { label: t("note"), value: note },
    { label: t("rescue.lookFor"), value: rescue?.lookFor },
    { label: t("rescue.fullName"), value: rescue?.fullName },
    { label: t("alert.bloodType"), value: bloodType },
  ].filter(({ value }) => value);
  if (facts.length === 0) return null;

  return (
    <Section title={t("alert.forRescuers")} gap={10}>
      <Panel>
        {facts.map(({ label, value }) => (
          <View key={label}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text variant="heading" selectable>
              {value}
            </Text>
          </View>
        ))}
      </Panel>
    </Section>
  );
}
