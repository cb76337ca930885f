// Hermes keeps the zone in which the app started for `getHours` and the like, and so for date-fns. Only the
// locale methods ask the system, and follow a phone that changes zone during a dive.

type Moment = string | number;

const DAY_MS = 24 * 3600_000;

const dayOf = (moment: Moment) => new Date(moment).toLocaleDateString("en-GB");

/** 14:05 */
export function wallClockOf(moment: Moment): string {
  return new Date(moment).toLocaleTimeString("en-GB", { hour: "2-digit", minute: "2-digit" });
}

/** Undefined for any other day. */
export function nearDayOf(moment: Moment, now: number) {
  const near = { today: now, tomorrow: now + DAY_MS, yesterday: now - DAY_MS };
  const day = dayOf(moment);
  return (["today", "tomorrow", "yesterday"] as const).find((name) => dayOf(near[name]) === day);
}
