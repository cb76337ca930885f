import DateField from "@/ui/DateField";
import SelectField from "@/ui/SelectField";
import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

// The libraries' own JavaScript runs. Only Android's native dialogs are stood in for.
const mockOpenDialog = jest.fn();
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({
  open: (options) => mockOpenDialog("date", options),
}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({
  open: (options) => mockOpenDialog("time", options),
}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker", () => ({}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker", () => ({}));

const START = new Date(2020, 6, 5, 14, 5);
const PICKED = new Date(2020, 6, 6, 7, 30);

const pickOn = {
  ios(mode) {
    const picker = screen.getByLabelText("Start");
    expect(picker.props).toMatchObject({ mode, date: START.getTime(), locale: "en-GB" });
    fireEvent(picker, "change", { nativeEvent: { timestamp: PICKED.getTime() } });
  },
  async android(mode) {
    const open = () =>
      act(async () =>
        fireEvent.press(screen.getByLabelText(mode === "date" ? "Start: 5 Jul 2020" : "Start: 14:05")),
      );
    mockOpenDialog.mockResolvedValueOnce({ action: "dismissedAction" });
    await open();
    mockOpenDialog.mockResolvedValueOnce({ action: `${mode}SetAction`, timestamp: PICKED.getTime() });
    await open();
    expect(mockOpenDialog.mock.lastCall).toMatchObject([
      mode,
      { value: START.getTime(), ...(mode === "time" && { is24Hour: true }) },
    ]);
  },
};

test.each(["date", "time"])(
  "the system's %s picker starts at the value, and only a choice changes it",
  async (mode) => {
    const onChange = jest.fn();
    render(<DateField label="Start" mode={mode} value={START} onChange={onChange} />);
    await pickOn[Platform.OS](mode);
    expect(onChange.mock.calls).toEqual([[PICKED]]);
  },
);

test("the system's list gives back a choice's own value, also a null or a number", () => {
  const choices = [
    { value: null, label: "None" },
    { value: 7, label: "Gear" },
    { value: 9, label: "Spots" },
  ];
  const onChange = jest.fn();
  const field = (value) => (
    <SelectField label="Category" choices={choices} value={value} onChange={onChange} />
  );
  onChange.mockImplementation((value) => screen.rerender(field(value)));
  render(field(9));
  const picker = () => screen.getByLabelText("Category");
  expect(picker().props[Platform.select({ ios: "selectedIndex", android: "selected" })]).toBe(2);

  for (const position of [1, 0]) {
    if (Platform.OS === "ios") fireEvent(picker(), "change", { nativeEvent: { newIndex: position } });
    else fireEvent(picker(), "select", { nativeEvent: { position } });
  }
  expect(onChange.mock.calls).toEqual([[7], [null]]);
});
