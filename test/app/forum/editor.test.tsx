import { beforeEach, expect, jest, test } from "@jest/globals";
import { setOnline } from "@/api/connection";
import { queryClient } from "@/api/queryClient";
import ReplyForm from "@/forum/components/ReplyForm";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { answerRequests, ME, refusal, renderInApp, signInAs } from "@test/support/app";
import { notifyManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { ScrollView } from "react-native";
import { EnrichedMarkdownTextInput } from "react-native-enriched-markdown";

jest.mock("react-native-enriched-markdown", () => jest.requireActual("react-native-enriched-markdown/jest"));
jest.mock("expo-router", () => ({
  router: { dismissTo: jest.fn() },
  useNavigation: () => ({ isFocused: () => true }),
}));
jest.mock("expo-router/react-navigation", () => ({ usePreventRemove: () => undefined }));
jest.mock("react-native-compressor", () => ({}));

// React Query tells its components on a timer, which may fire between two steps of a test.
notifyManager.setNotifyFunction((notify) => act(notify));

const PATIENT = { timeout: 20_000 };
let replies;
let outcome;

beforeEach(async () => {
  await AsyncStorage.clear();
  await signInAs();
  setOnline(true);
  router.dismissTo.mockClear();
  replies = [];
  outcome = refusal(500, "internal");
  answerRequests(({ method, body }) => {
    if (method === "GET") return { items: [], publicUrl: "https://nefes.example" };
    replies.push(body);
    return outcome;
  });
});

async function openEditor(me = ME) {
  queryClient.clear();
  renderInApp(<ReplyForm topicId="a-topic" />, me);
  const editor = await screen.findByLabelText("Text", {}, PATIENT);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0), PATIENT);
  return editor;
}

const nativeEditor = () => screen.UNSAFE_getByType(EnrichedMarkdownTextInput).props;

async function sendAndFail() {
  fireEvent.press(screen.getByLabelText("Post reply"));
  await screen.findByText(/The server had a problem/, {}, PATIENT);
  screen.unmount();
}

test("the toolbar drives the native editor, and a link takes the selected words", async () => {
  fireEvent.changeText(await openEditor(), "Read the rules");
  const editor = nativeEditor();
  fireEvent.press(screen.getByLabelText("Numbered list"));
  expect(editor.ref.current.toggleOrderedList).toHaveBeenCalledTimes(1);

  editor.onChangeSelection({ start: 9, end: 14 });
  fireEvent.press(screen.getByLabelText("Add a link"));
  fireEvent.changeText(screen.getByLabelText("Address"), "rules.example");
  fireEvent.press(screen.getByLabelText("Insert link"));
  await waitFor(() => expect(screen.queryByLabelText("Address")).toBeNull(), PATIENT);
  expect(editor.ref.current.insertText).toHaveBeenCalledWith("[rules](<https://rules.example>)");
});

test("typed stars stay stars beside bold words, also when a kept draft is only formatted", async () => {
  fireEvent.changeText(await openEditor(), "2*16 or 3*14");
  await sendAndFail();
  await openEditor();
  await act(async () => nativeEditor().onChangeMarkdown("2*16 **or** 3*14"));
  await sendAndFail();
  expect(replies.map(({ body }) => body)).toEqual(["2\\*16 or 3\\*14", "2\\*16 **or** 3\\*14"]);
});

test("the editor shrinks to the room over the keyboard, and is scrolled there", async () => {
  const editor = await openEditor();
  const page = screen.UNSAFE_getByType(ScrollView);
  const layOut = (view, layout) => fireEvent(view, "layout", { nativeEvent: { layout } });
  layOut(screen.getByText("Text"), { y: 300, height: 240 });
  fireEvent(editor, "focus");
  layOut(page, { height: 200 });
  expect(page.instance.scrollTo).toHaveBeenLastCalledWith({ y: 348 });
  expect(nativeEditor().style.maxHeight).toBeLessThan(150);
});

test("a reply keeps its id through a failure and a restart, and a double tap sends it once", async () => {
  fireEvent.changeText(await openEditor(), "See you at nine");
  await sendAndFail();

  expect((await openEditor()).props.value).toBe("See you at nine");
  outcome = { id: replies[0].id };
  fireEvent.press(screen.getByLabelText("Post reply"));
  fireEvent.press(screen.getByLabelText("Post reply"));
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalled(), PATIENT);
  expect(replies).toEqual([replies[0], replies[0]]);
  screen.unmount();
  expect((await openEditor()).props.value).toBe("");
});

test("new words over a kept draft are a new post, and another account sees no draft", async () => {
  fireEvent.changeText(await openEditor(), "See you at nine");
  await sendAndFail();
  fireEvent.changeText(await openEditor(), "Something else");
  await sendAndFail();
  expect(replies[1].id).not.toBe(replies[0].id);
  expect((await openEditor({ ...ME, id: "another" })).props.value).toBe("");
});
