import { useOnline } from "@/api/connection";
import { deferred } from "@/hooks/deferred";
import EmptyState from "@/ui/EmptyState";
import Page from "@/ui/Page";
import Skeleton from "@/ui/Skeleton";
import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";

export type LaterParts = typeof import("@/shell/laterParts");

// One script for them all, since Expo would put whatever two scripts share before the first screen.
const useLaterParts = deferred(() => import("@/shell/laterParts"));

function WaitingPage() {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <Page title={t("loading")}>
      {online ? <Skeleton /> : <EmptyState icon="offline" tone="muted" text={t("loadsWhenOnline")} />}
    </Page>
  );
}

/** A route whose components are not in the web build's first script. It gets them as props once they have come. */
export function loadedLater(Route: ComponentType<LaterParts>) {
  return function LaterRoute() {
    const parts = useLaterParts();
    return parts ? <Route {...parts} /> : <WaitingPage />;
  };
}
