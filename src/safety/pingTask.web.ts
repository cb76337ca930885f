import { currentFix } from "@/device/location";
import { pingIfDue } from "@/safety/pings";

const CHECK_EVERY_MS = 3000;

let checking: ReturnType<typeof setInterval> | undefined;

async function check(): Promise<void> {
  if ((await pingIfDue(currentFix)) === "stop") await stopPings();
}

/** A browser has no background task: it shares its position for as long as the page is open. */
export async function startPings(): Promise<void> {
  checking ??= setInterval(check, CHECK_EVERY_MS);
  void check();
}

export async function stopPings(): Promise<void> {
  clearInterval(checking);
  checking = undefined;
}
