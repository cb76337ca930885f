import { failedWith } from "@/api/ApiError";
import { callAs } from "@/api/call";
import type { Fix } from "@/device/location";
import { serverNow, toServerTime } from "@/safety/serverClock";
import { standingOf } from "@/safety/timerStore";
import { sendSurfaceUnattended, signedInTimer } from "@/safety/unattended";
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
 * "I surfaced" it sends that report instead, since nothing else wakes a phone in a pocket so often.
 */
export async function pingIfDue(takeFix: () => Promise<Fix | null>): Promise<"goOn" | "stop"> {
  const store = await signedInTimer();
  if (!store) return "stop";
  const { open, unsent } = standingOf(store);
  if (!open?.shareLocation) return "stop";

  const now = serverNow();
  if (unsent && takeTurn("surface", now)) await sendSurfaceUnattended(store);
  const due = !unsent && now >= Date.parse(open.startAt) && takeTurn(open.id, now);
  const fix = due && (await takeFix());
  if (!fix) return "goOn";

  try {
    await sendPing(store.memberId, open.id, fix);
    pause = { errand: open.id, until: now + PAUSE_AFTER_PING_MS };
    return "goOn";
  } catch (error) {
    return failedWith(error, "session_ended", "not_sharing", "not_found") ? "stop" : "goOn";
  }
}
