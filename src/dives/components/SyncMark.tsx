import { syncStateOf, type LoggedDive } from "@/dives/sync/loggedDive";
import Badge from "@/ui/Badge";
import { useTranslation } from "react-i18next";

const LOOKS = {
  synced: { icon: "synced", tone: "safe" },
  local: { icon: "local", tone: "caution" },
  uploading: { icon: "photo", tone: "action" },
  conflict: { icon: "warning", tone: "caution", filled: true },
  refused: { icon: "error", tone: "caution", filled: true },
} as const;

export default function SyncMark({ dive }: { dive: LoggedDive }) {
  const { t } = useTranslation("dives");
  const state = syncStateOf(dive);
  return <Badge label={t(`sync.${state}`)} {...LOOKS[state]} />;
}
