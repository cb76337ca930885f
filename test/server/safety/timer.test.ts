import { extendedEnd, stateDueAt } from "@domain/safety/rules";
import { Problem } from "@server/http/problem";
import {
  divePlan,
  diverWithContacts,
  goOverdue,
  inMinutes,
  passTime,
  pushesOfKind,
  runningDive,
  startDive,
  untilDelivered,
} from "@test/support/safety";
import { serverForFile } from "@test/support/serverForFile";
import fc from "fast-check";
import { expect, onTestFinished, test, vi } from "vitest";

const server = await serverForFile();
const stateOf = async (diver, id) => (await diver.get(`/dive-sessions/${id}`)).state;
const alertRows = (id) =>
  server.query("select from deliveries where subject_id = $1 and kind = 'safety.alert'", [id]);

test("a session needs a contact", async () => {
  const loner = await server.register();
  expect((await loner.try.post("/dive-sessions", divePlan())).code).toBe("no_contacts");
  expect((await loner.get("/safety")).session).toBeNull();
});

test("an impossible plan is refused with its cause", async () => {
  const { diver } = await diverWithContacts(server);
  const faultOf = async (fields) => {
    const { error } = (await diver.try.post("/dive-sessions", divePlan(fields))).body;
    return error.fields ?? error.code;
  };
  expect(await faultOf({ endAt: inMinutes(-2) })).toEqual({ endAt: "end_before_start" });
  expect(await faultOf({ endAt: inMinutes(720) })).toEqual({ endAt: "session_too_long" });
  expect(await faultOf({ startAt: inMinutes(-60), endAt: inMinutes(-11) })).toBe("deadline_passed");
  expect(await faultOf({ graceMin: 61 })).toEqual({ graceMin: "too_high:60" });
  expect(await faultOf({ lat: 36.2 })).toEqual({ lng: "required" });
  expect(await faultOf({ note: "x".repeat(501) })).toEqual({ note: "too_long:500" });
  expect(await faultOf({ endAt: "soon" })).toEqual({ endAt: "invalid" });
});

test("a Start sent three times at once, and again after the alert, is one session", async () => {
  const { diver, contact } = await diverWithContacts(server);
  const plan = divePlan({ note: "Blue car", graceMin: null, lat: null });
  const answers = await Promise.all([1, 2, 3].map(() => diver.post("/dive-sessions", plan)));
  expect(answers).toMatchObject(
    Array(3).fill({ id: plan.id, state: "active", graceMin: 10, note: "Blue car" }),
  );
  await untilDelivered(server, plan.id);
  expect(pushesOfKind(server, contact, "started")).toMatchObject([{ data: { tone: "quiet" } }]);

  await goOverdue(server, plan.id);
  const stale = { ...plan, startAt: inMinutes(-90), endAt: inMinutes(-30) };
  expect((await diver.post("/dive-sessions", stale)).state).toBe("alerted");
});

test("of two different Starts at once one is refused, as is another member's id", async () => {
  const [{ diver }, other] = await Promise.all([diverWithContacts(server), runningDive(server)]);
  expect((await diver.try.post("/dive-sessions", divePlan({ id: other.id }))).code).toBe("conflict");
  const answers = await Promise.all([1, 2].map(() => diver.try.post("/dive-sessions", divePlan())));
  expect(answers.map(({ code }) => code).sort()).toEqual(["session_open", undefined]);
});

test("a scheduled session starts by itself, and only then are contacts told, unless the diver chose not to", async () => {
  const { diver, contact, id, session, path } = await runningDive(server, 1, { startAt: inMinutes(20) });
  expect(session.state).toBe("scheduled");
  expect(await server.query("select from deliveries where subject_id = $1", [id])).toEqual([]);
  await passTime(server, id, 20);
  await expect.poll(() => pushesOfKind(server, contact, "started")).toHaveLength(1);
  expect(await stateOf(diver, id)).toBe("active");

  await diver.post(`${path}/cancel`);
  await untilDelivered(server, (await startDive(diver, { announceStart: false })).id);
  expect(pushesOfKind(server, contact, "started")).toHaveLength(1);
});

