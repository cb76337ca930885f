import type { IconName } from "@/ui/icons";

/**
 * The kinds of data that Nefes holds. The Privacy screen and the privacy notice describe them in the same words,
 * and the screen counts these sections of the export.
 */
export const HOLDINGS = [
  { kind: "account", icon: "person", sections: [] },
  { kind: "health", icon: "blood", sections: [] },
  {
    kind: "safety",
    icon: "timer",
    sections: ["diveSessions", "locationPings", "emergencyContacts", "watchedSessions", "rescueDetails"],
  },
  { kind: "dives", icon: "log", sections: ["dives", "importedDives", "deletedDives"] },
  { kind: "forum", icon: "forum", sections: ["topics", "posts", "likes", "readTopics"] },
  { kind: "messages", icon: "chat", sections: ["conversations", "messagesSent", "systemMessages"] },
  { kind: "media", icon: "photo", sections: ["media"] },
  {
    kind: "community",
    icon: "people",
    sections: ["friends", "blockedMembers", "pointEvents", "invitations"],
  },
  { kind: "support", icon: "help", sections: ["supportTickets", "reports", "upheldReports", "staffActions"] },
  { kind: "devices", icon: "device", sections: ["signIns", "devices", "notifications"] },
] as const satisfies { kind: string; icon: IconName; sections: string[] }[];

export type Holding = (typeof HOLDINGS)[number];
