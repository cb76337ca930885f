import { failedWith } from "@/api/ApiError";
import { useIsLogFull } from "@/dives/hooks/useDiveLog";
import { requestSync, useLastSync } from "@/dives/hooks/useDiveSync";
import { syncStateOf, type LoggedDive } from "@/dives/sync/loggedDive";
import { StorageFailure } from "@/dives/sync/shelf";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import Failure from "@/ui/Failure";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

/** Above the list: why the last sync failed, and the dives that wait for the member, however far down they are. */
export default function SyncTrouble({ dives }: { dives: LoggedDive[] }) {
  const { t } = useTranslation("dives");
  const { error } = useLastSync();
  const isFull = useIsLogFull();
  const stuck = dives.filter((dive) => ["conflict", "refused"].includes(syncStateOf(dive)));
  const [first] = stuck;

  return (
    <>
      {error instanceof StorageFailure ? (
        <Callout tone="caution" text={t("storage.notSynced")} />
      ) : (
        !failedWith(error, "offline") && <Failure error={error} onRetry={requestSync} />
      )}
      {error && isFull && <Callout text={t("storage.partial")} />}
      {first && (
        <Callout tone="caution" text={t("sync.stuck", { count: stuck.length })}>
          <Button
            label={t("sync.review")}
            size="small"
            tone="caution"
            onPress={() => router.push(`/dives/${first.fields.id}`)}
          />
        </Callout>
      )}
    </>
  );
}
