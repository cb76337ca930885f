import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { saveDownload } from "@/api/download";
import { privacyApi } from "@domain/privacy/api";
import { ME, signInAs } from "@test/support/app";
import { shareAsync } from "expo-sharing";

const mockDisk = new Map();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  Directory: function (parent, name) {
    return { uri: `${parent}/${name}`, exists: mockDisk.size > 0, delete: () => mockDisk.clear() };
  },
  File: function (folder, name) {
    const uri = `${folder.uri}/${name}`;
    return {
      uri,
      create: () => mockDisk.set(uri, []),
      writableStream: () =>
        new globalThis.WritableStream({ write: (chunk) => void mockDisk.get(uri).push(...chunk) }),
    };
  },
}));

beforeEach(async () => {
  shareAsync.mockClear();
  mockDisk.clear();
  await signInAs();
});
afterEach(() => void jest.useRealTimers());

/** Each step gives the next chunk of a four-byte file. */
function fileAnswer(steps, type = "application/zip") {
  const headers = new Map([
    ["Content-Type", type],
    ["Content-Length", "4"],
  ]);
  const body = new ReadableStream({
    pull: async (stream) =>
      steps.length > 0 ? stream.enqueue(Uint8Array.from(await steps.shift()())) : stream.close(),
  });
  return { ok: true, status: 200, headers, body };
}
const jsonAnswer = (status, body) => ({ ok: status === 200, status, text: async () => JSON.stringify(body) });

function download(answer, extra = {}) {
  globalThis.fetch = jest.fn(async (url, request) => answer({ url, ...request }));
  return saveDownload(
    privacyApi.exportZip,
    {},
    { fileName: "export.zip", mimeType: "application/zip", ...extra },
  );
}

test("a download is written chunk by chunk, replaces the last one, and is shared", async () => {
  mockDisk.set("file:///cache/saved-files/older.json", [9]);
  const onProgress = jest.fn();
  await download(() => fileAnswer([() => [1], () => [2, 3, 4]]), { onProgress });
  expect([...mockDisk]).toEqual([["file:///cache/saved-files/export.zip", [1, 2, 3, 4]]]);
  expect(onProgress.mock.calls).toEqual([[0.25], [1]]);
  expect(shareAsync).toHaveBeenCalledWith(
    "file:///cache/saved-files/export.zip",
    expect.objectContaining({ mimeType: "application/zip" }),
  );
});

test("an expired token is refreshed first", async () => {
  await download(({ url, headers }) => {
    if (url.endsWith("/auth/refresh"))
      return jsonAnswer(200, { user: ME, accessToken: "fresh", refreshToken: "next" });
    if (headers.Authorization === "Bearer fresh") return fileAnswer([() => [1, 2, 3, 4]]);
    return jsonAnswer(401, { error: { code: "unauthorized" } });
  });
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ["a lost connection", "offline", () => fileAnswer([() => [1], () => Promise.reject(new Error("reset"))])],
  ["a Wi-Fi portal's page", "offline", () => fileAnswer([() => [1, 2, 3, 4]], "text/html")],
  ["a refusal", "rate_limited", () => jsonAnswer(429, { error: { code: "rate_limited" } })],
])("%s leaves no file and shares nothing", async (_name, code, answer) => {
  await expect(download(answer)).rejects.toMatchObject({ code });
  expect(mockDisk.size).toBe(0);
  expect(shareAsync).not.toHaveBeenCalled();
});

test("a slow download goes on, and one that falls silent for 30 seconds is given up", async () => {
  jest.useFakeTimers();
  const slowly = () => new Promise((resolve) => setTimeout(resolve, 20_000, [1]));
  const failed = jest.fn();
  download(({ signal }) =>
    fileAnswer([
      slowly,
      slowly,
      () => new Promise((_resolve, reject) => signal.addEventListener("abort", reject)),
    ]),
  ).catch(failed);
  await jest.advanceTimersByTimeAsync(69_000);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(2000);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: "timeout" }));
  expect(mockDisk.size).toBe(0);
});
