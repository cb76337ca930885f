import { GRANTED, phone, REFUSED } from "@test/support/phoneMocks";
import SafeDive from "@/safety/components/SafeDive";
import { expect, jest, test } from "@jest/globals";
import { refusal } from "@test/support/app";
import { diverWith, elapse, inMinutes, openApp, sessionWith } from "@test/support/phoneSafety";
import { fireEvent, screen } from "@testing-library/react-native";
import { tasks } from "expo-task-manager";

const sharing = (fields) => diverWith(sessionWith({ shareLocation: true, ...fields }));

/** The system reports a position every ten seconds for as long as the task is registered. */
async function lieInPocket(minutes) {
  for (let report = 0; report < minutes * 6 && phone.tracking; report++) {
    const position = { coords: { latitude: 36.18, longitude: 29.64, accuracy: 8 }, timestamp: Date.now() };
    await tasks.get(phone.tracking.task)({ data: { locations: [position] } });
    jest.setSystemTime(Date.now() + 10_000);
  }
}

async function startAndPutAway(diver) {
  (await openApp(diver)).unmount();
}

test("pings go every two minutes with no screen open, and none before the start", async () => {
  const diver = await sharing({ state: "scheduled", startAt: inMinutes(5) });
  await startAndPutAway(diver);
  expect(phone.tracking.options).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: "Safe dive running" },
  });
  await lieInPocket(5);
  expect(diver.sentTo("/pings")).toEqual([]);

  await lieInPocket(5);
  const pings = diver.sentTo("/pings").map(({ body }) => body);
  expect(pings.map(({ at }) => (Date.parse(at) - Date.parse(pings[0].at)) / 1000)).toEqual([0, 120, 240]);
  expect(pings[0]).toMatchObject({ lat: 36.18, lng: 29.64, accuracyM: 8 });
});

test("pings go on through an alert and lost signal, and stop once the server has ended the session", async () => {
  const diver = await sharing({ state: "alerted", startAt: inMinutes(-90), endAt: inMinutes(-30) });
  await startAndPutAway(diver);
  diver.server.reachable = false;
  await tasks.get(phone.tracking.task)({ data: null, error: { message: "kCLErrorLocationUnknown" } });
  await lieInPocket(1);
  expect(diver.sentTo("/pings")).toHaveLength(2);

  Object.assign(diver.server, { reachable: true, pingAnswer: refusal(409, "session_ended") });
  await lieInPocket(5);
  expect(diver.sentTo("/pings")).toHaveLength(3);
  expect(phone.tracking).toBeNull();
});

test("with the toggle off no location is read", async () => {
  await openApp(await diverWith(sessionWith()));
  expect(phone.tracking).toBeNull();
});

test("a refused permission leaves the timer running, and sharing starts once it is given", async () => {
  phone.location = REFUSED;
  await openApp(await sharing(), <SafeDive />);
  expect(screen.getByText("Time left")).toBeVisible();
  expect(screen.getByText("Your location is not being shared")).toBeVisible();
  expect(phone.tracking).toBeNull();

  phone.location = GRANTED;
  fireEvent.press(screen.getByText("Allow location"));
  await elapse();
  expect(phone.tracking).not.toBeNull();

  fireEvent.press(screen.getByText("I surfaced"));
  await elapse();
  expect(phone.tracking).toBeNull();
});

test("after an unsent I surfaced the task sends that, and no more positions", async () => {
  const diver = await sharing();
  const app = await openApp(diver, <SafeDive />);
  diver.server.reachable = false;
  fireEvent.press(screen.getByText("I surfaced"));
  await elapse();
  app.unmount();

  diver.server.reachable = true;
  await lieInPocket(1);
  expect(diver.server.session.state).toBe("surfaced");
  expect(diver.sentTo("/pings")).toEqual([]);
  expect(phone.tracking).toBeNull();
});
