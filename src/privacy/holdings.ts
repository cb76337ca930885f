import type { IconName } from "@/ui/icons";

/** The kinds of data that Nefes holds. The Privacy screen and the privacy notice describe them in the same words. */
export const HOLDINGS = [
  { kind: "account", icon: "person" },
  { kind: "health", icon: "blood" },
  { kind: "safety", icon: "timer" },
  { kind: "dives", icon: "log" },
  { kind: "forum", icon: "forum" },
  { kind: "messages", icon: "chat" },
  { kind: "media", icon: "photo" },
  { kind: "community", icon: "people" },
  { kind: "support", icon: "help" },
  { kind: "devices", icon: "device" },
] as const satisfies { kind: string; icon: IconName }[];

export type Holding = (typeof HOLDINGS)[number];
