import { memberKeys } from "@/device/memberStorage";
import Chat from "@/messages/components/Chat";
import { useMessageWatch } from "@/messages/hooks/useMessageWatch";
import { beforeEach, expect, jest, test } from "@jest/globals";
import { answerRequests, ME, refusal, renderInApp, signInAs } from "@test/support/app";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));
jest.mock("@/media/components/MediaGallery", () => () => null);
jest.mock("@/media/components/AttachmentTray", () => () => null);
jest.mock("@/media/pickMedia", () => ({}));
jest.mock("@/media/uploadMedia", () => ({}));

const ECE = { ...ME, id: "ece", username: "ece" };
const CONVERSATION = { id: "chat", partner: ECE, writable: true, partnerReadSeq: 0 };
const stored = (fields) => ({ conversationId: "chat", seq: 1, sentAt: "2026-07-05T09:00:00Z", ...fields });
const pageOf = (...items) => ({ items, nextCursor: null });

function OpenApp() {
  useMessageWatch();
  return <Chat conversation={CONVERSATION} />;
}

beforeEach(() => {
  AppState.currentState = "active";
  return signInAs();
});

test("a failed message stays on the phone for its own account, and is retried under the same id", async () => {
  const failed = answerRequests(({ method }) => (method === "GET" ? pageOf() : refusal(500, "internal")));
  renderInApp(<OpenApp />);
  await screen.findByText(/starts here/);
  fireEvent.changeText(screen.getByLabelText("Write a message"), "Running late ");
  fireEvent.press(screen.getByLabelText("Send"));
  await screen.findByLabelText("Try again");
  screen.unmount();

  renderInApp(<OpenApp />, ECE);
  await screen.findByText(/starts here/);
  expect(screen.queryByText("Running late")).toBeNull();
  screen.unmount();

  const retried = answerRequests(({ body }) => (body ? stored({ ...body, senderId: ME.id }) : pageOf()));
  renderInApp(<OpenApp />);
  fireEvent.press(await screen.findByLabelText("Try again"));
  await screen.findByLabelText("Sent");
  expect(retried.find(({ body }) => body)).toEqual(failed.find(({ body }) => body));
  await waitFor(async () => expect(await memberKeys(ME.id)).toEqual([]));
});

test.each([
  ["active", [{ upToSeq: 1 }]],
  ["background", []],
])("an open chat marks messages read only in front (%s)", async (state, marks) => {
  AppState.currentState = state;
  const requests = answerRequests(() => pageOf(stored({ id: "m1", senderId: ECE.id, body: "Ready?" })));
  renderInApp(<OpenApp />);
  await screen.findByText("Ready?");
  await waitFor(() => expect(requests.flatMap(({ body }) => body ?? [])).toEqual(marks));
});
