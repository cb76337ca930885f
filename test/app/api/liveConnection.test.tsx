import { setOnline } from "@/api/connection";
import { signInState } from "@/api/signIn";
import { useApi } from "@/hooks/useApi";
import { useLiveConnection } from "@/hooks/useLiveConnection";
import { messagesApi } from "@domain/messages/api";
import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { answerRequests, ME, Providers, refusal, signInAs } from "@test/support/app";
import { act, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";

let sockets;

class FakeSocket {
  static OPEN = 1;
  readyState = 1;
  send = jest.fn();
  close = jest.fn();

  constructor(url, protocols) {
    sockets.push(Object.assign(this, { url, protocols, openedAt: Date.now() }));
  }

  receive(event) {
    this.onmessage({ data: JSON.stringify(event) });
  }
}

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function connect(useMore = () => undefined) {
  const hook = renderHook(() => [useLiveConnection(), useMore()][1], { wrapper: Providers });
  await pass(0);
  return hook;
}

async function moveTo(state) {
  AppState.currentState = state;
  await act(async () => AppState.addEventListener.mock.calls.at(-1)[1](state));
  await pass(0);
}

beforeEach(async () => {
  sockets = [];
  globalThis.WebSocket = FakeSocket;
  answerRequests(() => ME);
  await signInAs();
  jest.useFakeTimers();
});
afterEach(() => void jest.useRealTimers());

test("it beats every 20 seconds, and replaces a connection that stops answering", async () => {
  await connect();
  const [first] = sockets;
  expect(first).toMatchObject({
    url: expect.stringMatching(/^ws.*\/api\/socket$/),
    protocols: ["nefes.v1", "bearer.access-1"],
  });
  first.receive({ type: "ready" });
  await pass(20_000);
  first.receive({ type: "heartbeat" });
  await pass(19_999);
  expect(first.send.mock.calls).toEqual([['{"type":"heartbeat"}']]);

  await pass(1 + 10_000 + 500);
  expect(first.send).toHaveBeenCalledTimes(2);
  expect(first.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test("it waits longer after each failure, up to 15 seconds, but not once the network is back", async () => {
  await connect();
  const pauses = [];
  for (let failures = 0; failures < 8; failures++) {
    const lostAt = Date.now();
    sockets.at(-1).onclose();
    while (sockets.length === failures + 1) await pass(250);
    pauses.push(sockets.at(-1).openedAt - lostAt);
  }
  expect(pauses[0]).toBeLessThanOrEqual(500);
  expect(pauses[7]).toBeGreaterThanOrEqual(7500);
  expect(pauses[7]).toBeLessThanOrEqual(15_000);

  setOnline(false);
  sockets.at(-1).onclose();
  setOnline(true);
  await pass(0);
  expect(sockets).toHaveLength(10);
});

test("a refused handshake is tried again with a fresh token", async () => {
  answerRequests(({ path, token }) => {
    if (path === "/auth/refresh") return { user: ME, accessToken: "fresh", refreshToken: "next" };
    return token === "fresh" ? ME : refusal(401, "unauthorized");
  });
  await connect();
  sockets[0].onclose();
  await pass(500);
  expect(sockets[1].protocols).toContain("bearer.fresh");
});

test("a sign-in that was ended elsewhere signs this phone out", async () => {
  answerRequests(({ path }) => refusal(401, path === "/auth/refresh" ? "sign_in_ended" : "unauthorized"));
  await connect();
  sockets[0].onclose();
  await pass(500);
  expect(signInState.me).toBeNull();
  expect(sockets).toHaveLength(1);
});

test("a phone closes cleanly in the background, and connects again in front", async () => {
  await connect();
  await moveTo("inactive");
  expect(sockets[0].close).not.toHaveBeenCalled();
  await moveTo("background");
  await pass(60_000);
  expect(sockets[0].close.mock.calls).toEqual([[1000]]);
  expect(sockets).toHaveLength(1);
  await moveTo("active");
  expect(sockets).toHaveLength(2);
});

test("a socket that opens after it was given up is closed again", async () => {
  (await connect()).unmount();
  sockets[0].onopen();
  expect(sockets[0].close).toHaveBeenCalledTimes(2);
});

test("a first load that was under way when the socket connected is fetched again", async () => {
  let count = 0;
  answerRequests(() => new Promise((resolve) => setTimeout(resolve, 100, { count })));
  const { result } = await connect(function useCount() {
    return useApi(messagesApi.unread, {}).data;
  });
  count = 1;
  sockets[0].receive({ type: "ready" });
  await pass(1000);
  expect(result.current).toEqual({ count: 1 });
});
