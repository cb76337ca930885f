export type SupportEvents = { type: "support.changed" };
