export type SessionState = "scheduled" | "active" | "surfaced" | "alerted" | "resolved" | "cancelled";

export const MAX_CONTACTS = 5;
export const GRACE_CHOICES_MIN = [5, 10, 15, 30, 60] as const;
export const DEFAULT_GRACE_MIN = 10;
export const MAX_GRACE_MIN = 60;
const MAX_SESSION_MIN = 12 * 60;
export const EXTEND_MIN = 15;
export const PING_EVERY_MIN = 2;

const MINUTE_MS = 60_000;

/** Times are ISO strings. Every `now` below is the server's clock, in milliseconds. */
export interface Plan {
  startAt: string;
  endAt: string;
  graceMin: number;
}

export interface Timer extends Plan {
  state: SessionState;
}

/** Waiting to start, running or overdue. A member has one such session at most. */
export function isOpenState(state: SessionState): boolean {
  return state === "scheduled" || state === "active" || state === "alerted";
}

/** Contacts are alerted once this moment has passed. */
export function deadlineOf({ endAt, graceMin }: Omit<Plan, "startAt">): number {
  return Date.parse(endAt) + graceMin * MINUTE_MS;
}

/** Whole minutes by which an outage held the alert back, with the `waitedS` of a notice that could not be sent. */
export function minutesLate(session: Plan & { alertedAt: string | null }, waitedS = 0): number {
  if (!session.alertedAt) return 0;
  const sentAt = Date.parse(session.alertedAt) + waitedS * 1000;
  return Math.max(0, Math.floor((sentAt - deadlineOf(session)) / MINUTE_MS));
}

export function lengthFault({ startAt, endAt }: Omit<Plan, "graceMin">) {
  const lengthMs = Date.parse(endAt) - Date.parse(startAt);
  if (lengthMs <= 0) return "end_before_start";
  return lengthMs > MAX_SESSION_MIN * MINUTE_MS ? "session_too_long" : null;
}

/** Why a session with this plan cannot start now, if it cannot. */
export function startFault(plan: Plan, now: number) {
  return lengthFault(plan) ?? (now > deadlineOf(plan) ? "deadline_passed" : null);
}

/** The end that "Extend 15 min" asks for. */
export function extendedEnd({ endAt }: Pick<Plan, "endAt">, now: number): string {
  return new Date(Math.max(now, Date.parse(endAt)) + EXTEND_MIN * MINUTE_MS).toISOString();
}

/** The state that time alone leads to. The overdue job stores it; an alert exists only once it has. */
export function stateDueAt(timer: Timer, now: number): SessionState {
  if (timer.state !== "scheduled" && timer.state !== "active") return timer.state;
  if (now > deadlineOf(timer)) return "alerted";
  return now >= Date.parse(timer.startAt) ? "active" : timer.state;
}

export type TimerAction = { type: "surface" | "cancel" | "resolve" } | { type: "extend"; endAt: string };
type TimerRefusal = "session_alerted" | "session_ended" | "session_too_long" | "not_alerted";

/**
 * The timer after an action, or why the action is refused. A repeat changes nothing. It goes by the stored
 * state and not by the clock: a diver who is heard from before the alert has gone out causes none.
 */
export function afterAction(timer: Timer, action: TimerAction): Timer | TimerRefusal {
  const { state } = timer;
  const running = state === "scheduled" || state === "active";
  const tooLate = state === "alerted" ? "session_alerted" : "session_ended";

  switch (action.type) {
    case "surface":
      if (running) return { ...timer, state: "surfaced" };
      return state === "alerted" ? { ...timer, state: "resolved" } : timer;
    case "cancel":
      return running || state === "cancelled" ? { ...timer, state: "cancelled" } : tooLate;
    case "resolve":
      return state === "alerted" || state === "resolved" ? { ...timer, state: "resolved" } : "not_alerted";
    case "extend": {
      if (!running) return tooLate;
      if (Date.parse(action.endAt) <= Date.parse(timer.endAt)) return timer;
      const extended = { ...timer, endAt: action.endAt };
      return lengthFault(extended) ? "session_too_long" : extended;
    }
  }
}
