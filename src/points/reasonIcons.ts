import type { IconName } from "@/ui/icons";
import type { PointReason } from "@domain/points/api";

export const REASON_ICONS: Record<PointReason, IconName> = {
  topic: "forum",
  reply: "reply",
  likeReceived: "like",
  dive: "waves",
  invite: "invite",
};
