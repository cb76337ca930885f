import { call } from "@/api/call";
import { useApi } from "@/hooks/useApi";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import MemberHead from "@/moderation/components/MemberHead";
import ReasonPicker from "@/moderation/components/ReasonPicker";
import { refreshEverything } from "@/moderation/hooks/useStaffWrite";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import CheckRow from "@/ui/CheckRow";
import Chips from "@/ui/Chips";
import Failure from "@/ui/Failure";
import Field from "@/ui/Field";
import Footer from "@/ui/Footer";
import Loaded from "@/ui/Loaded";
import TextField from "@/ui/TextField";
import { toast } from "@/ui/toast";
import { useLeaveGuard } from "@/ui/useLeaveGuard";
import { moderationApi } from "@domain/moderation/api";
import type { ReportReason } from "@domain/moderation/reasons";
import { suspension } from "@domain/moderation/schemas";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

const OFFERED_DAYS = [1, 3, 7, 30, 90, 365];

export type SuspendParams = { userId: string; reportId?: string; reason?: ReportReason };

export default function SuspendForm({ userId, reportId, reason: reported }: SuspendParams) {
  const { t } = useTranslation("moderation");
  const query = useApi(moderationApi.member, { params: { userId } });
  const { form, control, submit, busy, failure } = useSchemaForm({
    schema: suspension,
    defaults: { reportId, reason: reported, days: 7, note: "", hide: false },
    async save(body): Promise<void> {
      await call(moderationApi.suspend, { params: { userId }, body });
      void refreshEverything();
      toast(t("did.member.suspend"));
      leave();
    },
  });
  const { days, reason, note, hide = false } = useWatch({ control });
  const leave = useLeaveGuard(Boolean(note));

  return (
    <Loaded query={query}>
      {(member) => (
        <>
          <Body>
            <MemberHead member={member} />
            <Field label={t("suspend.length")} hint={t("suspend.effect")}>
              <Chips
                label={t("suspend.length")}
                choices={OFFERED_DAYS.map((count) => ({ value: count, label: t("days", { count }) }))}
                value={days}
                onChange={(value) => form.setValue("days", value)}
              />
            </Field>
            {reportId ? (
              <CheckRow
                label={t("suspend.alsoHide")}
                value={hide}
                onChange={(value) => form.setValue("hide", value)}
              />
            ) : null}
            <ReasonPicker
              label={t("suspend.reason")}
              value={reason}
              onChange={(value) => form.setValue("reason", value)}
            />
            <TextField
              control={control}
              name="note"
              label={t("suspend.note")}
              hint={t("suspend.noteHint")}
              multiline
            />
          </Body>
          <Footer>
            <Failure error={failure} />
            <Button
              label={t("suspend.submit", { length: t("days", { count: days }) })}
              tone="alarm"
              busy={busy}
              disabled={!reason}
              onPress={submit}
            />
          </Footer>
        </>
      )}
    </Loaded>
  );
}