test.each([
  ["surface", "surfaced"],
  ["cancel", "cancelled"],
])("%s in time ends the session for good, however often it is sent", async (action, state) => {
  const { diver, id, path } = await runningDive(server);
  const first = await diver.post(`${path}/${action}`);
  expect(await diver.post(`${path}/${action}`)).toMatchObject({
    state,
    endedAt: first.endedAt,
    alertedAt: null,
  });

  // A queued "I surfaced" is bound to its session, and leaves the next one running.
  const next = await startDive(diver);
  await passTime(server, id, 120);
  expect((await diver.post(`${path}/surface`)).state).toBe(state);
  await goOverdue(server, next.id);
  expect(await alertRows(id)).toEqual([]);
});

test("Extend moves the deadline and the diver's reminder, and never shortens", async () => {
  const { diver, id, path, session } = await runningDive(server, 1, {
    startAt: inMinutes(-60),
    endAt: inMinutes(-2),
  });
  await expect.poll(() => pushesOfKind(server, diver, "timeUp")).toHaveLength(1);

  const endAt = extendedEnd(session, Date.parse(session.now));
  for (const sent of [endAt, endAt, inMinutes(1)]) {
    expect(await diver.post(`${path}/extend`, { endAt: sent })).toMatchObject({ state: "active", endAt });
  }
  expect((await diver.try.post(`${path}/extend`, { endAt: inMinutes(661) })).code).toBe("session_too_long");
  expect(await diver.get(path)).toMatchObject({ state: "active", endAt });

  await passTime(server, id, 16);
  await expect.poll(() => pushesOfKind(server, diver, "timeUp")).toHaveLength(2);
  expect(await stateOf(diver, id)).toBe("active");
});

test("Extend before the start moves only the end, and the dive still starts on time", async () => {
  const { diver, id, path, session } = await runningDive(server, 1, { startAt: inMinutes(20) });
  const endAt = extendedEnd(session, Date.parse(session.now));
  expect(await diver.post(`${path}/extend`, { endAt })).toMatchObject({
    state: "scheduled",
    startAt: session.startAt,
    endAt,
  });
  await passTime(server, id, 20);
  await expect.poll(() => stateOf(diver, id)).toBe("active");
  await passTime(server, id, 56);
  await expect.poll(() => pushesOfKind(server, diver, "timeUp")).toHaveLength(1);
  expect(await stateOf(diver, id)).toBe("active");
  await passTime(server, id, 10);
  await expect.poll(() => stateOf(diver, id)).toBe("alerted");
});

test("after the alert, Extend and Cancel are refused; before it, Resolve is", async () => {
  const { diver, contact, id, path } = await runningDive(server);
  expect((await contact.try.post(`${path}/resolve`)).code).toBe("not_alerted");
  for (const action of ["surface", "cancel", "extend"]) {
    expect((await contact.try.post(`${path}/${action}`, { endAt: inMinutes(90) })).code).toBe("forbidden");
  }
  await goOverdue(server, id);
  expect((await diver.try.post(`${path}/extend`, { endAt: inMinutes(15) })).code).toBe("session_alerted");
  expect((await diver.try.post(`${path}/cancel`)).code).toBe("session_alerted");
  expect(await stateOf(diver, id)).toBe("alerted");
});

test("the job wakes by itself at a deadline, and not before it", async () => {
  const { diver } = await diverWithContacts(server);
  const { id } = await startDive(diver, { graceMin: 0 });
  await server.query("update dive_sessions set end_at = now() + interval '700 ms' where id = $1", [id]);
  await expect.poll(() => stateOf(diver, id)).toBe("alerted");
  const { alertedAt, endAt } = await diver.get(`/dive-sessions/${id}`);
  expect(alertedAt >= endAt).toBe(true);
});

