import { useWhen } from "@/safety/hooks/useWhen";
import { serverNow } from "@/safety/serverClock";
import { waitingReports } from "@/safety/timerStore";
import Callout from "@/ui/Callout";
import { GUTTER } from "@/ui/theme";
import { deadlineOf } from "@domain/safety/rules";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const STALE_AFTER_MS = 24 * 3600_000;

/** For the sign-in screen: the diver was signed out before their "I surfaced" got through. It names nobody. */
export default function WaitingReportNotice() {
  const { t } = useTranslation("safety", { keyPrefix: "unsent" });
  const when = useWhen();
  const [deadline, setDeadline] = useState<number>();
  useEffect(() => {
    waitingReports().then(
      (reports) => setDeadline(reports.map(deadlineOf).find((each) => each > serverNow() - STALE_AFTER_MS)),
      () => undefined,
    );
  }, []);

  if (!deadline) return null;
  return (
    <View style={styles.notice}>
      <Callout announce tone="caution" title={t("title")} text={t("signIn", { time: when(deadline) })} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: GUTTER, paddingBottom: 8 } });
