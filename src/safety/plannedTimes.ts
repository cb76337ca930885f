import { DEFAULT_GRACE_MIN, type Plan } from "@domain/safety/rules";
import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { set } from "date-fns/set";

export const QUICK_LENGTHS_MIN = [30, 60, 120, 180];

/** The times as the diver chose them. They become a plan only at the tap on Start. */
export interface ChosenTimes {
  /** Null is "now". */
  start: Date | null;
  /** A length in minutes, or a time of day. */
  end: number | Date;
  graceMin: number;
}

export const USUAL_TIMES: ChosenTimes = { start: null, end: 60, graceMin: DEFAULT_GRACE_MIN };

function nextTimeOfDay(after: Date, clock: Date): Date {
  const sameDay = set(after, {
    hours: clock.getHours(),
    minutes: clock.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
  return sameDay > after ? sameDay : addDays(sameDay, 1);
}

export function planOf({ start, end, graceMin }: ChosenTimes, now: number): Plan {
  const startAt = start ?? new Date(now);
  const endAt = typeof end === "number" ? addMinutes(startAt, end) : nextTimeOfDay(startAt, end);
  return { startAt: startAt.toISOString(), endAt: endAt.toISOString(), graceMin };
}

/** The same length and grace time, from now. */
export function timesLike({ startAt, endAt, graceMin }: Plan): ChosenTimes {
  return { start: null, end: differenceInMinutes(endAt, startAt, { roundingMethod: "ceil" }), graceMin };
}
