import { useWhen } from "@/safety/hooks/useWhen";
import { serverNow } from "@/safety/serverClock";
import { keptForAnyone } from "@/safety/timerStore";
import Callout from "@/ui/Callout";
import { GUTTER } from "@/ui/theme";
import { deadlineOf } from "@domain/safety/rules";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const STALE_AFTER_MS = 24 * 3600_000;

async function findLooseEnd() {
  for (const part of ["surface", "session"] as const) {
    const deadlines = (await keptForAnyone(part)).map(deadlineOf);
    const deadline = deadlines.find((each) => each > serverNow() - STALE_AFTER_MS);
    if (deadline) return { topic: part === "surface" ? "unsent" : "unconfirmed", deadline } as const;
  }
  return null;
}

/** For the sign-in screen: a forced sign-out left a timer running, or an "I surfaced" unsent. It names nobody. */
export default function SignedOutNotice() {
  const { t } = useTranslation("safety");
  const when = useWhen();
  const { data } = useQuery({ queryKey: ["looseTimer"], queryFn: findLooseEnd, networkMode: "always" });
  if (!data) return null;

  const { topic, deadline } = data;
  const text = t(`${topic}.signIn`, { time: when(deadline) });
  return (
    <View style={styles.notice}>
      <Callout announce tone="caution" title={t(`${topic}.title`)} text={text} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: GUTTER, paddingBottom: 8 } });
