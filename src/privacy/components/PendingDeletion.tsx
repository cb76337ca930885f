import { leaveAccount } from "@/api/signIn";
import { useApi } from "@/hooks/useApi";
import { useFormats } from "@/hooks/useFormats";
import { useMe } from "@/hooks/useMe";
import Banner from "@/privacy/components/Banner";
import ExportCard from "@/privacy/components/ExportCard";
import { clearSavedFiles } from "@/device/saveFile";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Footer from "@/ui/Footer";
import Loaded from "@/ui/Loaded";
import Page from "@/ui/Page";
import Section from "@/ui/Section";
import Text from "@/ui/Text";
import { useAction } from "@/ui/useAction";
import { accountApi } from "@domain/account/api";
import { privacyApi } from "@domain/privacy/api";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Stands in place of the whole app while the member's deletion is pending. */
export default function PendingDeletion() {
  const { t } = useTranslation("privacy", { keyPrefix: "pending" });
  const formats = useFormats();
  const insets = useSafeAreaInsets();
  const { username } = useMe();
  const request = useApi(privacyApi.myDeletion, {});
  const cancel = useAction(privacyApi.cancelDeletion, { refreshes: [accountApi.me], done: t("cancelled") });
  const signOut = useAction(accountApi.signOut, { onDone: () => void leaveAccount().then(clearSavedFiles) });

  return (
    <Page tab title={t("title")}>
      <Body>
        <Loaded query={request}>
          {({ eraseAt, erasePosts, waitingForDive }) => (
            <>
              <Banner
                icon="history"
                title={waitingForDive ? t("waiting") : t("headline", { day: formats.fullDay(eraseAt) })}
                text={t("lead", { username })}
              >
                <Text variant="small" color="onSeaMuted">
                  {t(erasePosts ? "postsGo" : "postsStay")}
                </Text>
              </Banner>
              <Section title={t("export")} gap={10}>
                <ExportCard kind="zip" />
                <ExportCard kind="json" />
              </Section>
            </>
          )}
        </Loaded>
      </Body>
      <View style={{ paddingBottom: insets.bottom }}>
        <Footer>
          <Button label={t("cancel")} busy={cancel.busy} onPress={() => cancel.run({})} />
          <Button
            label={t("signOut")}
            look="plain"
            size="small"
            busy={signOut.busy}
            onPress={() => signOut.run({ body: {} })}
          />
        </Footer>
      </View>
    </Page>
  );
}
