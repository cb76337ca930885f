import { askFirst, offerActions } from "@/ui/dialogs";
import { beforeEach, expect, jest, test } from "@jest/globals";
import { renderInApp } from "@test/support/app";
import { finishDismissal } from "@test/support/modal";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";

function ask(title) {
  let answer;
  act(() => void (answer = askFirst({ title, confirm: "Delete" })));
  return answer;
}

beforeEach(() => void renderInApp(null));

test("an action runs once, and on iOS not before its sheet has gone", async () => {
  const onPress = jest.fn();
  await act(async () => offerActions("Add a photo", [{ label: "Library", icon: "photo", onPress }]));
  fireEvent.press(screen.getByText("Library"));
  expect(onPress).toHaveBeenCalledTimes(Platform.OS === "ios" ? 0 : 1);
  await finishDismissal();
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Add a photo")).toBeNull();
});

test("questions take turns, and Android's back button is a no", async () => {
  const answers = [ask("Delete this dive?"), ask("Delete this post?")];
  await screen.findByText("Delete this dive?");
  expect(screen.queryByText("Delete this post?")).toBeNull();
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await finishDismissal();

  await screen.findByText("Delete this post?");
  fireEvent.press(screen.getByText("Delete"));
  await finishDismissal();
  expect(await Promise.all(answers)).toEqual([false, true]);
});

test("a double tap asks once", async () => {
  const answers = [ask("Delete this dive?"), ask("Delete this dive?")];
  fireEvent.press(await screen.findByText("Delete"));
  await finishDismissal();
  expect(screen.queryByText("Delete this dive?")).toBeNull();
  expect(await Promise.all(answers)).toEqual([true, false]);
});
