import AttachmentTray from "@/media/components/AttachmentTray";
import { useAttachments } from "@/media/hooks/useAttachments";
import { dialogState } from "@/ui/dialogs";
import { beforeEach, expect, test } from "@jest/globals";
import { answerRequests, ME, refusal, renderInApp, signInAs } from "@test/support/app";
import { catchUploads } from "@test/support/uploads";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Text } from "react-native";
import { Image } from "react-native-compressor";

jest.mock("expo-image-picker", () => ({
  ...jest.requireActual("expo-image-picker"),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-video-thumbnails", () => ({
  getThumbnailAsync: async () => ({ uri: "file:///poster.jpg" }),
}));
jest.mock("react-native-compressor", () => ({
  Image: { compress: jest.fn(async (uri) => `${uri}.small`) },
  Video: { compress: async (uri) => `${uri}.small` },
}));
jest.mock("expo-file-system", () => ({
  File: function (uri) {
    this.size = uri.includes("huge") ? 2 ** 27 : 1000;
  },
}));
jest.useFakeTimers();

const PHOTO = { uri: "file:///a.heic", type: "image" };
const VIDEO = { uri: "file:///b.mov", type: "video", duration: 42_000 };
const UPLOADED = { id: "m1", kind: "photo", url: "/full?expires=9999999999", thumbnailUrl: "/thumbnail" };

function Form() {
  const attachments = useAttachments();
  return (
    <>
      <AttachmentTray attachments={attachments} />
      <Text>{attachments.blocked ? "blocked" : `ready ${attachments.mediaIds}`}</Text>
    </>
  );
}

let uploads;
beforeEach(async () => {
  uploads = catchUploads();
  await signInAs();
  renderInApp(<Form />);
});

async function pick(...assets) {
  launchImageLibraryAsync.mockResolvedValue({ assets });
  fireEvent.press(screen.getByLabelText("Add photo or video"));
  await act(() => dialogState.queue.shift().actions[0].onPress());
}

async function uploadNumber(number) {
  await waitFor(() => expect(uploads).toHaveLength(number));
  return uploads.at(-1);
}

test("a video is sent compressed, with its poster and its progress", async () => {
  await pick(VIDEO);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 10, preferredAssetRepresentationMode: "compatible" }),
  );
  const request = await uploadNumber(1);
  expect(request.parts).toMatchObject([
    {
      fieldName: "file",
      uri: "file:///b.mov.small",
      headers: { "content-type": "application/octet-stream" },
    },
    { fieldName: "poster", uri: "file:///poster.jpg" },
  ]);
  act(() => request.upload.onprogress({ loaded: 1, total: 2 }));
  expect(screen.getByRole("progressbar", { value: { now: 75 } })).toBeTruthy();
  request.answer(UPLOADED);
  expect(await screen.findByText("ready m1")).toBeTruthy();
});

test("a failed upload blocks the form until it is retried, also across an expired token", async () => {
  answerRequests(() => ({ user: ME, accessToken: "access-2", refreshToken: "refresh-2" }));
  await pick(PHOTO);
  (await uploadNumber(1)).onerror();
  await screen.findByText("An upload failed");
  expect(screen.getByText("blocked")).toBeTruthy();

  fireEvent.press(screen.getByLabelText("Retry upload"));
  (await uploadNumber(2)).answer(refusal(401, "unauthorized"));
  const again = await uploadNumber(3);
  expect(again.headers.Authorization).toBe("Bearer access-2");
  again.answer(UPLOADED);
  expect(await screen.findByText("ready m1")).toBeTruthy();
});

test("a photo that cannot be compressed is sent as it is, and removing it stops the upload", async () => {
  Image.compress.mockRejectedValueOnce(new Error("No codec"));
  await pick(PHOTO);
  const request = await uploadNumber(1);
  expect(request.parts).toMatchObject([{ uri: PHOTO.uri }]);
  await act(async () => fireEvent.press(screen.getByLabelText("Remove: Photo 1")));
  expect(request.aborted).toBe(true);
  expect(screen.getByText("ready")).toBeTruthy();
});

test("an upload that stops moving is given up", async () => {
  await pick(PHOTO);
  await uploadNumber(1);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  expect(screen.getByText(/taking too long/)).toBeTruthy();
});

test("a video that is too long, or too large even when compressed, is never sent", async () => {
  await pick({ ...VIDEO, duration: 61_000 }, { ...VIDEO, uri: "file:///huge.mov" });
  expect(await screen.findByText(/60 seconds at most/)).toBeTruthy();
  expect(await screen.findByText(/100 MB at most/)).toBeTruthy();
  expect(uploads).toEqual([]);
});
