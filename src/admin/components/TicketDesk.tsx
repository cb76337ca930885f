import { call } from "@/api/call";
import { useApi } from "@/hooks/useApi";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import { refreshEverything, useStaffWrite } from "@/moderation/hooks/useStaffWrite";
import TicketThread from "@/support/components/TicketThread";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Failure from "@/ui/Failure";
import Footer from "@/ui/Footer";
import Loaded from "@/ui/Loaded";
import TextField from "@/ui/TextField";
import { toast } from "@/ui/toast";
import { useLeaveGuard } from "@/ui/useLeaveGuard";
import { adminApi } from "@domain/admin/api";
import { ticketAnswer } from "@domain/admin/schemas";
import { supportApi } from "@domain/support/api";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

export default function TicketDesk({ id }: { id: string }) {
  const { t } = useTranslation(["admin", "moderation"]);
  const query = useApi(supportApi.ticket, { params: { id } });
  const closing = useStaffWrite();
  const { form, control, submit, busy, failure } = useSchemaForm({
    schema: ticketAnswer,
    defaults: { answer: "" },
    async save(body): Promise<void> {
      await call(adminApi.answerTicket, { params: { id }, body });
      await refreshEverything();
      form.reset();
      toast(t("moderation:did.ticket.answer"));
    },
  });
  useLeaveGuard(useFormState({ control }).isDirty && query.data?.status !== "closed");

  const close = () =>
    closing.write({
      question: {
        title: t("tickets.closeQuestion"),
        text: t("tickets.closeText"),
        confirm: t("tickets.close"),
      },
      send: () => call(adminApi.closeTicket, { params: { id } }),
      done: t("moderation:did.ticket.close"),
    });

  return (
    <Loaded query={query}>
      {(ticket) => (
        <>
          <Body onRefresh={query.refetch}>
            <TicketThread ticket={ticket} />
            {ticket.status !== "closed" && (
              <>
                <TextField
                  control={control}
                  name="answer"
                  label={t("tickets.answer")}
                  hint={t(ticket.answer ? "tickets.replaces" : "tickets.notifies")}
                  multiline
                />
                <Button
                  label={t("tickets.close")}
                  icon="check"
                  look="tinted"
                  busy={closing.busy}
                  onPress={close}
                />
              </>
            )}
          </Body>
          {ticket.status !== "closed" && (
            <Footer>
              <Failure error={failure} />
              <Button label={t("tickets.send")} icon="send" busy={busy} onPress={submit} />
            </Footer>
          )}
        </>
      )}
    </Loaded>
  );
}
