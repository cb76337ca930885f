import { useSignOut } from "@/account/hooks/useSignOut";
import { setPreferences, usePreferences, type Preferences } from "@/device/preferences";
import PushSettings from "@/settings/components/PushSettings";
import Body from "@/ui/Body";
import Chips, { type Choice } from "@/ui/Chips";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function SettingsList() {
  const { t } = useTranslation(["settings", "friends", "account"]);
  const preferences = usePreferences();
  const signOutEverywhere = useSignOut("everywhere");

  const byDevice = { value: "device", label: t("device") } as const;
  const languages: Choice<Preferences["language"]>[] = [
    byDevice,
    { value: "tr", label: "Türkçe" },
    { value: "en", label: "English" },
  ];
  const appearances: Choice<Preferences["appearance"]>[] = [
    byDevice,
    { value: "light", label: t("light") },
    { value: "dark", label: t("dark") },
  ];

  return (
    <Body>
      <Section title={t("language")} gap={10}>
        <Chips
          label={t("language")}
          choices={languages}
          value={preferences.language}
          onChange={(language) => setPreferences({ language })}
        />
      </Section>
      <Section title={t("appearance")} gap={10}>
        <Chips
          label={t("appearance")}
          choices={appearances}
          value={preferences.appearance}
          onChange={(appearance) => setPreferences({ appearance })}
        />
      </Section>
      <PushSettings />
      <Section title={t("general")}>
        <Row
          icon="block"
          title={t("friends:blocked.title")}
          onPress={() => router.push("/settings/blocked")}
        />
        <Row icon="warning" title={t("warnings")} onPress={() => router.push("/settings/warnings")} />
        <Row icon="info" title={t("about.title")} onPress={() => router.push("/settings/about")} />
        <Row
          icon="signOut"
          tone="alarm"
          title={t("account:signOut.everywhere.action")}
          onPress={signOutEverywhere}
        />
      </Section>
    </Body>
  );
}
