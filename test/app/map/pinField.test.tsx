import { phone, REFUSED, REFUSED_FOR_GOOD } from "@test/support/phoneMocks";
import MapView from "@/map/components/MapView";
import PinField from "@/map/components/PinField";
import { expect, jest, test } from "@jest/globals";
import { renderInApp } from "@test/support/app";
import { PICKED_SPOT, WithFakeMap } from "@test/support/FakeMap";
import { elapse } from "@test/support/phoneSafety";
import { fireEvent, screen } from "@testing-library/react-native";
import { getCurrentPositionAsync } from "expo-location";
import { Linking } from "react-native";

async function tapInField(label) {
  const onChange = jest.fn();
  renderInApp(
    <WithFakeMap>
      <PinField value={null} onChange={onChange} />
    </WithFakeMap>,
  );
  fireEvent.press(screen.getByText(label));
  await elapse();
  return onChange;
}

test("the GPS sets the pin", async () => {
  getCurrentPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 36.2, longitude: 29.6 },
    timestamp: 1,
  });
  expect(await tapInField("Use GPS")).toHaveBeenCalledWith({ lat: 36.2, lng: 29.6 });
});

test("a GPS that finds nothing is given up on", async () => {
  getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));
  await tapInField("Use GPS");
  await elapse(30_000);
  expect(screen.getByText(/Your position was not found/)).toBeVisible();
});

test("a refusal is explained", async () => {
  phone.location = REFUSED;
  expect(await tapInField("Use GPS")).not.toHaveBeenCalled();
  expect(screen.getByText(/no permission/)).toBeVisible();
});

test("a refusal for good leads to the settings", async () => {
  phone.location = REFUSED_FOR_GOOD;
  await tapInField("Use GPS");
  const sheet = screen.UNSAFE_getByProps({ animationType: "fade" }).props;
  fireEvent.press(screen.getByText("Open settings"));
  const leaving = screen.UNSAFE_queryByProps({ "aria-label": sheet["aria-label"] });
  // iOS acts once the sheet has gone.
  if (leaving) fireEvent(leaving, "dismiss");
  await elapse();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("a spot picked on the map becomes the pin", async () => {
  const onChange = await tapInField("Pick on the map");
  fireEvent.press(screen.getByLabelText("Map"));
  fireEvent.press(screen.getByText("Use this pin"));
  expect(onChange).toHaveBeenCalledWith(PICKED_SPOT);
});

test("on the real map a group of pins splits on a tap, and pins on one spot answer together", async () => {
  const onPinPress = jest.fn();
  const pins = [
    { id: "a", ...PICKED_SPOT },
    { id: "b", ...PICKED_SPOT },
    { id: "c", lat: 36.26, lng: 29.41, label: "Kalkan" },
    { id: "d", lat: 42.02, lng: 35.15, label: "Sinop" },
  ];
  renderInApp(<MapView interactive label="Dives" pins={pins} onPinPress={onPinPress} />);
  fireEvent(screen.getByLabelText("Dives"), "layout", {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
  await elapse();
  fireEvent.press(screen.getByLabelText("3 pins"));
  fireEvent.press(screen.getByLabelText("Kalkan"));
  fireEvent.press(screen.getByLabelText("2 pins"));
  expect(onPinPress.mock.calls).toEqual([[["c"]], [["a", "b"]]]);
});
