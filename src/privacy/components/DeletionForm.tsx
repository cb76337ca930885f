import { syncDives } from "@/dives/diveLog";
import { useMe } from "@/hooks/useMe";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import DeletionEffects from "@/privacy/components/DeletionEffects";
import { leaveNefes } from "@/privacy/leaving";
import { useTimer } from "@/safety/hooks/useTimer";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import CheckRow from "@/ui/CheckRow";
import { askFirst } from "@/ui/dialogs";
import Failure from "@/ui/Failure";
import TextField from "@/ui/TextField";
import { CANCEL_DAYS, deletionWish, type DeletionWish } from "@domain/privacy/schemas";
import { router } from "expo-router";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

export default function DeletionForm() {
  const { t } = useTranslation("privacy", { keyPrefix: "deletion" });
  const me = useMe();
  const diving = useTimer().open !== null;

  async function confirmAndLeave(wish: DeletionWish): Promise<void> {
    // The log is about to be cleared from this phone, and must be whole if the member comes back.
    const unsynced = await syncDives();
    const warning = unsynced > 0 ? `${t("unsynced", { count: unsynced })}\n\n` : "";
    const agreed = await askFirst({
      title: t("question"),
      text: warning + t("questionText", { days: CANCEL_DAYS }),
      confirm: t("confirm"),
      tone: "alarm",
    });
    if (!agreed) return;
    await leaveNefes(me.id, wish);
    router.replace("/deletion-requested");
  }

  const { control, submit, busy, failure } = useSchemaForm({
    schema: deletionWish,
    defaults: { password: "", erasePosts: false },
    fieldOf: { wrong_password: "password" },
    save: confirmAndLeave,
  });

  return (
    <Body>
      {diving && (
        <Callout tone="caution" icon="timer" title={t("diving.title")} text={t("diving.text")}>
          <Button
            label={t("diving.action")}
            tone="caution"
            size="small"
            onPress={() => router.dismissTo("/safe-dive")}
          />
        </Callout>
      )}
      <DeletionEffects />
      <Callout icon="download" title={t("exportFirst.title")} text={t("exportFirst.text")}>
        <Button label={t("exportFirst.action")} size="small" onPress={() => router.push("/privacy/export")} />
      </Callout>
      <Controller
        control={control}
        name="erasePosts"
        render={({ field }) => (
          <CheckRow label={t("erasePosts")} value={Boolean(field.value)} onChange={field.onChange} />
        )}
      />
      <TextField
        control={control}
        name="password"
        kind="password"
        label={t("password")}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Failure error={failure} />
      <Button label={t("submit")} icon="delete" tone="alarm" disabled={diving} busy={busy} onPress={submit} />
    </Body>
  );
}
