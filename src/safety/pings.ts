import { failedWith } from "@/api/ApiError";
import { callAs } from "@/api/call";
import { signInLoaded, signInState } from "@/api/signIn";
import type { Fix } from "@/device/location";
import { serverNow, toServerTime } from "@/safety/serverClock";
import { sendSurfaceReport } from "@/safety/timerActions";
import { loadTimerStore, standingOf } from "@/safety/timerStore";
import { safetyApi } from "@domain/safety/api";
import { PING_EVERY_MIN } from "@domain/safety/rules";

/** Fixes do not come on the second, and one that is a little early should not wait for the next. */
const PAUSE_AFTER_PING_MS = PING_EVERY_MIN * 60_000 - 3000;
const PAUSE_AFTER_TRY_MS = 20_000;

let pause = { errand: "", until: 0 };

/** Whether to try now. A different errand need not wait for the last one's pause. */
function takeTurn(errand: string, now: number): boolean {
  if (pause.errand === errand && now < pause.until) return false;
  pause = { errand, until: now + PAUSE_AFTER_TRY_MS };
  return true;
}

function sendPing(memberId: string, id: string, { takenAt, ...position }: Fix): Promise<void> {
  const body = { ...position, at: new Date(toServerTime(takenAt)).toISOString() };
  return callAs(memberId, safetyApi.ping, { params: { id }, body });
}

/**
 * Called often, also with no screen open. Sends a position if one is due, and says whether to go on. After
 * "I surfaced" it sends that report instead, as nothing else can while the phone is in a pocket.
 */
export async function pingIfDue(takeFix: () => Promise<Fix | null>): Promise<"goOn" | "stop"> {
  await signInLoaded;
  const memberId = signInState.me?.id;
  if (!memberId) return "stop";
  const { open, unsent } = standingOf(await loadTimerStore(memberId));
  if (!open?.shareLocation) return "stop";

  const now = serverNow();
  if (unsent && takeTurn("surface", now)) await sendSurfaceReport(memberId);
  const due = !unsent && now >= Date.parse(open.startAt) && takeTurn(open.id, now);
  const fix = due && (await takeFix());
  if (!fix) return "goOn";

  try {
    await sendPing(memberId, open.id, fix);
    pause = { errand: open.id, until: now + PAUSE_AFTER_PING_MS };
    return "goOn";
  } catch (error) {
    return failedWith(error, "session_ended", "not_sharing", "not_found") ? "stop" : "goOn";
  }
}
