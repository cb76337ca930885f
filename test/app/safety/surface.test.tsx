import { phone } from "@test/support/phoneMocks";
import { log } from "@/device/log";
import { memberKey } from "@/device/memberStorage";
import SafeDive from "@/safety/components/SafeDive";
import { serverNow, settingClock } from "@/safety/serverClock";
import { extendTimer, fetchStatus, reportSurfaced, sendSurfaceReport } from "@/safety/timerActions";
import { loadTimerStore, timerStoreOf } from "@/safety/timerStore";
import { expect, jest, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { answerRequests, refusal } from "@test/support/app";
import { diverWith, elapse, inMinutes, MINUTE, openApp, sessionWith } from "@test/support/phoneSafety";
import { fireEvent, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { tasks } from "expo-task-manager";
import { Linking, Platform } from "react-native";

jest.spyOn(log, "warn").mockImplementation(() => {});

const stored = async ({ me }, part) =>
  JSON.parse(await AsyncStorage.getItem(memberKey(me.id, `safety.${part}`)));

test("with no signal I surfaced is kept, offered as an SMS, and sent later with the time of the tap", async () => {
  const diver = await diverWith(sessionWith());
  await openApp(diver, <SafeDive />);
  diver.server.reachable = false;
  const tappedAt = inMinutes(0);
  fireEvent.press(screen.getByText("I surfaced"));
  await elapse(12_000);
  expect(notificationAsync.mock.calls).toEqual([["warning"]]);
  expect(await stored(diver, "surface")).toMatchObject({ id: diver.server.session.id, surfacedAt: tappedAt });
  expect([...phone.scheduled.values()]).toMatchObject([
    { content: { title: "“I surfaced” is still not sent" } },
  ]);

  Linking.openURL.mockResolvedValueOnce();
  fireEvent.press(screen.getByText("Send as SMS"));
  expect(Linking.openURL.mock.lastCall[0]).toContain(
    `sms:${Platform.OS === "ios" ? "&" : "?"}body=I%20surfaced%20at`,
  );

  diver.server.reachable = true;
  await elapse(5000);
  expect(diver.server.session).toMatchObject({ state: "surfaced", surfacedAt: tappedAt });
  expect([await stored(diver, "surface"), await stored(diver, "session")]).toEqual([null, null]);
});

test("the system wakes a closed app until the report is sent, and then its reminder goes", async () => {
  const diver = await diverWith(sessionWith());
  const app = await openApp(diver, <SafeDive />);
  expect(phone.wakeUps.size).toBe(0);
  diver.server.reachable = false;
  fireEvent.press(screen.getByText("I surfaced"));
  await elapse();
  app.unmount();

  const wake = () => Promise.all([...phone.wakeUps].map((task) => tasks.get(task)()));
  await wake();
  expect([phone.wakeUps.size, phone.scheduled.size]).toEqual([1, 1]);
  diver.server.reachable = true;
  await wake();
  expect(diver.server.session.state).toBe("surfaced");
  expect([phone.wakeUps.size, phone.scheduled.size]).toEqual([0, 0]);
});

test("a report that cannot be written says so, and is still sent", async () => {
  const diver = await diverWith(sessionWith());
  await openApp(diver, <SafeDive />);
  diver.server.reachable = false;
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));
  fireEvent.press(screen.getByText("I surfaced"));
  await elapse();
  expect(screen.getByText("Do not close Nefes")).toBeVisible();

  diver.server.reachable = true;
  await elapse(5000);
  expect(diver.server.session.state).toBe("surfaced");
});

test("a report outlasts server errors, and is never sent as the next account", async () => {
  const diver = await diverWith(sessionWith());
  answerRequests(() => refusal(500, "internal"));
  await reportSurfaced(diver.me.id, diver.server.session);
  const next = await diverWith(null);
  await sendSurfaceReport(diver.me.id);
  await openApp(next, <SafeDive />);
  expect(next.sentTo("/surface")).toEqual([]);
  expect(screen.getByText("Start")).toBeVisible();
  expect(await stored(diver, "surface")).not.toBeNull();
});

test("a failed read loses no stored report", async () => {
  const diver = await diverWith(sessionWith());
  const { id, endAt, graceMin } = diver.server.session;
  const report = { id, endAt, graceMin, surfacedAt: inMinutes(0) };
  await AsyncStorage.setItem(memberKey(diver.me.id, "safety.surface"), JSON.stringify(report));
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("database is locked"));
  expect((await loadTimerStore(diver.me.id)).surface).toBeNull();

  await openApp(diver);
  expect(diver.server.session.state).toBe("surfaced");
});

test("the emergency note is not written to the device", async () => {
  const diver = await diverWith(sessionWith({ note: "Asthma" }));
  await fetchStatus(diver.me.id);
  expect(await stored(diver, "session")).toMatchObject({ id: diver.server.session.id, note: "" });
});

test("a slow status answer cannot undo an Extend", async () => {
  const { me, server } = await diverWith(sessionWith());
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  answerRequests(({ path, body }) =>
    path === "/safety"
      ? held.then(() => ({ now: inMinutes(0), session: server.session }))
      : { ...server.session, ...body, now: inMinutes(0) },
  );
  const asking = fetchStatus(me.id);
  await extendTimer(me.id, server.session);
  letThrough();
  await asking;
  expect(timerStoreOf(me.id).session.endAt).toBe(inMinutes(75));
});

test("a slow answer does not spoil the clock", async () => {
  await settingClock(async () => ({ now: inMinutes(3) }));
  await settingClock(async () => {
    const answer = { now: inMinutes(3) };
    jest.setSystemTime(Date.now() + 14_000);
    return answer;
  });
  expect(serverNow() - Date.now()).toBe(3 * MINUTE);
});
