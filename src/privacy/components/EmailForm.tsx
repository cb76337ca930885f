import { call } from "@/api/call";
import { refresh } from "@/api/queryClient";
import { useMe } from "@/hooks/useMe";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import Point from "@/privacy/components/Point";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Failure from "@/ui/Failure";
import TextField from "@/ui/TextField";
import { toast } from "@/ui/toast";
import { useLeave } from "@/ui/useLeave";
import { accountApi } from "@domain/account/api";
import { privacyApi } from "@domain/privacy/api";
import { emailChange } from "@domain/privacy/schemas";
import { useTranslation } from "react-i18next";

export default function EmailForm() {
  const { t } = useTranslation(["privacy", "account"]);
  const me = useMe();
  const leave = useLeave();
  const { control, submit, busy, failure } = useSchemaForm({
    schema: emailChange,
    defaults: { email: "", password: "" },
    fieldOf: { wrong_password: "password", email_taken: "email", email_unchanged: "email" },
    async save(body) {
      await call(privacyApi.changeEmail, { body });
      void refresh(accountApi.me);
      toast(t("email.done"));
      leave();
    },
  });

  return (
    <Body>
      <Point icon="mail" title={me.email} text={t("email.lead")} />
      <TextField control={control} name="email" kind="email" label={t("email.new")} />
      <TextField
        control={control}
        name="password"
        kind="password"
        label={t("account:fields.password")}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Failure error={failure} onRetry={submit} />
      <Button label={t("email.submit")} busy={busy} onPress={submit} />
    </Body>
  );
}
