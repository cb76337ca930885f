import { buzz } from "@/device/haptics";
import Button from "@/ui/Button";
import { askFirst } from "@/ui/dialogs";
import Section from "@/ui/Section";
import { useAction } from "@/ui/useAction";
import { safetyApi } from "@domain/safety/api";
import type { DiveAlert } from "@domain/safety/session";
import { useTranslation } from "react-i18next";

export default function ResolveButton({ alert }: { alert: DiveAlert }) {
  const { t } = useTranslation("safety", { keyPrefix: "resolve" });
  const { run, busy } = useAction(safetyApi.resolve, {
    refreshes: [safetyApi.alert, safetyApi.status],
    onDone: () => buzz("done"),
  });

  async function resolve(): Promise<void> {
    const found = await askFirst({
      title: t("question", { name: alert.diver.username }),
      text: t("text"),
      confirm: t("confirm"),
      decline: t("decline"),
      tone: "safe",
    });
    if (found) run({ params: { id: alert.id } });
  }

  return (
    <Section title={t("title")} gap={10}>
      <Button tone="safe" icon="checkCircle" label={t("action")} busy={busy} onPress={resolve} />
    </Section>
  );
}
