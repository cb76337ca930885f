import { phone, REFUSED_FOR_GOOD } from "@test/support/phoneMocks";
import { log } from "@/device/log";
import SafeDive from "@/safety/components/SafeDive";
import { PUSH_CHANNELS } from "@domain/safety/pushChannels";
import { expect, jest, test } from "@jest/globals";
import { diverWith, elapse, MINUTE, openApp, sessionWith } from "@test/support/phoneSafety";
import { fireEvent, screen } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { router } from "expo-router";
import { Linking, Platform } from "react-native";

const tapOn = (url) => ({ notification: { request: { content: { data: { url } } } } });
const reminders = () => [...phone.scheduled.values()];

test("Android's channels are made before the permission is asked for", async () => {
  await openApp(await diverWith(null));
  const { calls, invocationCallOrder } = Notifications.setNotificationChannelAsync.mock;
  expect(calls.map(([id]) => id)).toEqual(Platform.OS === "android" ? Object.values(PUSH_CHANNELS) : []);
  expect(Math.max(0, ...invocationCallOrder)).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test("the device's token is registered once, and again when it changes", async () => {
  const diver = await diverWith(null);
  await openApp(diver);
  const [hear] = Notifications.addPushTokenListener.mock.lastCall;
  const before = diver.sentTo("/push-tokens").length;
  hear({ data: "token-1" });
  hear({ data: "token-2" });
  await elapse();
  expect(
    diver
      .sentTo("/push-tokens")
      .slice(before - 1)
      .map(({ body }) => body),
  ).toEqual([
    { token: "token-1", platform: Platform.OS },
    { token: "token-2", platform: Platform.OS },
  ]);
});

test("with notifications off the token is withdrawn, and setup leads to the settings", async () => {
  phone.notifications = REFUSED_FOR_GOOD;
  const diver = await diverWith(null);
  await openApp(diver, <SafeDive />);
  expect(new Set(diver.sentTo("/push-tokens").map(({ method }) => method))).toEqual(new Set(["DELETE"]));
  fireEvent.press(screen.getByText("Open settings"));
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("on Android, an alert channel that is switched off counts as no pushes", async () => {
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });
  const diver = await diverWith(null);
  await openApp(diver);
  expect(diver.sentTo("/push-tokens").at(-1).method).toBe(Platform.OS === "android" ? "DELETE" : "POST");
});

test("a build that gets no token still sets the reminder", async () => {
  jest.spyOn(log, "warn").mockImplementation(() => {});
  Notifications.getDevicePushTokenAsync.mockRejectedValue(
    new Error("Default FirebaseApp is not initialized"),
  );
  const diver = await diverWith(sessionWith());
  await openApp(diver);
  expect(diver.sentTo("/push-tokens")).toEqual([]);
  expect(reminders()).toHaveLength(1);
});

test("a tapped push opens its screen, from a cold start too, and never an outside address", async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn("/alerts/a"));
  await openApp(await diverWith(null));
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  const [hear] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  ["/topics/b?post=c", "https://nefes.example", "//nefes.example", undefined].map(tapOn).forEach(hear);
  expect(router.navigate.mock.calls).toEqual([["/alerts/a"], ["/topics/b?post=c"]]);
});

test("the reminder is at the end by the server's clock, moves with Extend and goes with I surfaced", async () => {
  const session = sessionWith();
  const endOnThisPhone = Date.parse(session.endAt) - 7 * MINUTE;
  await openApp(await diverWith(session, { serverAheadMs: 7 * MINUTE }), <SafeDive />);
  expect(reminders()).toMatchObject([
    {
      content: { title: "Your dive time is up", data: { url: "/safe-dive" } },
      trigger: { type: "date", date: endOnThisPhone, channelId: PUSH_CHANNELS.loud },
    },
  ]);

  await elapse(1000);
  fireEvent.press(screen.getByText("Extend 15 min"));
  await elapse();
  expect(reminders()).toMatchObject([{ trigger: { date: endOnThisPhone + 15 * MINUTE } }]);

  fireEvent.press(screen.getByText("I surfaced"));
  await elapse();
  expect(reminders()).toEqual([]);
});
