import SignInForm from "@/account/components/SignInForm";
import Page from "@/ui/Page";
import Sheet from "@/ui/Sheet";
import { expect, jest, test } from "@jest/globals";
import { renderInApp } from "@test/support/app";
import { act, screen, within } from "@testing-library/react-native";
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, ScrollView } from "react-native";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));

const KEYBOARD = { screenY: 510, height: 334 };
const keyboard = (move) =>
  act(async () =>
    DeviceEventEmitter.emit(`keyboard${Platform.OS === "ios" ? "Will" : "Did"}${move}`, {
      endCoordinates: KEYBOARD,
    }),
  );

// On a screen 844 high. A page stops short of the notch and the home bar; a sheet stands on the bottom edge.
test.each([
  ["page", Page, { y: 47, height: 763 }, 300],
  ["sheet", Sheet, { y: 544, height: 300 }, 334],
])(
  "a %s makes room for the keyboard, and its buttons work at the first tap",
  async (_name, Frame, layout, room) => {
    renderInApp(
      <Frame visible title="Sign in">
        <SignInForm />
      </Frame>,
    );
    const frame = screen.UNSAFE_getByType(KeyboardAvoidingView).findAllByType("View")[0];
    await act(() => frame.props.onLayout({ persist: jest.fn(), nativeEvent: { layout } }));
    await keyboard("Show");
    expect(frame).toHaveStyle({ paddingBottom: room });
    expect(within(frame).getByLabelText("Password").props).toMatchObject({
      secureTextEntry: true,
      autoCapitalize: "none",
    });
    for (const { props } of screen.UNSAFE_getAllByType(ScrollView))
      expect(props.keyboardShouldPersistTaps).toBe("handled");
    await keyboard("Hide");
    expect(frame).toHaveStyle({ paddingBottom: 0 });
  },
);
