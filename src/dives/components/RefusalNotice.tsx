import { useDiveActions } from "@/dives/hooks/useDiveActions";
import type { Refusal } from "@/dives/sync/loggedDive";
import { useErrorText } from "@/hooks/useErrorText";
import { ApiError } from "@/api/ApiError";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function RefusalNotice({ diveId, refusal }: { diveId: string; refusal: Refusal }) {
  const { t } = useTranslation(["dives", "ui"]);
  const errorText = useErrorText();
  const { retry } = useDiveActions(diveId);
  const reasons = Object.entries(refusal.fields).map(
    ([path, error]) => `${t(`fields.${path.split(".")[0]}`, t("detail.title"))}: ${errorText.ofField(error)}`,
  );

  return (
    <Callout
      tone="caution"
      title={t("sync.refusedTitle")}
      text={reasons.join("\n") || errorText.ofFailure(new ApiError(refusal.code))}
    >
      <Button
        label={t("sync.correct")}
        size="small"
        tone="caution"
        onPress={() => router.push(`/dives/${diveId}/edit`)}
      />
      <Button label={t("ui:retry")} size="small" tone="caution" look="plain" onPress={retry} />
    </Callout>
  );
}
