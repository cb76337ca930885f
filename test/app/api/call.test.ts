import { call, callAs } from "@/api/call";
import { linkState } from "@/api/connection";
import { readTokens, signInState } from "@/api/signIn";
import { accountApi } from "@domain/account/api";
import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { answerRequests, ME, refusal, signInAs } from "@test/support/app";
import { getItemAsync, setItemAsync } from "expo-secure-store";

beforeEach(() => signInAs());
afterEach(() => void jest.useRealTimers());

const expired = refusal(401, "unauthorized");

test("calls that find the token expired together share one refresh", async () => {
  const requests = answerRequests(({ path, token }) => {
    if (path === "/auth/refresh") return { user: ME, accessToken: "access-2", refreshToken: "refresh-2" };
    return token === "access-2" ? ME : expired;
  });
  expect(await Promise.all([call(accountApi.me), call(accountApi.me)])).toEqual([ME, ME]);
  expect(requests.filter(({ path }) => path === "/auth/refresh")).toHaveLength(1);
  expect(await readTokens()).toMatchObject({ refreshToken: "refresh-2" });
});

test("a refused refresh signs the member out", async () => {
  answerRequests(({ path }) => (path === "/auth/refresh" ? refusal(401, "sign_in_ended") : expired));
  await expect(call(accountApi.me)).rejects.toMatchObject({ code: "unauthorized" });
  expect(signInState.me).toBeNull();
  expect(await readTokens()).toBeNull();
});

test.each([
  ["no connection", () => Promise.reject(new TypeError("Network request failed"))],
  ["a Wi-Fi portal's 401", () => ({ refusedWith: 401 })],
])("%s during a refresh signs nobody out", async (_name, answerRefresh) => {
  answerRequests(({ path }) => (path === "/auth/refresh" ? answerRefresh() : expired));
  await expect(call(accountApi.me)).rejects.toMatchObject({ code: "offline" });
  expect(signInState.me.id).toBe(ME.id);
  expect(linkState.online).toBe(false);
});

test("a keychain that cannot be read signs nobody out", async () => {
  getItemAsync.mockRejectedValueOnce(new Error("locked"));
  await expect(call(accountApi.me)).rejects.toThrow("locked");
  expect(signInState.me.id).toBe(ME.id);
});

test("tokens stay readable while the phone is locked", () => {
  expect(setItemAsync).toHaveBeenLastCalledWith("nefes.tokens", expect.any(String), {
    keychainAccessible: "after first unlock",
  });
});

test("one member's work is never sent as another", async () => {
  const requests = answerRequests(() => ME);
  await expect(callAs("someone-else", accountApi.me, {})).rejects.toMatchObject({ code: "unauthorized" });
  expect(requests).toEqual([]);
});

test("a slow server is given up on after 15 seconds", async () => {
  jest.useFakeTimers();
  answerRequests(
    (_request, signal) => new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
  );
  const failed = jest.fn();
  call(accountApi.me).catch(failed);
  await jest.advanceTimersByTimeAsync(14_900);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(200);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: "timeout" }));
});
