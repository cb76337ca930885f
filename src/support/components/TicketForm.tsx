import { call } from "@/api/call";
import { refresh } from "@/api/queryClient";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import Failure from "@/ui/Failure";
import Footer from "@/ui/Footer";
import TextField from "@/ui/TextField";
import { toast } from "@/ui/toast";
import { useLeaveGuard } from "@/ui/useLeaveGuard";
import { newTicket, supportApi } from "@domain/support/api";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

export default function TicketForm() {
  const { t } = useTranslation("support");
  const [id] = useState(randomUUID);
  const { control, submit, busy, failure } = useSchemaForm({
    schema: newTicket,
    defaults: { subject: "", body: "" },
    async save(ticket): Promise<void> {
      await call(supportApi.write, { body: { ...ticket, id } });
      void refresh(supportApi.mine);
      toast(t("sent"));
      leave(() => router.dismissTo("/support"));
    },
  });
  const leave = useLeaveGuard(useFormState({ control }).isDirty);

  return (
    <>
      <Body>
        <Callout icon="call" title={t("emergency.title")} text={t("emergency.text")} />
        <TextField control={control} name="subject" label={t("subject")} />
        <TextField control={control} name="body" label={t("message")} hint={t("messageHint")} multiline />
      </Body>
      <Footer>
        <Failure error={failure} />
        <Button label={t("send")} icon="send" busy={busy} onPress={submit} />
      </Footer>
    </>
  );
}
