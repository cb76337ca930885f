import { useDives } from "@/dives/hooks/useDiveLog";
import { requestSync, useLastSync } from "@/dives/hooks/useDiveSync";
import type { LoggedDive } from "@/dives/sync/loggedDive";
import EmptyState from "@/ui/EmptyState";
import Skeleton from "@/ui/Skeleton";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

type Props = {
  children: (dives: LoggedDive[]) => ReactNode;
  /** Shown over the skeleton, which a weak signal can hold for a while. */
  meanwhile?: ReactNode;
};

/** Shows the member's dives, or else that they are being read or could not be. */
export default function WithDives({ children, meanwhile }: Props) {
  const { t } = useTranslation(["dives", "ui"]);
  const dives = useDives();
  const { isFetched, error } = useLastSync();

  // A new phone's empty store says nothing until the server has had its turn.
  if (dives && (dives.length > 0 || isFetched)) return children(dives);
  if (!error)
    return (
      <>
        <Skeleton />
        {meanwhile}
      </>
    );
  return (
    <EmptyState
      icon="warning"
      tone="caution"
      text={t("storage.notRead")}
      action={{ label: t("ui:retry"), onPress: requestSync }}
    />
  );
}
