import { beforeEach, expect, jest, test } from "@jest/globals";
import { readTokens, signInState } from "@/api/signIn";
import { log } from "@/device/log";
import { memberKey, memberKeys } from "@/device/memberStorage";
import { leaveNefes } from "@/privacy/leaving";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { answerRequests, ME, refusal, signInAs } from "@test/support/app";
import { Image } from "expo-image";

const mockFolders = new Set();

jest.mock("@/media/uploadMedia", () => ({}));
jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "cache", document: "documents" },
  Directory: function (...parts) {
    return { exists: mockFolders.has(parts.join("/")), delete: () => mockFolders.delete(parts.join("/")) };
  },
}));

beforeEach(async () => {
  await signInAs();
  for (const id of [ME.id, "other"]) {
    mockFolders.add(`documents/media/${id}`).add("cache/saved-files");
    await AsyncStorage.setItem(memberKey(id, "dive.1"), "{}");
  }
});

const leave = () => leaveNefes(ME.id, { password: "secret" });

test("the member's tokens, records, kept photos and last export go, and another account's stay", async () => {
  answerRequests(() => ({ status: "pending" }));
  await leave();
  expect([signInState.me, await readTokens()]).toEqual([null, null]);
  expect(await memberKeys(ME.id)).toEqual([]);
  expect(await memberKeys("other")).toHaveLength(1);
  expect([...mockFolders]).toEqual(["documents/media/other"]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test("a store that fails does not keep the files on the phone", async () => {
  answerRequests(() => ({ status: "pending" }));
  jest.spyOn(log, "warn").mockImplementationOnce(() => {});
  AsyncStorage.multiRemove.mockRejectedValueOnce(new Error("disk I/O error"));
  await leave();
  expect([...mockFolders]).toEqual(["documents/media/other"]);
});

test.each([
  ["is refused", () => refusal(409, "session_open")],
  [
    "never arrives",
    ({ path }) => (path === "/me" ? ME : Promise.reject(new TypeError("Network request failed"))),
  ],
])("a request that %s clears nothing", async (_name, answer) => {
  answerRequests(answer);
  await expect(leave()).rejects.toThrow();
  await new Promise((resolve) => setTimeout(resolve));
  expect(signInState.me.id).toBe(ME.id);
  expect(await memberKeys(ME.id)).toHaveLength(1);
  expect(mockFolders.size).toBe(3);
});
