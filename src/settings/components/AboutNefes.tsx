import { useSite } from "@/hooks/useSite";
import Body from "@/ui/Body";
import Mark from "@/ui/Mark";
import Row from "@/ui/Row";
import SeaPanel from "@/ui/SeaPanel";
import Section from "@/ui/Section";
import Text from "@/ui/Text";
import Constants from "expo-constants";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

const CREDITS = [
  ["shoreline", "map"],
  ["towns", "place"],
  ["species", "fish"],
  ["type", "note"],
] as const;

export default function AboutNefes() {
  const { t } = useTranslation("settings", { keyPrefix: "about" });
  const operator = useSite().data?.operator;
  return (
    <Body>
      <SeaPanel style={styles.brand}>
        <Mark size={64} />
        <Text variant="display" color="onSea">
          Nefes
        </Text>
        <Text color="onSeaMuted">{t("version", { version: Constants.expoConfig?.version })}</Text>
      </SeaPanel>
      <Section title={t("operator")}>
        {operator && <Row icon="mail" title={operator.name} detail={operator.contact} />}
        <Row icon="shield" title={t("notice")} onPress={() => router.push("/legal/privacy")} />
        <Row icon="law" title={t("rules")} onPress={() => router.push("/legal/rules")} />
      </Section>
      <Section title={t("credits")}>
        {CREDITS.map(([credit, icon]) => (
          <Row
            key={credit}
            icon={icon}
            tone="muted"
            title={t(`${credit}.title`)}
            detail={t(`${credit}.text`)}
          />
        ))}
      </Section>
    </Body>
  );
}

const styles = StyleSheet.create({ brand: { alignItems: "center", gap: 2, paddingVertical: 24 } });
