import HoldingFacts from "@/privacy/components/HoldingFacts";
import LegalText from "@/privacy/components/LegalText";
import { HOLDINGS } from "@/privacy/holdings";
import Panel from "@/ui/Panel";
import RoundIcon from "@/ui/RoundIcon";
import Section from "@/ui/Section";
import Text from "@/ui/Text";
import { CANCEL_DAYS, DIVE_WAIT_DAYS } from "@domain/privacy/schemas";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const CLAUSES = ["grounds", "recipients", "security", "device", "deletion", "rights", "changes"] as const;

export default function PrivacyNotice() {
  const { t } = useTranslation("privacy");
  return (
    <LegalText purpose="privacy" icon="shield">
      <Section title={t("legal.privacy.holdings")} gap={10}>
        {HOLDINGS.map(({ kind, icon }) => (
          <Panel key={kind}>
            <View style={styles.head}>
              <RoundIcon name={icon} size={36} />
              <Text role="heading" aria-level={3} variant="strong" style={styles.title}>
                {t(`holdings.${kind}.title`)}
              </Text>
            </View>
            <HoldingFacts kind={kind} />
          </Panel>
        ))}
      </Section>
      {CLAUSES.map((clause) => (
        <Section key={clause} title={t(`legal.privacy.${clause}.title`)}>
          <Text selectable>
            {t(`legal.privacy.${clause}.text`, { days: CANCEL_DAYS, waitDays: DIVE_WAIT_DAYS })}
          </Text>
        </Section>
      ))}
    </LegalText>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center", gap: 10 },
  title: { flex: 1 },
});
