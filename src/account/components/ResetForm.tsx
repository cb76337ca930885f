import { enterAccount } from "@/api/signIn";
import { exchange } from "@/api/transport";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import Failure from "@/ui/Failure";
import TextField from "@/ui/TextField";
import { accountApi } from "@domain/account/api";
import { passwordReset, RESET_CODE_MINUTES } from "@domain/account/schemas";
import { useTranslation } from "react-i18next";

export default function ResetForm({ email, onStartOver }: { email: string; onStartOver: () => void }) {
  const { t } = useTranslation("account");
  const { control, submit, busy, failure } = useSchemaForm({
    schema: passwordReset,
    defaults: { email, code: "", password: "" },
    fieldOf: { wrong_reset_code: "code" },
    save: (body) => exchange(accountApi.reset, { body }).then(enterAccount),
  });

  return (
    <Body>
      <Callout icon="mail" text={t("reset.lead", { email, minutes: RESET_CODE_MINUTES })} announce />
      <TextField control={control} name="code" kind="code" label={t("fields.code")} />
      <TextField
        control={control}
        name="password"
        kind="newPassword"
        label={t("fields.newPassword")}
        hint={t("reset.passwordHint")}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Failure error={failure} onRetry={submit} />
      <Button label={t("reset.submit")} busy={busy} onPress={submit} />
      <Button label={t("reset.startOver")} look="plain" size="small" onPress={onStartOver} />
    </Body>
  );
}
