import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { leaveAccount } from "@/api/signIn";
import * as guestLayout from "@/app/(guest)/_layout";
import * as memberLayout from "@/app/(member)/_layout";
import * as topicRoute from "@/app/(member)/topics/[id]/index";
import { signInAs } from "@test/support/app";
import { act, render, screen } from "@testing-library/react-native";
import { addEventListener, getLinkingURL } from "expo-linking";
import { ExpoRoot, router, Stack } from "expo-router";
import { Linking, Text } from "react-native";

const mockScreen = (words) => <Text>{words}</Text>;
const mockStack = () => <Stack />;
jest.mock("@/shell/components/MemberFrame", () => () => mockStack());
jest.mock("@/shell/laterParts", () => ({
  TopicScreen: ({ topicId, linked }) => mockScreen(`${topicId} at ${linked.post}`),
}));
jest.mock("expo-linking", () => ({
  createURL: (path) => `nefes://${path}`,
  getLinkingURL: jest.fn(),
  addEventListener: jest.fn(),
}));

const ROUTES = {
  "./_layout.tsx": { default: mockStack },
  "./(guest)/_layout.tsx": guestLayout,
  "./(guest)/welcome.tsx": { default: () => mockScreen("Welcome") },
  "./(member)/_layout.tsx": memberLayout,
  "./(member)/(tabs)/_layout.tsx": { default: () => mockStack() },
  "./(member)/(tabs)/index.tsx": { default: () => mockScreen("Home") },
  "./(member)/topics/[id]/index.tsx": topicRoute,
};
const context = Object.assign((file) => ROUTES[file], { keys: () => Object.keys(ROUTES) });
const see = async (words) => expect(await screen.findByText(words, {}, { timeout: 20_000 })).toBeTruthy();

function launch(url) {
  getLinkingURL.mockReturnValue(url);
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(url);
  render(<ExpoRoot context={context} />);
}

const tapLink = (url) => act(() => addEventListener.mock.lastCall[1]({ url }));

async function seeTopicOverHome() {
  await see("a-topic at a-post");
  act(() => router.back());
  await see("Home");
}

beforeEach(() => leaveAccount());

test("a guest who came by no link gets Home after signing in", async () => {
  launch(null);
  await see("Welcome");
  await act(() => signInAs());
  await see("Home");
});

describe.each(["https://nefes.example/", "nefes://"])("a topic link under %s", (origin) => {
  const link = `${origin}topics/a-topic?post=a-post`;

  test("starts the app at that post", async () => {
    await signInAs();
    launch(link);
    await seeTopicOverHome();
  });

  test("opens in the running app", async () => {
    await signInAs();
    launch(null);
    await see("Home");
    await tapLink(link);
    await seeTopicOverHome();
  });

  test.each(["closed", "running"])("waits for a guest to sign in, with the app %s", async (state) => {
    launch(state === "closed" ? link : null);
    await see("Welcome");
    if (state === "running") await tapLink(link);
    await see("Welcome");
    await act(() => signInAs());
    await seeTopicOverHome();
  });
});