test("the job stores the state that the rules give", async () => {
  const { diver } = await diverWithContacts(server);
  const tens = (min, max) => fc.integer({ min, max }).map((count) => count * 10);
  const cases = fc.sample(fc.tuple(tens(0, 3), tens(1, 4), tens(0, 3), tens(0, 9)), { seed: 7, numRuns: 16 });
  const reached = new Set();
  for (const [wait, length, graceMin, passed] of cases) {
    const started = await startDive(diver, {
      startAt: inMinutes(wait),
      endAt: inMinutes(wait + length),
      graceMin,
    });
    await passTime(server, started.id, passed + 5);
    const due = () =>
      server.query("select from dive_sessions where id = $1 and due_at <= now()", [started.id]);
    await expect.poll(due).toEqual([]);
    const state = await stateOf(diver, started.id);
    expect(state).toBe(stateDueAt(started, Date.now() + (passed + 5) * 60_000));
    reached.add(state);
    await diver.post(`/dive-sessions/${started.id}/surface`);
  }
  expect(reached).toEqual(new Set(["scheduled", "active", "alerted"]));
});

test("pings need sharing and a started session, go on in an alert, and go 7 days after the end", async () => {
  const { diver, id, path } = await runningDive(server, 1, { startAt: inMinutes(10), shareLocation: true });
  const ping = (to, fields) => diver.try.post(`${to}/pings`, { lat: 36.2, lng: 29.6, ...fields });
  const stored = () =>
    server.query("select at <= now() as past from location_pings where session_id = $1", [id]);
  expect((await ping(path)).code).toBe("session_not_started");

  await goOverdue(server, id);
  const at = inMinutes(-2);
  for (const fields of [{ at }, { at }, { at: inMinutes(600) }])
    expect((await ping(path, fields)).status).toBe(204);
  await diver.post(`${path}/surface`);
  expect((await ping(path)).code).toBe("session_ended");
  expect((await ping(`/dive-sessions/${(await startDive(diver)).id}`)).code).toBe("not_sharing");

  await passTime(server, id, 7 * 24 * 60 - 5);
  await server.runRetention();
  expect(await stored()).toEqual([{ past: true }, { past: true }]);
  await passTime(server, id, 5);
  await server.runRetention();
  expect(await stored()).toEqual([]);
});

test("past sessions come newest first, in pages, without the open one", async () => {
  const { diver } = await diverWithContacts(server);
  const ended = [];
  while (ended.length < 22) {
    ended.unshift((await startDive(diver)).id);
    await diver.post(`/dive-sessions/${ended[0]}/surface`);
  }
  const open = await startDive(diver);
  const first = await diver.get("/dive-sessions");
  const second = await diver.get(`/dive-sessions?cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(ended);
  expect(second.nextCursor).toBeNull();
  expect((await diver.get("/safety")).session.id).toBe(open.id);
});

test("a diver must end their session before signing out", async () => {
  const { diver, path } = await runningDive(server);
  expect((await diver.try.post("/auth/logout", {})).code).toBe("session_open");
  await diver.post(`${path}/surface`);
  expect((await diver.try.post("/auth/logout", {})).status).toBe(204);
});

test("with every rate limit used up, an alert can still be answered and a session ended", async () => {
  const [found, surfacing] = await Promise.all([runningDive(server), runningDive(server)]);
  await goOverdue(server, found.id);
  const limits = vi.spyOn(server.services, "spendAllowance").mockRejectedValue(new Problem("rate_limited"));
  onTestFinished(() => limits.mockRestore());
  expect((await surfacing.diver.try.post("/test-alerts")).status).toBe(429);

  await surfacing.diver.post(`${surfacing.path}/extend`, { endAt: inMinutes(75) });
  expect((await surfacing.diver.post(`${surfacing.path}/surface`)).state).toBe("surfaced");
  await found.contact.post(`/alerts/${found.id}/responses`, { response: "called112" });
  expect((await found.contact.post(`${found.path}/resolve`)).state).toBe("resolved");
});
