import { useOnline } from "@/api/connection";
import { useApi } from "@/hooks/useApi";
import { useErrorText } from "@/hooks/useErrorText";
import { useServerNow } from "@/safety/hooks/useServerNow";
import { useWhen } from "@/safety/hooks/useWhen";
import { planOf, type ChosenTimes } from "@/safety/plannedTimes";
import { reachGapOf } from "@/safety/reach";
import { leavesDoubt } from "@/safety/timerActions";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import Footer from "@/ui/Footer";
import Text from "@/ui/Text";
import { safetyApi } from "@domain/safety/api";
import { deadlineOf, startFault } from "@domain/safety/rules";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

type Props = { times: ChosenTimes; busy: boolean; failure: unknown; onStart: () => void };

/** Start, under a sentence that says what it will lead to, or what stands in its way. */
export default function StartFooter({ times, busy, failure, onStart }: Props) {
  const { t } = useTranslation("safety");
  const errorText = useErrorText();
  const when = useWhen();
  const online = useOnline();
  const now = useServerNow("minute");
  const contacts = useApi(safetyApi.contacts, {}).data?.items;

  const plan = planOf(times, now);
  const alone = contacts?.length === 0;
  const gap = reachGapOf(contacts ?? []);
  const obstacle = alone
    ? "needsContact"
    : !online
      ? "needsConnection"
      : startFault(plan, now) && "needsTimes";
  const names = contacts?.map(({ username }) => username).join(", ") ?? t("setup.yourContacts");

  return (
    <Footer>
      {failure ? (
        <Callout
          announce
          tone="caution"
          title={t("setup.notStarted")}
          text={leavesDoubt(failure) ? t("setup.neverArrived") : errorText.ofFailure(failure)}
        />
      ) : null}
      <Text variant="small" color={obstacle ? "caution" : "ink"} centered>
        {obstacle ? t(`setup.${obstacle}`) : t("setup.summary", { time: when(deadlineOf(plan)), names })}
        {gap && !obstacle && <Text variant="small" color="caution">{` ${t(`reach.${gap}.title`)}.`}</Text>}
      </Text>
      <View style={styles.buttons}>
        {alone && (
          <Button
            label={t("contacts.add")}
            look="tinted"
            onPress={() => router.push("/contacts")}
            style={styles.button}
          />
        )}
        <Button
          label={t("setup.start")}
          icon="timer"
          busy={busy}
          disabled={Boolean(obstacle)}
          onPress={onStart}
          style={styles.button}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row", gap: 8 }, button: { flex: 1 } });
