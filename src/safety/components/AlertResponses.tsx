import { buzz } from "@/device/haptics";
import { useMe } from "@/hooks/useMe";
import { useSettled } from "@/safety/hooks/useSettled";
import Button from "@/ui/Button";
import Footer from "@/ui/Footer";
import Text from "@/ui/Text";
import { useAction } from "@/ui/useAction";
import { safetyApi, type AlertResponse } from "@domain/safety/api";
import type { DiveAlert } from "@domain/safety/session";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

function ResponseButton({ alert, response }: { alert: DiveAlert; response: AlertResponse }) {
  const { t } = useTranslation("safety", { keyPrefix: "respond" });
  const me = useMe();
  // An alert can come up under a finger, and a stray "I called 112" would keep the others from calling.
  const settled = useSettled();
  const { run, busy } = useAction(safetyApi.respond, {
    refreshes: [safetyApi.alert],
    onDone: () => buzz("done"),
  });
  const given = alert.contacts.some((contact) => contact.id === me.id && contact[`${response}At`]);
  return (
    <Button
      look="tinted"
      size="small"
      label={t(response)}
      {...(given && { tone: "safe", icon: "check", spoken: t("given", { response: t(response) }) })}
      busy={busy}
      disabled={!settled}
      onPress={() => run({ params: { sessionId: alert.id }, body: { response } })}
      style={styles.button}
    />
  );
}

/** Tells the other contacts what I am doing, and shows what they have said. */
export default function AlertResponses({ alert }: { alert: DiveAlert }) {
  const { t } = useTranslation(["safety", "ui"]);
  const me = useMe();
  const news = alert.contacts
    .filter(({ id, onItAt, called112At }) => id !== me.id && (onItAt ?? called112At))
    .map(({ member, called112At }) =>
      t(called112At ? "respond.otherCalled" : "respond.otherOnIt", {
        name: member?.username ?? t("ui:deletedMember"),
      }),
    );

  return (
    <Footer>
      {news.length > 0 && (
        <Text role="status" aria-live="polite" variant="label" color="safe" centered>
          {news.join(" · ")}
        </Text>
      )}
      <View style={styles.buttons}>
        <ResponseButton alert={alert} response="onIt" />
        <ResponseButton alert={alert} response="called112" />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row", gap: 8 }, button: { flex: 1 } });
