import { buzz } from "@/device/haptics";
import { useErrorText } from "@/hooks/useErrorText";
import { useSettled } from "@/safety/hooks/useSettled";
import { useTimer } from "@/safety/hooks/useTimer";
import { useWhen } from "@/safety/hooks/useWhen";
import { cancelTimer, extendTimer, leavesDoubt } from "@/safety/timerActions";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import { askFirst } from "@/ui/dialogs";
import { toast } from "@/ui/toast";
import { deadlineOf, EXTEND_MIN } from "@domain/safety/rules";
import type { DiveSession } from "@domain/safety/session";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const CHANGES = { extend: extendTimer, cancel: cancelTimer };

/** Extend and Cancel. Neither is queued: until the server confirms one, the old deadline stands. */
export default function SessionChanges({ session }: { session: DiveSession }) {
  const { t } = useTranslation("safety", { keyPrefix: "active" });
  const errorText = useErrorText();
  const when = useWhen();
  const { maybeCancelled } = useTimer();
  // A wet finger bounces. The second touch of a tap on Start or Extend must not put the alert off.
  const settled = useSettled();

  const {
    mutate,
    variables: asked,
    isPending,
    error,
  } = useMutation({
    mutationFn: (change: keyof typeof CHANGES) => CHANGES[change](session.userId, session),
    onSuccess: (_answer, change) => change === "extend" && toast(t("extend.done")),
    onSettled: (_answer, failure) => buzz(failure ? "caution" : "done"),
  });

  async function cancel(): Promise<void> {
    const agreed = await askFirst({
      title: t("cancel.question"),
      text: t("cancel.text"),
      confirm: t("cancel.confirm"),
      decline: t("cancel.decline"),
      tone: "alarm",
    });
    if (agreed) mutate("cancel");
  }

  function troubleOf() {
    const time = when(deadlineOf(session));
    if (maybeCancelled) return { title: t("cancel.failed"), text: t("cancel.inDoubt", { time }) };
    if (!error || !asked) return null;
    const title = t(`${asked}.failed`);
    if (asked === "extend" && leavesDoubt(error)) return { title, text: t("extend.inDoubt", { time }) };
    return { title, text: `${errorText.ofFailure(error)} ${t("deadlineStands", { time })}` };
  }

  const trouble = troubleOf();
  const small = { look: "tinted", size: "small", disabled: !settled, style: styles.button } as const;
  return (
    <>
      {trouble && <Callout announce tone="caution" {...trouble} />}
      <View style={styles.buttons}>
        <Button
          {...small}
          icon="add"
          label={t("extend.action", { minutes: EXTEND_MIN })}
          busy={isPending && asked === "extend"}
          onPress={() => mutate("extend")}
        />
        <Button
          {...small}
          tone="muted"
          label={t("cancel.action")}
          busy={isPending && asked === "cancel"}
          onPress={cancel}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: "row", gap: 8 }, button: { flex: 1 } });
