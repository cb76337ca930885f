import { shoot } from "@/media/camera";
import CameraHost from "@/media/components/CameraHost";
import { dialogState } from "@/ui/dialogs";
import { beforeEach, expect, test } from "@jest/globals";
import { renderInApp } from "@test/support/app";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Camera, CameraView } from "expo-camera";
import { Linking, Modal } from "react-native";

jest.mock("expo-camera", () => {
  class CameraView extends jest.requireActual("react").Component {
    componentDidMount = () => this.props.onCameraReady();
    takePictureAsync = async () => ({ uri: `file:///${this.props.facing}.jpg` });
    recordAsync = (options) =>
      new Promise(
        (resolve) => (this.stopRecording = () => resolve({ uri: `file:///${options.maxDuration}.mov` })),
      );
    render = () => null;
  }
  return {
    CameraView,
    Camera: { requestCameraPermissionsAsync: jest.fn(), requestMicrophonePermissionsAsync: jest.fn() },
  };
});

beforeEach(() => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  Camera.requestMicrophonePermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  renderInApp(<CameraHost />);
});

async function press(label) {
  const button = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(button));
}

test("a photo is taken with either camera, and needs no microphone", async () => {
  const shots = shoot("photo");
  await press("Switch camera");
  await press("Take a photo");
  expect(await shots).toEqual([{ uri: "file:///front.jpg", kind: "photo", durationS: null }]);
  expect(Camera.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
});

test("a video is recorded with the limit of 60 seconds", async () => {
  const shots = shoot("video");
  await press("Record a video");
  await press("Stop recording");
  expect(await shots).toMatchObject([{ uri: "file:///60.mov", kind: "video" }]);
});

test("the back button closes the camera with nothing", async () => {
  const shots = shoot("photo");
  await screen.findByLabelText("Take a photo");
  await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), "requestClose"));
  expect(await shots).toEqual([]);
});

test("a refusal is accepted", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  expect(await shoot("video")).toEqual([]);
  expect(Camera.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
});

test("after a refusal for good, the way leads to the settings", async () => {
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  const shots = shoot("video");
  await screen.findByText("Nefes needs the camera and microphone for this");
  await act(async () => dialogState.queue.shift().answer(true));
  expect(await shots).toEqual([]);
  expect(Linking.openSettings).toHaveBeenCalled();
});
