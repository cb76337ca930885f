import { fixOf } from "@/device/location";
import { pingIfDue } from "@/safety/pings";
import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";
import { t } from "i18next";

const PING_TASK = "nefes.pings";

defineTask<{ locations?: Location.LocationObject[] } | null>(PING_TASK, async ({ data }) => {
  const newest = data?.locations?.at(-1);
  if ((await pingIfDue(async () => (newest ? fixOf(newest) : null))) === "stop") await stopPings();
});

/** Works only while the app is in front. From there the when-in-use permission carries on in the background. */
export function startPings(): Promise<void> {
  return Location.startLocationUpdatesAsync(PING_TASK, {
    accuracy: Location.Accuracy.High,
    // Android only; iOS reports about once a second.
    timeInterval: 30_000,
    // A phone that lies still on a boat must not go quiet.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: t("safety:sharing.serviceTitle"),
      notificationBody: t("safety:sharing.on"),
    },
  });
}

export async function stopPings(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(PING_TASK))
    await Location.stopLocationUpdatesAsync(PING_TASK);
}
