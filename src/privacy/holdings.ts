import type { IconName } from "@/ui/icons";

/**
 * The kinds of data that Nefes holds. The Privacy screen and the privacy notice describe them in the same words,
 * and the screen counts these sections of the export.
 */
export const HOLDINGS = [
  { kind: "account", icon: "person", sections: [] },
  { kind: "health", icon: "blood", sections: [] },
  { kind: "safety", icon: "timer", sections: ["diveSessions", "locationPings"] },
  { kind: "dives", icon: "log", sections: ["dives"] },
  { kind: "forum", icon: "forum", sections: ["topics", "posts", "likes"] },
  { kind: "messages", icon: "chat", sections: ["messagesSent", "systemMessages"] },
  { kind: "media", icon: "photo", sections: ["media"] },
  { kind: "community", icon: "people", sections: ["friends", "pointEvents"] },
  { kind: "support", icon: "help", sections: ["supportTickets", "reports"] },
  { kind: "devices", icon: "device", sections: ["signIns", "notifications"] },
] as const satisfies { kind: string; icon: IconName; sections: string[] }[];

export type Holding = (typeof HOLDINGS)[number];
