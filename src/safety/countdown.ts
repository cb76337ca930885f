import { deadlineOf, stateDueAt, type Timer } from "@domain/safety/rules";

export interface Countdown {
  phase: "waiting" | "diving" | "grace" | "overdue";
  /** Until the phase ends or, once overdue, since the planned end. */
  ms: number;
  /** How much of the phase is left, from 1 to 0. */
  share: number;
}

export function countdownOf(timer: Timer, now: number): Countdown {
  const start = Date.parse(timer.startAt);
  const end = Date.parse(timer.endAt);
  const through = (from: number, to: number) => ({
    ms: to - now,
    share: Math.min(1, (to - now) / (to - from || 1)),
  });

  const state = stateDueAt(timer, now);
  if (state === "alerted") return { phase: "overdue", ms: Math.max(0, now - end), share: 1 };
  if (state === "scheduled") return { phase: "waiting", ms: start - now, share: 1 };
  if (now < end) return { phase: "diving", ...through(start, end) };
  return { phase: "grace", ...through(end, deadlineOf(timer)) };
}

/** 04:05, or 1:04:05 */
export function digitsOf(ms: number): string {
  const seconds = Math.floor(ms / 1000);
  const hours = Math.floor(seconds / 3600);
  const rest = [Math.floor(seconds / 60) % 60, seconds % 60].map((part) => String(part).padStart(2, "0"));
  return (hours > 0 ? [hours, ...rest] : rest).join(":");
}
