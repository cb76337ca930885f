// What the background tasks share. The system may run them with no screen, and so with no hook at work.
import { signInLoaded, signInState } from "@/api/signIn";
import { setReminder } from "@/device/notifications";
import { sendSurfaceReport } from "@/safety/timerActions";
import { loadTimerStore, standingOf, type TimerStore } from "@/safety/timerStore";

export async function signedInTimer(): Promise<TimerStore | null> {
  await signInLoaded;
  return signInState.me && loadTimerStore(signInState.me.id);
}

/** Tries a waiting "I surfaced" and, once it is sent, removes the reminder that says it is not. */
export async function sendSurfaceUnattended(store: TimerStore): Promise<void> {
  // The first may only see out a try that froze when the system suspended the app.
  await sendSurfaceReport(store.memberId);
  await sendSurfaceReport(store.memberId);
  const { open, unsent, unconfirmed } = standingOf(store);
  if (!open && !unsent && !unconfirmed) await setReminder(null);
}
