export type SafetyEvents = { type: "safety.changed" };
