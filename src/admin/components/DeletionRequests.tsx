import { usePagedApi } from "@/hooks/useApi";
import { useFormats } from "@/hooks/useFormats";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import { askFirst } from "@/ui/dialogs";
import EmptyState from "@/ui/EmptyState";
import PagedList from "@/ui/PagedList";
import Row from "@/ui/Row";
import { toast } from "@/ui/toast";
import { useAction } from "@/ui/useAction";
import { adminApi } from "@domain/admin/api";
import { privacyApi, type DeletionRequest } from "@domain/privacy/api";
import { useTranslation } from "react-i18next";

function RequestRow({ request }: { request: DeletionRequest }) {
  const { t } = useTranslation(["admin", "moderation"]);
  const formats = useFormats();
  const { id, username, doneAt, eraseAt, waitingForDive } = request;
  const erasing = useAction(privacyApi.processDeletion, {
    refreshes: [privacyApi.deletionRequests, adminApi.overview],
    onDone: ({ status }) =>
      toast(t(status === "done" ? "moderation:did.deletion.process" : "deletions.waiting")),
  });

  if (!username) {
    return (
      <Row
        icon="check"
        tone="muted"
        title={t("deletions.erased")}
        detail={doneAt && formats.dayAndClock(doneAt)}
      />
    );
  }

  const erase = async () => {
    const agreed = await askFirst({
      title: t("deletions.question", { name: username }),
      text: t("deletions.text"),
      confirm: t("deletions.confirm"),
      tone: "alarm",
    });
    if (agreed) erasing.run({ params: { id } });
  };
  return (
    <Row
      icon={waitingForDive ? "timer" : "removePerson"}
      tone="caution"
      title={username}
      detail={waitingForDive ? t("deletions.waiting") : t("deletions.due", { day: formats.day(eraseAt) })}
      controls={
        !waitingForDive && (
          <Button
            label={t("deletions.now")}
            size="small"
            look="tinted"
            tone="alarm"
            busy={erasing.busy}
            onPress={erase}
          />
        )
      }
    />
  );
}

export default function DeletionRequests() {
  const { t } = useTranslation("admin");
  const requests = usePagedApi(privacyApi.deletionRequests, { query: {} });
  return (
    <PagedList
      query={requests}
      header={<Callout text={t("deletions.lead")} />}
      empty={<EmptyState icon="people" text={t("deletions.empty")} />}
      renderItem={(request) => <RequestRow request={request} />}
    />
  );
}
