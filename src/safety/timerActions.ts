import { failedWith } from "@/api/ApiError";
import { callAs } from "@/api/call";
import { refresh } from "@/api/queryClient";
import { serverNow, settingClock } from "@/safety/serverClock";
import {
  keep,
  loadTimerStore,
  standingOf,
  type Due,
  type SurfaceReport,
  type TimerStore,
} from "@/safety/timerStore";
import { safetyApi, type SafetyStatus } from "@domain/safety/api";
import { extendedEnd, isOpenState } from "@domain/safety/rules";
import type { SessionStart } from "@domain/safety/schemas";
import type { DiveSession } from "@domain/safety/session";

/** Answers can overtake each other. A status counts only if nothing newer was heard since it was asked for. */
const turns = { issued: 0, heard: 0 };

/** The reports that are on their way now. */
const sending = new WeakMap<SurfaceReport, Promise<void>>();

async function adopt(store: TimerStore, session: DiveSession | null): Promise<void> {
  // The note may hold health data, so it is never written to the device.
  await keep(
    store,
    "session",
    session,
    session && isOpenState(session.state) ? { ...session, note: "" } : null,
  );
}

/** An ended session never opens again, and the end of an earlier one says nothing of the one that runs. */
function isOutdated(answer: DiveSession, store: TimerStore): boolean {
  const { open, ended } = standingOf(store);
  return isOpenState(answer.state) ? ended?.id === answer.id : open !== null && open.id !== answer.id;
}

async function change(store: TimerStore, send: () => Promise<DiveSession>): Promise<void> {
  try {
    const answer = await settingClock(send).finally(() => (turns.heard = ++turns.issued));
    if (!isOutdated(answer, store)) await adopt(store, answer);
  } finally {
    void refresh(safetyApi.status, safetyApi.pastSessions);
  }
}

/** Null if the server does not know it. */
function fetchSession({ memberId }: TimerStore, { id }: Due): Promise<DiveSession | null> {
  return callAs(memberId, safetyApi.session, { params: { id } }).catch((error: unknown) => {
    if (failedWith(error, "not_found")) return null;
    throw error;
  });
}

/** Asks the server how things stand, and brings this device's timer into line with that. */
export async function fetchStatus(memberId: string): Promise<SafetyStatus> {
  const store = await loadTimerStore(memberId);
  const turn = ++turns.issued;
  const { start, cancel } = store.awaitingAnswer ? { start: null, cancel: null } : store;
  const status = await settingClock(() => callAs(memberId, safetyApi.status, {}));
  const expected = standingOf(store).open ?? start;
  const session = status.session ?? (expected ? await fetchSession(store, expected) : store.session);

  if (turn > turns.heard) {
    turns.heard = turn;
    // It settles only the doubts that there were when it was asked for.
    await Promise.all([
      adopt(store, session),
      start && start === store.start && keep(store, "start", null),
      cancel && cancel === store.cancel && keep(store, "cancel", null),
    ]);
  }
  return status;
}

/** The server may have acted, though no answer says so. */
export const leavesDoubt = (error: unknown) =>
  failedWith(error, "offline", "timeout", "internal", "unavailable");

/** Sent once and never queued. It is noted first, since the app may be closed before the answer comes. */
async function sendOnce(
  memberId: string,
  part: "start" | "cancel",
  { id, endAt, graceMin }: Due,
  send: () => Promise<DiveSession>,
): Promise<void> {
  const store = await loadTimerStore(memberId);
  store.awaitingAnswer = true;
  void keep(store, part, { id, endAt, graceMin });
  try {
    await change(store, send);
    await keep(store, part, null);
  } catch (error) {
    if (!leavesDoubt(error)) await keep(store, part, null);
    throw error;
  } finally {
    store.awaitingAnswer = false;
  }
}

export function startTimer(memberId: string, body: SessionStart): Promise<void> {
  return sendOnce(memberId, "start", body, () => callAs(memberId, safetyApi.start, { body }));
}

export function cancelTimer(memberId: string, session: Due): Promise<void> {
  const input = { params: { id: session.id } };
  return sendOnce(memberId, "cancel", session, () => callAs(memberId, safetyApi.cancel, input));
}

export async function extendTimer(memberId: string, session: Due): Promise<void> {
  const input = { params: { id: session.id }, body: { endAt: extendedEnd(session, serverNow()) } };
  await change(await loadTimerStore(memberId), () => callAs(memberId, safetyApi.extend, input));
}

/** Stores "I surfaced" with the time of the tap, and makes the first try to send it. */
export async function reportSurfaced(memberId: string, { id, endAt, graceMin }: Due): Promise<void> {
  const store = await loadTimerStore(memberId);
  if (store.surface?.id === id) return;
  const report = { id, endAt, graceMin, surfacedAt: new Date(serverNow()).toISOString() };
  await Promise.all([
    keep(store, "surface", report).then((saved) => (store.surfaceUnsaved = !saved)),
    sendSurfaceReport(memberId),
  ]);
}

/** The report stays until the server has it, or says that there is no such session. */
async function trySurface(store: TimerStore, report: SurfaceReport): Promise<void> {
  const input = { params: { id: report.id }, body: { surfacedAt: report.surfacedAt } };
  const settled = await change(store, () => callAs(store.memberId, safetyApi.surface, input)).then(
    () => true,
    (error: unknown) => failedWith(error, "not_found"),
  );
  sending.delete(report);
  if (settled && store.surface === report) await keep(store, "surface", null);
}

/** Makes one try, or waits for the one that is under way. */
export async function sendSurfaceReport(memberId: string): Promise<void> {
  const store = await loadTimerStore(memberId);
  const report = store.surface;
  if (!report) return;
  if (!sending.has(report)) sending.set(report, trySurface(store, report));
  await sending.get(report);
}
