import { setPreferences } from "@/device/preferences";
import SafetyWarnings from "@/account/components/SafetyWarnings";
import { useLanguage } from "@/hooks/useLanguage";
import Button from "@/ui/Button";
import CheckRow from "@/ui/CheckRow";
import Mark from "@/ui/Mark";
import Sea from "@/ui/Sea";
import Text from "@/ui/Text";
import { COLUMN, GUTTER, themedSheet } from "@/ui/theme";
import { router, useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const ROOMY_HEIGHT = 820;

export default function Welcome() {
  const { t } = useTranslation("account");
  const styles = useSheet();
  const insets = useSafeAreaInsets();
  const roomy = useWindowDimensions().height - insets.top - insets.bottom >= ROOMY_HEIGHT;
  const language = useLanguage();
  const focused = useIsFocused();
  const [understood, setUnderstood] = useState(false);

  const continueTo = (screen: "/register" | "/sign-in") => {
    setPreferences({ warningsAccepted: true });
    router.push(screen);
  };

  return (
    <Sea style={[styles.sea, { paddingTop: insets.top }]}>
      {focused && <StatusBar style="light" />}
      {/* The tick scrolls with the warnings, so that nobody reaches it without passing all five. */}
      <ScrollView bounces={false} contentContainerStyle={styles.filling}>
        <View style={[styles.content, !roomy && styles.tight]}>
          <View style={styles.brand}>
            <Mark size={48} />
            <Text role="heading" variant="display" color="onSea" style={styles.name}>
              Nefes
            </Text>
            <Button
              label={t("welcome.otherLanguage")}
              icon="language"
              look="sea"
              size="small"
              onPress={() => setPreferences({ language: language === "tr" ? "en" : "tr" })}
            />
          </View>
          <Text variant={roomy ? "title" : "label"} color="onSea" style={styles.filling}>
            {t("welcome.tagline")}
          </Text>
          <Text role="heading" aria-level={2} variant="label" color="onSeaMuted">
            {t("welcome.beforeYouStart")}
          </Text>
          <SafetyWarnings compact={!roomy} />
        </View>
        <View style={[styles.choices, { paddingBottom: insets.bottom + GUTTER }]}>
          <CheckRow label={t("welcome.understood")} value={understood} onChange={setUnderstood} />
          <View style={styles.buttons}>
            <Button
              label={t("signIn.title")}
              look="tinted"
              disabled={!understood}
              onPress={() => continueTo("/sign-in")}
              style={styles.half}
            />
            <Button
              label={t("register.title")}
              disabled={!understood}
              onPress={() => continueTo("/register")}
              style={styles.half}
            />
          </View>
        </View>
      </ScrollView>
    </Sea>
  );
}

const useSheet = themedSheet((colors) => ({
  sea: { flex: 1 },
  filling: { flexGrow: 1 },
  content: { ...COLUMN, flexGrow: 1, gap: 12, padding: 20 },
  tight: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
  brand: { flexDirection: "row", alignItems: "center", gap: 4 },
  name: { flex: 1, fontSize: 38, lineHeight: 46 },
  choices: {
    ...COLUMN,
    gap: 8,
    paddingHorizontal: 20,
    paddingTop: 12,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.canvas,
  },
  buttons: { flexDirection: "row", gap: 10 },
  half: { flex: 1 },
}));
