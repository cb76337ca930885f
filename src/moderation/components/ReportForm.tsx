import SuspensionBanner from "@/account/components/SuspensionBanner";
import { call } from "@/api/call";
import { useMe } from "@/hooks/useMe";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import ReasonPicker from "@/moderation/components/ReasonPicker";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Failure from "@/ui/Failure";
import Footer from "@/ui/Footer";
import Text from "@/ui/Text";
import TextField from "@/ui/TextField";
import { toast } from "@/ui/toast";
import { useLeaveGuard } from "@/ui/useLeaveGuard";
import { moderationApi } from "@domain/moderation/api";
import { newReport, type ReportTarget } from "@domain/moderation/schemas";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

export default function ReportForm({ targetType, targetId }: ReportTarget) {
  const { t } = useTranslation("moderation");
  const { suspendedUntil } = useMe();
  const { control, submit, busy, failure } = useSchemaForm({
    schema: newReport,
    defaults: { targetType, targetId, note: "" },
    async save(body): Promise<void> {
      await call(moderationApi.report, { body });
      toast(t("report.sent"));
      leave();
    },
  });
  const { value: reason, onChange } = useController({ control, name: "reason" }).field;
  const leave = useLeaveGuard(Boolean(useWatch({ control, name: "note" })));

  return (
    <>
      <Body>
        <SuspensionBanner />
        <Text color="muted">{t(targetType === "message" ? "report.leadMessage" : "report.lead")}</Text>
        <ReasonPicker label={t("report.reason")} value={reason} onChange={onChange} />
        <TextField
          control={control}
          name="note"
          label={t(reason === "other" ? "report.note" : "report.optionalNote")}
          multiline
        />
      </Body>
      <Footer>
        <Failure error={failure} />
        <Button
          label={t("report.send")}
          icon="flag"
          busy={busy}
          disabled={!reason || suspendedUntil !== null}
          onPress={submit}
        />
      </Footer>
    </>
  );
}
