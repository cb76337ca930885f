import { buzz } from "@/device/haptics";
import { log } from "@/device/log";
import { setReminder } from "@/device/notifications";
import { useNotificationAccess } from "@/safety/hooks/usePushes";
import { useTimer } from "@/safety/hooks/useTimer";
import { serverNow, toDeviceTime } from "@/safety/serverClock";
import { toast } from "@/ui/toast";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

const NAG_AFTER_MS = 60_000;

/** Reminds the diver at the end time: by a local notification on a phone, and on the screen of any open app. */
export function useDiveReminder(): void {
  const { t } = useTranslation("safety", { keyPrefix: "reminder" });
  const { loaded, open, unconfirmed, unsent } = useTimer();
  const allowed = useNotificationAccess().data === "on";

  const due = unsent ?? open ?? unconfirmed;
  const at =
    due && Math.max(Date.parse(due.endAt), unsent ? Date.parse(unsent.surfacedAt) + NAG_AFTER_MS : 0);
  const title = t(unsent ? "unsentTitle" : "title");
  const body = t(unsent ? "unsentBody" : "body");

  useEffect(() => {
    if (!loaded || !allowed) return;
    const reminder = at && at > serverNow() ? { at: toDeviceTime(at), title, body, url: "/safe-dive" } : null;
    setReminder(reminder).catch((error: unknown) => log.warn("The reminder could not be set", error));
  }, [loaded, allowed, at, title, body]);

  const remind = useEffectEvent(() => {
    buzz("caution");
    toast(`${title}. ${body}`, "failed");
  });
  useEffect(() => {
    if (!at || at <= serverNow()) return;
    // One long timeout would run late after the device has slept.
    const watching = setInterval(() => {
      if (serverNow() < at) return;
      clearInterval(watching);
      remind();
    }, 1000);
    return () => clearInterval(watching);
  }, [at]);
}
