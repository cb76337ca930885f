export type DivesEvents = { type: "dives.changed" };
