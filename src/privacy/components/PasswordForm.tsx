import { call } from "@/api/call";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import Point from "@/privacy/components/Point";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Failure from "@/ui/Failure";
import TextField from "@/ui/TextField";
import { toast } from "@/ui/toast";
import { useLeave } from "@/ui/useLeave";
import { privacyApi } from "@domain/privacy/api";
import { passwordChange } from "@domain/privacy/schemas";
import { useTranslation } from "react-i18next";

export default function PasswordForm() {
  const { t } = useTranslation(["privacy", "account"]);
  const leave = useLeave();
  const { control, submit, busy, failure } = useSchemaForm({
    schema: passwordChange,
    defaults: { password: "", newPassword: "" },
    fieldOf: { wrong_password: "password" },
    async save(body) {
      await call(privacyApi.changePassword, { body });
      toast(t("password.done"));
      leave();
    },
  });

  return (
    <Body>
      <Point icon="key" title={t("password.headline")} text={t("password.lead")} />
      <TextField control={control} name="password" kind="password" label={t("password.current")} />
      <TextField
        control={control}
        name="newPassword"
        kind="newPassword"
        label={t("account:fields.newPassword")}
        hint={t("account:passwordHint")}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Failure error={failure} onRetry={submit} />
      <Button label={t("password.submit")} busy={busy} onPress={submit} />
    </Body>
  );
}
