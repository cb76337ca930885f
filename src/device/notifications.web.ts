// A browser gets no pushes and cannot schedule anything. An open page is told over the socket, and
// `useDiveReminder` reminds the diver on the screen.
import type * as Phone from "./notifications";

export const notificationAccess: typeof Phone.notificationAccess = async () => "unsupported";
export const devicePushToken: typeof Phone.devicePushToken = () =>
  Promise.reject(new Error("No pushes here."));
export const nameChannels: typeof Phone.nameChannels = async () => {};
export const askForNotifications: typeof Phone.askForNotifications = async () => {};
export const setReminder: typeof Phone.setReminder = async () => {};
export const onNewPushToken: typeof Phone.onNewPushToken = () => () => {};
export const onNotificationTap: typeof Phone.onNotificationTap = () => () => {};
