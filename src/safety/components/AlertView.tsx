import { wasRefused } from "@/api/ApiError";
import { useApi } from "@/hooks/useApi";
import OpenAlert from "@/safety/components/OpenAlert";
import WatchedDive from "@/safety/components/WatchedDive";
import { useHandOff } from "@/safety/hooks/useHandOff";
import { useMarkOpened } from "@/safety/hooks/useMarkOpened";
import Button from "@/ui/Button";
import Footer from "@/ui/Footer";
import Loaded from "@/ui/Loaded";
import Page from "@/ui/Page";
import Text from "@/ui/Text";
import { safetyApi } from "@domain/safety/api";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

type Props = {
  sessionId: string;
  /** The app opened this screen by itself. */
  raised: boolean;
};

const ASK_EVERY_MS = 20_000;

/** A friend's session as their contact sees it, in any state. */
export default function AlertView({ sessionId, raised }: Props) {
  const { t } = useTranslation("safety");
  const { openLink } = useHandOff();
  const alert = useApi(
    safetyApi.alert,
    { params: { sessionId } },
    { refetchInterval: ASK_EVERY_MS, gcTime: 0 },
  );
  const noteTouch = useMarkOpened(alert.data, raised);
  const unreachable = !alert.data && (alert.isPaused || (alert.isError && !wasRefused(alert.error)));
  const watchTouch = () => {
    noteTouch();
    return false;
  };

  return (
    <View onStartShouldSetResponderCapture={watchTouch} style={styles.screen}>
      <Page title={t(alert.data?.alertedAt ? "alert.title" : "watching.one")}>
        <Loaded query={alert}>
          {(session) =>
            session.state === "alerted" ? <OpenAlert alert={session} /> : <WatchedDive session={session} />
          }
        </Loaded>
        {unreachable && (
          <Footer>
            <Text centered>{t("alert.withoutDetails")}</Text>
            <Button tone="alarm" icon="call" label={t("steps.call112")} onPress={() => openLink("tel:112")} />
          </Footer>
        )}
      </Page>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
