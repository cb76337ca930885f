import ResetForm from "@/account/components/ResetForm";
import { exchange } from "@/api/transport";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Failure from "@/ui/Failure";
import Text from "@/ui/Text";
import TextField from "@/ui/TextField";
import { accountApi } from "@domain/account/api";
import { resetRequest } from "@domain/account/schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";

export default function ForgotForm() {
  const { t } = useTranslation("account");
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { control, submit, busy, failure } = useSchemaForm({
    schema: resetRequest,
    defaults: { email: "" },
    save: (body) => exchange(accountApi.forgot, { body }).then(() => setSentTo(body.email)),
  });

  if (sentTo) return <ResetForm email={sentTo} onStartOver={() => setSentTo(null)} />;
  return (
    <Body>
      <Text color="muted">{t("forgot.lead")}</Text>
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t("fields.email")}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <Failure error={failure} onRetry={submit} />
      <Button label={t("forgot.submit")} busy={busy} onPress={submit} />
    </Body>
  );
}
