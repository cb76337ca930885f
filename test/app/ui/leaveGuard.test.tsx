import Button from "@/ui/Button";
import { useLeaveGuard } from "@/ui/useLeaveGuard";
import { beforeEach, expect, test } from "@jest/globals";
import { Providers } from "@test/support/app";
import { finishDismissal } from "@test/support/modal";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router, Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { DeviceEventEmitter, Platform } from "react-native";

const waitingSaves = [];
const answerSave = () => act(async () => waitingSaves.pop()());

function Editor() {
  const leave = useLeaveGuard(true);
  return <Button label="Save" onPress={() => waitingSaves.push(leave)} />;
}

const goBack = () =>
  act(async () => (Platform.OS === "android" ? DeviceEventEmitter.emit("hardwareBackPress") : router.back()));

async function answer(label) {
  fireEvent.press(await screen.findByText(label));
  await finishDismissal();
}

let app;
beforeEach(() => {
  const routes = { _layout: () => <Stack />, index: () => null, editor: Editor, alert: () => null };
  app = renderRouter(routes, { wrapper: Providers });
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
  fireEvent.press(screen.getByText("Save"));
  await answerSave();
  expect(app.getPathname()).toBe("/");
});

test("a slow save does not close the alert that has opened over its form", async () => {
  fireEvent.press(screen.getByText("Save"));
  act(() => router.push("/alert"));
  await answerSave();
  expect(app.getPathname()).toBe("/alert");
  await goBack();
  expect(app.getPathname()).toBe("/");
});
