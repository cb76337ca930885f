import { syncDives } from "@/dives/diveLog";
import { useUnsyncedCount } from "@/dives/hooks/useDiveLog";
import Banner from "@/privacy/components/Banner";
import ExportCard from "@/privacy/components/ExportCard";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

export default function DataExport() {
  const { t } = useTranslation("privacy", { keyPrefix: "export" });
  const unsynced = useUnsyncedCount();
  const sync = useMutation({ mutationFn: () => syncDives() });
  return (
    <Body>
      <Banner icon="download" title={t("headline")} text={t("lead")} />
      {unsynced > 0 && (
        <Callout tone="caution" icon="local" text={t("unsynced", { count: unsynced })}>
          <Button label={t("sync")} tone="caution" size="small" busy={sync.isPending} onPress={sync.mutate} />
        </Callout>
      )}
      <ExportCard kind="zip" />
      <ExportCard kind="json" />
      <Callout tone="muted" icon="lock" text={t("care")} />
    </Body>
  );
}
