import { sendSurfaceUnattended, signedInTimer } from "@/safety/unattended";
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const SURFACE_TASK = "nefes.surface";

defineTask(SURFACE_TASK, async () => {
  const store = await signedInTimer();
  if (store?.surface) await sendSurfaceUnattended(store);
  if (!store?.surface) await wakeToSendSurface(false);
  return BackgroundTaskResult.Success;
});

/**
 * Whether the system should wake the app when it has a connection. From Android 8 on, the interval is a delay
 * in minutes that only power saving lengthens. iOS picks its own time, which can be hours away.
 */
export function wakeToSendSurface(wanted: boolean): Promise<void> {
  return wanted ? registerTaskAsync(SURFACE_TASK, { minimumInterval: 1 }) : unregisterTaskAsync(SURFACE_TASK);
}
