import Button from "@/ui/Button";
import Field from "@/ui/Field";
import { useAction } from "@/ui/useAction";
import { safetyApi } from "@domain/safety/api";
import { useTranslation } from "react-i18next";

export default function TestAlertButton() {
  const { t } = useTranslation("safety", { keyPrefix: "test" });
  const { run, busy } = useAction(safetyApi.sendTest, { refreshes: [safetyApi.contacts], done: t("sent") });
  return (
    <Field hint={t("sendHint")}>
      <Button look="tinted" size="small" icon="bell" label={t("send")} busy={busy} onPress={() => run({})} />
    </Field>
  );
}
