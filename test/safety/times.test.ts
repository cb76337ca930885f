import { countdownOf, digitsOf } from "@/safety/countdown";
import { planOf, timesLike, USUAL_TIMES } from "@/safety/plannedTimes";
import { nearDayOf, wallClockOf } from "@/safety/wallClock";
import { deadlineOf, startFault } from "@domain/safety/rules";
import fc from "fast-check";
import { expect, test } from "vitest";

const MINUTE = 60_000;
const local = (clock, day = 5) => new Date(`2027-07-0${day}T${clock}`);

test("an end time after midnight falls on the next day", () => {
  const plan = planOf({ ...USUAL_TIMES, end: local("00:45") }, +local("23:30"));
  expect(plan.endAt).toBe(local("00:45", 6).toISOString());
});

test("times around midnight are written with their day", () => {
  const days = [5, 6, 4, 7].map((day) => nearDayOf(+local("00:05", day), +local("23:30")));
  expect(days).toEqual(["today", "tomorrow", "yesterday", undefined]);
  expect(wallClockOf(+local("00:05"))).toBe("00:05");
});

test("an end time just before the start is refused, not moved to tomorrow", () => {
  const now = +local("14:00");
  expect(startFault(planOf({ ...USUAL_TIMES, end: local("13:30") }, now), now)).toBe("session_too_long");
});

test("a length counts from the chosen start, or else from the tap", () => {
  expect(planOf(USUAL_TIMES, +local("14:07")).endAt).toBe(local("15:07").toISOString());
  expect(planOf({ ...USUAL_TIMES, start: local("16:00") }, +local("14:07")).endAt).toBe(
    local("17:00").toISOString(),
  );
});

test("the same as last time keeps the length and the grace time, from now", () => {
  const last = planOf({ start: local("08:00"), end: local("09:40"), graceMin: 30 }, 0);
  expect(timesLike(last)).toEqual({ start: null, end: 100, graceMin: 30 });
});

test("the countdown runs to the start, the end and the deadline in turn", () => {
  const lengths = fc.record({ end: fc.integer({ min: 1, max: 720 }), graceMin: fc.nat(60) });
  fc.assert(
    fc.property(lengths, fc.integer({ min: -60, max: 800 }), (times, minutesIn) => {
      const start = local("08:00");
      const timer = { ...planOf({ ...times, start }, 0), state: "scheduled" };
      const now = +start + minutesIn * MINUTE;
      const { phase, ms, share } = countdownOf(timer, now);
      const goals = { waiting: +start, diving: Date.parse(timer.endAt), grace: deadlineOf(timer) };

      expect(phase === "overdue").toBe(now > deadlineOf(timer));
      expect(ms).toBe(phase === "overdue" ? now - goals.diving : goals[phase] - now);
      expect(ms >= 0 && share >= 0 && share <= 1).toBe(true);
    }),
    { seed: 112, examples: [[{ end: 30, graceMin: 0 }, 30]] },
  );
});

test.each([
  [0, "00:00"],
  [59_999, "00:59"],
  [3_600_000, "1:00:00"],
  [43_199_000, "11:59:59"],
])("%i ms shows as %s", (ms, digits) => expect(digitsOf(ms)).toBe(digits));
