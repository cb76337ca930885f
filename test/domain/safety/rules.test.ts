import {
  afterAction,
  deadlineOf,
  extendedEnd,
  isOpenState,
  minutesLate,
  startFault,
  stateDueAt,
} from "@domain/safety/rules";
import { dialable, rescueDetails } from "@domain/safety/schemas";
import fc from "fast-check";
import { expect, test } from "vitest";

fc.configureGlobal({ seed: 112, numRuns: 500 });

const MINUTE = 60_000;
const START = Date.parse("2027-07-04T23:30:00+03:00");
const at = (minutes) => new Date(START + minutes * MINUTE).toISOString();
const PLAN = { startAt: at(0), endAt: at(60), graceMin: 10 };
const STATES = ["scheduled", "active", "alerted", "surfaced", "resolved", "cancelled"];

const timers = fc.record({
  state: fc.constantFrom(...STATES),
  startAt: fc.constant(at(0)),
  endAt: fc.integer({ min: 1, max: 720 }).map(at),
  graceMin: fc.integer({ min: 0, max: 60 }),
});
const moments = fc.integer({ min: -60, max: 900 }).map((minutes) => START + minutes * MINUTE);
const actions = fc.oneof(
  fc.record({ type: fc.constantFrom("surface", "cancel", "resolve") }),
  fc.record({ type: fc.constant("extend"), endAt: fc.integer({ min: -60, max: 900 }).map(at) }),
);

/** A number is the overdue job at that moment. A refused action leaves the timer as it is. */
function step(timer, event) {
  if (typeof event === "number") return { ...timer, state: stateDueAt(timer, event) };
  const after = afterAction(timer, event);
  return typeof after === "string" ? timer : after;
}

test.each([
  ["scheduled", "surfaced", "cancelled", "not_alerted", "scheduled"],
  ["active", "surfaced", "cancelled", "not_alerted", "active"],
  ["alerted", "resolved", "session_alerted", "resolved", "session_alerted"],
  ["surfaced", "surfaced", "session_ended", "not_alerted", "session_ended"],
  ["resolved", "resolved", "session_ended", "resolved", "session_ended"],
  ["cancelled", "cancelled", "cancelled", "not_alerted", "session_ended"],
])("from %s: surface gives %s, cancel %s, resolve %s, extend %s", (state, ...expected) => {
  const outcomes = ["surface", "cancel", "resolve", "extend"].map((type) =>
    afterAction({ ...PLAN, state }, { type, endAt: at(75) }),
  );
  expect(outcomes.map((outcome) => outcome.state ?? outcome)).toEqual(expected);
});

test("doing a thing twice is doing it once", () => {
  fc.assert(
    fc.property(timers, fc.oneof(actions, moments), (timer, event) => {
      expect(step(step(timer, event), event)).toEqual(step(timer, event));
    }),
  );
});

test("whatever happens, a session never shortens, passes 12 hours or reopens, and an alert ends only as resolved", () => {
  fc.assert(
    fc.property(timers, fc.array(fc.oneof(actions, moments)), (first, events) => {
      events.reduce((before, event) => {
        const after = step(before, event);
        expect(after.endAt >= before.endAt && after.endAt <= at(720)).toBe(true);
        if (!isOpenState(before.state)) expect(after).toEqual(before);
        if (before.state === "alerted") expect(["alerted", "resolved"]).toContain(after.state);
        return after;
      }, first);
    }),
  );
});

test("a running session is overdue exactly when its deadline has passed, even if it never became active", () => {
  fc.assert(
    fc.property(timers, fc.constantFrom("scheduled", "active"), (plan, state) => {
      const deadline = Date.parse(plan.endAt) + plan.graceMin * MINUTE;
      expect([0, 1].map((ms) => stateDueAt({ ...plan, state }, deadline + ms))).toEqual([
        "active",
        "alerted",
      ]);
      expect([0, 1].map((ms) => startFault(plan, deadline + ms))).toEqual([null, "deadline_passed"]);
    }),
  );
});

test("a session is longer than nothing and 12 hours at most, in whichever zones its times are written", () => {
  const faultOf = (endAt) => startFault({ ...PLAN, endAt }, START);
  expect([at(0), at(720), at(720.01)].map(faultOf)).toEqual(["end_before_start", null, "session_too_long"]);
  expect(deadlineOf({ endAt: "2027-07-05T00:30:00+03:00", graceMin: 10 })).toBe(
    Date.parse("2027-07-04T21:40:00Z"),
  );
});

test("Extend counts 15 minutes from the later of now and the old end", () => {
  expect([30, 65].map((minutes) => extendedEnd(PLAN, START + minutes * MINUTE))).toEqual([at(75), at(80)]);
});

test("an alert is late by the whole minutes since its deadline", () => {
  expect([null, at(70), at(70.9), at(95)].map((alertedAt) => minutesLate({ ...PLAN, alertedAt }))).toEqual([
    0, 0, 0, 25,
  ]);
});

test.each([
  ["0532 000 00 00", "05320000000"],
  ["0 (532) 000-00-00", "05320000000"],
  ["+90 (0) 532 000 00 00", "+905320000000"],
  ["\u202a+90\u00a0532\u2011000.00.00\u202c", "+905320000000"],
])("the phone number %s is dialled as %s", (phone, dialled) => {
  expect(dialable(rescueDetails.parse({ phone }).phone)).toBe(dialled);
});
