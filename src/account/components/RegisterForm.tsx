import { enterAccount } from "@/api/signIn";
import { exchange } from "@/api/transport";
import { useLanguage } from "@/hooks/useLanguage";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import CheckRow from "@/ui/CheckRow";
import Failure from "@/ui/Failure";
import TextField from "@/ui/TextField";
import { accountApi } from "@domain/account/api";
import { registration } from "@domain/account/schemas";
import { router } from "expo-router";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export default function RegisterForm() {
  const { t } = useTranslation("account");
  const language = useLanguage();
  const { control, submit, busy, failure } = useSchemaForm({
    schema: registration,
    defaults: { username: "", email: "", password: "", inviteCode: "", consent: false },
    fieldOf: {
      username_taken: "username",
      email_taken: "email",
      invite_unknown: "inviteCode",
      invite_expired: "inviteCode",
      invite_used: "inviteCode",
    },
    save: (values) => exchange(accountApi.register, { body: { ...values, language } }).then(enterAccount),
  });

  return (
    <Body>
      <TextField
        control={control}
        name="username"
        kind="username"
        label={t("fields.username")}
        hint={t("register.usernameHint")}
      />
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t("fields.email")}
        hint={t("register.emailHint")}
      />
      <TextField
        control={control}
        name="password"
        kind="newPassword"
        label={t("fields.password")}
        hint={t("passwordHint")}
      />
      <TextField control={control} name="inviteCode" kind="exact" label={t("fields.inviteCode")} />
      <View style={styles.texts}>
        <Button
          label={t("register.notice")}
          look="tinted"
          size="small"
          style={styles.text}
          onPress={() => router.push("/legal/privacy")}
        />
        <Button
          label={t("register.rules")}
          look="tinted"
          size="small"
          style={styles.text}
          onPress={() => router.push("/legal/rules")}
        />
      </View>
      <Controller
        control={control}
        name="consent"
        render={({ field, fieldState }) => (
          <CheckRow
            label={t("register.consent")}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Failure error={failure} onRetry={submit} />
      <Button label={t("register.submit")} busy={busy} onPress={submit} />
      <Button
        label={t("register.toSignIn")}
        look="plain"
        size="small"
        onPress={() => router.replace("/sign-in")}
      />
    </Body>
  );
}

const styles = StyleSheet.create({
  texts: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  text: { flexGrow: 1 },
});
