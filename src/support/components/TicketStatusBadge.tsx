import Badge from "@/ui/Badge";
import type { TicketStatus } from "@domain/support/api";
import { useTranslation } from "react-i18next";

export const STATUS_LOOKS = {
  open: { tone: "caution", icon: "clock" },
  answered: { tone: "safe", icon: "reply" },
  closed: { tone: "muted", icon: "check" },
} as const;

export default function TicketStatusBadge({ status }: { status: TicketStatus }) {
  const { t } = useTranslation("support");
  return <Badge label={t(`status.${status}`)} tone={STATUS_LOOKS[status].tone} />;
}
