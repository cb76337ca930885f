import { useApi } from "@/hooks/useApi";
import Avatar from "@/ui/Avatar";
import Button from "@/ui/Button";
import { askFirst } from "@/ui/dialogs";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import { toast } from "@/ui/toast";
import { useAction } from "@/ui/useAction";
import { safetyApi } from "@domain/safety/api";
import type { WatchedDiver } from "@domain/safety/contacts";
import { useTranslation } from "react-i18next";

/** The divers who have me as their contact. */
export default function WatchedDivers() {
  const { t } = useTranslation("safety", { keyPrefix: "role" });
  const divers = useApi(safetyApi.watchedDivers, {}).data?.items ?? [];
  const { run } = useAction(safetyApi.stepDown, {
    refreshes: [safetyApi.watchedDivers, safetyApi.status],
    onDone: ({ staysOn }) => (staysOn ? toast(t("staysOn"), "failed") : toast(t("steppedDown"))),
  });

  async function stepDown({ id, username: name }: WatchedDiver): Promise<void> {
    const question = { title: t("question"), text: t("text", { name }), confirm: t("stepDown") };
    if (await askFirst({ ...question, tone: "alarm" })) run({ params: { userId: id } });
  }

  if (divers.length === 0) return null;
  return (
    <Section title={t("title")}>
      {divers.map((diver) => (
        <Row
          key={diver.id}
          leading={<Avatar member={diver} />}
          title={diver.username}
          controls={
            <Button
              look="tinted"
              tone="muted"
              size="small"
              label={t("stepDown")}
              spoken={t("stepDownFor", { name: diver.username })}
              onPress={() => stepDown(diver)}
            />
          }
        />
      ))}
    </Section>
  );
}
