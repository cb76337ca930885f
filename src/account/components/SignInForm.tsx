import { enterAccount } from "@/api/signIn";
import { exchange } from "@/api/transport";
import { useSchemaForm } from "@/hooks/useSchemaForm";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Failure from "@/ui/Failure";
import Mark from "@/ui/Mark";
import Text from "@/ui/Text";
import TextField from "@/ui/TextField";
import { accountApi } from "@domain/account/api";
import { credentials } from "@domain/account/schemas";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export default function SignInForm() {
  const { t } = useTranslation("account");
  const { control, submit, busy, failure } = useSchemaForm({
    schema: credentials,
    defaults: { login: "", password: "" },
    save: (body) => exchange(accountApi.signIn, { body }).then(enterAccount),
  });

  return (
    <Body>
      <View style={styles.greeting}>
        <Mark size={64} color="action" />
        <Text variant="heading" color="muted" centered>
          {t("signIn.greeting")}
        </Text>
      </View>
      <TextField control={control} name="login" kind="username" label={t("fields.login")} />
      <TextField
        control={control}
        name="password"
        kind="password"
        label={t("fields.password")}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Failure error={failure} onRetry={submit} />
      <Button label={t("signIn.title")} busy={busy} onPress={submit} />
      <View>
        <Button label={t("signIn.forgot")} look="plain" size="small" onPress={() => router.push("/forgot")} />
        <Button
          label={t("signIn.toRegister")}
          look="plain"
          size="small"
          onPress={() => router.replace("/register")}
        />
      </View>
    </Body>
  );
}

const styles = StyleSheet.create({ greeting: { alignItems: "center", gap: 8, paddingVertical: 8 } });
