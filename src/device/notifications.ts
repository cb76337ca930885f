import { PUSH_CHANNELS, type PushTone } from "@domain/safety/pushChannels";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

export interface Reminder {
  /** By the device's clock. */
  at: number;
  title: string;
  body: string;
  url: string;
}

const REMINDER_ID = "dive-reminder";
const { AndroidAudioUsage, AndroidImportance, AndroidNotificationVisibility } = Notifications;

// Without a handler, nothing shows while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Makes Android's channels, or renames them. It must come before the permission is asked for. */
export async function nameChannels(names: Record<PushTone, string>): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNELS.loud, {
    name: names.loud,
    importance: AndroidImportance.MAX,
    // The alarm volume stays up when the ringer is silenced.
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
    vibrationPattern: [0, 600, 200, 600, 200, 600],
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
    bypassDnd: true,
  });
  await Notifications.setNotificationChannelAsync(PUSH_CHANNELS.usual, {
    name: names.usual,
    importance: AndroidImportance.DEFAULT,
  });
  await Notifications.setNotificationChannelAsync(PUSH_CHANNELS.quiet, {
    name: names.quiet,
    importance: AndroidImportance.LOW,
  });
}

/** The system shows its question only while it still may. */
export async function askForNotifications(): Promise<void> {
  await Notifications.requestPermissionsAsync();
}

/** Whether an alert would show. Android also lets its channel be switched off alone. */
export async function notificationAccess(): Promise<"on" | "off" | "unsupported"> {
  if ((await Notifications.getPermissionsAsync()).status !== "granted") return "off";
  if (Platform.OS !== "android") return "on";
  const channel = await Notifications.getNotificationChannelAsync(PUSH_CHANNELS.loud);
  return channel?.importance === AndroidImportance.NONE ? "off" : "on";
}

/** Apple's or Google's own token. It fails offline, and in an Android build without google-services.json. */
export async function devicePushToken(): Promise<string> {
  return (await Notifications.getDevicePushTokenAsync()).data;
}

export function onNewPushToken(handle: (token: string) => void): () => void {
  const listener = Notifications.addPushTokenListener(({ data }) => handle(data));
  return () => listener.remove();
}

/** Gives the path in each tapped notification, beginning with the one that started the app. */
export function onNotificationTap(open: (path: string) => void): () => void {
  function follow(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const url = response.notification.request.content.data?.url;
    if (typeof url === "string" && /^\/(?!\/)/.test(url)) open(url);
  }
  follow(Notifications.getLastNotificationResponse());
  const listener = Notifications.addNotificationResponseReceivedListener(follow);
  return () => listener.remove();
}

/** There is one reminder: a new one takes the place of the last, and null removes it. */
export async function setReminder(reminder: Reminder | null): Promise<void> {
  if (!reminder) return Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
  const { at, title, body, url } = reminder;
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: { title, body, data: { url }, sound: true, interruptionLevel: "timeSensitive" },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: PUSH_CHANNELS.loud,
    },
  });
}
