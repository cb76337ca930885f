import MediaGallery from "@/media/components/MediaGallery";
import { beforeEach, expect, test } from "@jest/globals";
import { renderInApp, signInAs } from "@test/support/app";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { VideoView } from "expo-video";
import { Modal } from "react-native";

jest.mock("expo-video", () => ({
  VideoView: () => null,
  useVideoPlayer(uri) {
    const { EventEmitter } = jest.requireActual("expo");
    const create = () => Object.assign(new EventEmitter(), { uri, play: jest.fn() });
    return jest.requireActual("react").useState(create)[0];
  },
}));
jest.useFakeTimers();

const VIDEO = {
  id: "m1",
  kind: "video",
  url: "/full?expires=9999999999",
  thumbnailUrl: "/thumbnail",
  width: 320,
  height: 240,
  durationS: 7,
};

const shownPlayer = () => waitFor(() => screen.UNSAFE_getByType(VideoView).props.player);
const report = (player, status) => act(async () => player.emit("statusChange", { status }));

beforeEach(async () => {
  await signInAs();
  renderInApp(<MediaGallery items={[VIDEO]} />);
  await act(async () => fireEvent.press(screen.getByLabelText("Open: Video 1")));
});

test("a video starts once it is ready, not again after a seek, and ends with the back button", async () => {
  const player = await shownPlayer();
  expect(player.uri).toMatch(/^http.*\/full\?expires=/);
  for (const status of ["loading", "readyToPlay", "loading", "readyToPlay"]) await report(player, status);
  expect(player.play).toHaveBeenCalledTimes(1);

  fireEvent(screen.UNSAFE_getAllByType(Modal)[0], "requestClose");
  expect(screen.UNSAFE_queryByType(VideoView)).toBeNull();
});

test("a video that fails says so, and is tried again with a new player", async () => {
  const failed = await shownPlayer();
  await report(failed, "error");
  expect(screen.getByText(/cannot be shown right now/)).toBeTruthy();
  fireEvent.press(screen.getByLabelText("Try again"));
  expect(await shownPlayer()).not.toBe(failed);
});
