import { failedWith, wasRefused } from "@/api/ApiError";
import { useErrorText } from "@/hooks/useErrorText";
import EmptyState from "@/ui/EmptyState";
import { goBack } from "@/ui/goBack";
import Skeleton from "@/ui/Skeleton";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

type Props<Data> = {
  query: {
    data: Data | undefined;
    error: unknown;
    isPaused: boolean;
    isFetching: boolean;
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
};

/** Members type no ids, so one that the server cannot read came from a link that was cut short. */
function cameFromBrokenLink(error: unknown): boolean {
  return (
    failedWith(error, "invalid") && Object.keys(error.fields).some((name) => /^(id|\w+Id|proof)$/.test(name))
  );
}

/** Shows a query's data, or else its loading, offline or error state. */
export default function Loaded<Data>({ query, children }: Props<Data>) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { data, error, isPaused, isFetching, refetch } = query;

  // What was loaded earlier must not outlast the right to see it.
  if (failedWith(error, "not_found", "forbidden") || (data === undefined && wasRefused(error))) {
    return (
      <EmptyState
        icon="search"
        text={cameFromBrokenLink(error) ? t("brokenLink") : errorText.ofFailure(error)}
        action={{ label: t("goBack"), onPress: goBack }}
      />
    );
  }
  if (data !== undefined) return children(data);
  if (isPaused) return <EmptyState icon="offline" tone="muted" text={t("loadsWhenOnline")} />;
  if (isFetching || !error) return <Skeleton />;
  return (
    <EmptyState
      icon="warning"
      tone="caution"
      text={errorText.ofFailure(error)}
      action={{ label: t("retry"), onPress: refetch }}
    />
  );
}
