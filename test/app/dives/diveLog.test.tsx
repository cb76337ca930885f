import { memberKey } from "@/device/memberStorage";
import DiveEditor from "@/dives/components/DiveEditor";
import DiveList from "@/dives/components/DiveList";
import DiveMap from "@/dives/components/DiveMap";
import Statistics from "@/dives/components/Statistics";
import WithDives from "@/dives/components/WithDives";
import { useDiveSync } from "@/dives/hooks/useDiveSync";
import { beforeEach, expect, jest, test } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { answerRequests, ME, renderInApp, signInAs } from "@test/support/app";
import { WithFakeMap } from "@test/support/FakeMap";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

jest.mock("expo-router", () => ({ router: { dismissTo: () => undefined } }));
jest.mock("@/ui/useLeaveGuard", () => ({ useLeaveGuard: () => () => undefined }));
jest.mock("@react-native-community/datetimepicker", () => () => null);

const ID = "22222222-2222-4222-8222-222222222222";

/** The stored format, which every later release must open. */
const STORED = `{"fields":{"id":"${ID}","date":"2025-07-05T01:30:00+03:00","locationName":"Kaş","lat":36.2,"lng":29.6,
  "durationMin":95,"maxDepthM":18.5,"waterTempC":null,"visibilityM":null,"descentCount":null,"longestDescentS":null,
  "notes":null,"catches":[{"id":"${ID}","species":"Sargos","count":1,"weightKg":0.35,"lengthCm":null}]},
  "version":0,"hasProfile":false,"media":[],"editId":"${ID}"}`;

function OfflineLog({ children }) {
  useDiveSync();
  return (
    <WithFakeMap>
      <WithDives>{children}</WithDives>
    </WithFakeMap>
  );
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await signInAs();
  answerRequests(() => Promise.reject(new Error("No signal.")));
});

test.each([
  ["list", DiveList, /5 Jul, 01:30/],
  ["map", DiveMap, "Kaş at 36.2, 29.6"],
  ["statistics", Statistics, "Heaviest fish"],
])("a stored dive shows in the %s with no connection", async (_name, Screen, text) => {
  await AsyncStorage.setItem(memberKey(ME.id, `dive.${ID}`), STORED);
  renderInApp(<OfflineLog>{(dives) => <Screen dives={dives} />}</OfflineLog>);
  expect(await screen.findByText(text, {}, { timeout: 20_000 })).toBeTruthy();
});

test("the editor has the right keypads, and stores a dive under a key of its own", async () => {
  renderInApp(
    <OfflineLog>{(dives) => (dives.length > 0 ? <DiveList dives={dives} /> : <DiveEditor />)}</OfflineLog>,
  );
  fireEvent.changeText(await screen.findByLabelText("Place", {}, { timeout: 20_000 }), "Kalkan");
  fireEvent.changeText(screen.getByLabelText("Maximum depth"), "18,5");
  fireEvent.changeText(screen.getByLabelText("Duration"), "60");
  expect(screen.getByLabelText("Maximum depth").props.inputMode).toBe("decimal");
  expect(screen.getByLabelText("Water temperature").props.keyboardType).toBe(
    Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric",
  );

  fireEvent.press(screen.getByLabelText("Save dive"));
  await screen.findByText("Local", {}, { timeout: 20_000 });
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(memberKey(ME.id, "dive.")));
  expect(keys).toHaveLength(1);
  expect(JSON.parse(await AsyncStorage.getItem(keys[0])).fields).toMatchObject({
    maxDepthM: 18.5,
    waterTempC: null,
  });
});
