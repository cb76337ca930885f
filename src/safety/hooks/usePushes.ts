import { callAs } from "@/api/call";
import { useOnline } from "@/api/connection";
import { log } from "@/device/log";
import * as notifications from "@/device/notifications";
import { useMe } from "@/hooks/useMe";
import { closeOverlays } from "@/ui/overlays";
import { safetyApi } from "@domain/safety/api";
import { useQuery } from "@tanstack/react-query";
import { router, type Href } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

const warn = (error: unknown) => log.warn("Pushes could not be set up", error);

/** Read again whenever the app comes to the front, perhaps from the system's settings. */
export function useNotificationAccess() {
  return useQuery({
    queryKey: ["notificationAccess"],
    queryFn: notifications.notificationAccess,
    networkMode: "always",
  });
}

function usePushPermission(): void {
  const { t } = useTranslation("safety", { keyPrefix: "channels" });
  const { refetch } = useNotificationAccess();
  useEffect(() => {
    notifications
      .nameChannels({ loud: t("loud"), usual: t("usual"), quiet: t("quiet") })
      .then(notifications.askForNotifications)
      .then(() => refetch(), warn);
  }, [t, refetch]);
}

/** The server has this device's token only while a push would show, since divers are told who can be reached. */
function usePushToken(): void {
  const { id } = useMe();
  const online = useOnline();
  const { data: access, dataUpdatedAt: checkedAt } = useNotificationAccess();

  useEffect(() => {
    if (online && access === "off") callAs(id, safetyApi.removePushToken, {}).catch(warn);
    if (!online || access !== "on") return;

    let sent = "";
    // Asking for the token also calls the listener.
    const register = (token: string) => {
      if (token === sent) return;
      sent = token;
      const platform = Platform.OS === "ios" ? "ios" : "android";
      callAs(id, safetyApi.registerPushToken, { body: { token, platform } }).catch(warn);
    };
    notifications.devicePushToken().then(register, warn);
    return notifications.onNewPushToken(register);
  }, [id, online, access, checkedAt]);
}

function openTapped(path: string): void {
  closeOverlays();
  router.navigate(path as Href);
}

/** Sets this device up for the pushes of every feature, and opens the screen that a tapped one names. */
export function usePushes(): void {
  usePushPermission();
  usePushToken();
  useEffect(() => notifications.onNotificationTap(openTapped), []);
}
