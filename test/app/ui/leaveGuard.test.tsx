import Button from "@/ui/Button";
import { useLeaveGuard } from "@/ui/useLeaveGuard";
import { beforeEach, expect, test } from "@jest/globals";
import { Providers } from "@test/support/app";
import { finishDismissal } from "@test/support/modal";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router, Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { DeviceEventEmitter, Platform } from "react-native";

function Editor() {
  const allowLeaving = useLeaveGuard(true);
  const save = () => {
    allowLeaving();
    router.back();
  };
  return <Button label="Save" onPress={save} />;
}

const goBack = () =>
  act(async () => (Platform.OS === "android" ? DeviceEventEmitter.emit("hardwareBackPress") : router.back()));

async function answer(label) {
  fireEvent.press(await screen.findByText(label));
  await finishDismissal();
}

let app;
beforeEach(() => {
  app = renderRouter({ _layout: () => <Stack />, index: () => null, editor: Editor }, { wrapper: Providers });
  act(() => router.push("/editor"));
});

test("going back from unsaved text asks first, also by Android's back button", async () => {
  await goBack();
  await answer("Keep editing");
  expect(app.getPathname()).toBe("/editor");
  await goBack();
  await answer("Discard changes");
  expect(app.getPathname()).toBe("/");
});

test("after a save it leaves without asking", async () => {
  await act(async () => fireEvent.press(screen.getByText("Save")));
  expect(app.getPathname()).toBe("/");
});
