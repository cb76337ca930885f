import WithDives from "@/dives/components/WithDives";
import { useDive } from "@/dives/hooks/useDiveLog";
import { useLastSync } from "@/dives/hooks/useDiveSync";
import type { LoggedDive } from "@/dives/sync/loggedDive";
import EmptyState from "@/ui/EmptyState";
import { goBack } from "@/ui/goBack";
import Skeleton from "@/ui/Skeleton";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

type Props = {
  id: string;
  /** Keeps giving the dive as it was first found, so that a sync cannot take an editor away. */
  frozen?: boolean;
  children: (dive: LoggedDive) => ReactNode;
};

export default function WithDive({ id, frozen, children }: Props) {
  const { t } = useTranslation(["dives", "ui"]);
  const current = useDive(id);
  const { isFetching } = useLastSync();
  const [first, setFirst] = useState(current);
  if (current && !first) setFirst(current);

  const dive = frozen ? first : current;
  if (dive) return children(dive);
  // It may be on its way, as just after an import.
  if (isFetching) return <Skeleton />;
  return (
    <WithDives>
      {() => (
        <EmptyState
          icon="search"
          text={t("detail.gone")}
          action={{ label: t("ui:goBack"), onPress: goBack }}
        />
      )}
    </WithDives>
  );
}
