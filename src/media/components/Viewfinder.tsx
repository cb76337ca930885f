import type { ShotRequest } from "@/media/camera";
import Darkroom from "@/media/components/Darkroom";
import { clipLength, type Shot } from "@/media/items";
import Callout from "@/ui/Callout";
import IconButton from "@/ui/IconButton";
import { PRESSED, TAP_SIZE } from "@/ui/theme";
import { MAX_VIDEO_S } from "@domain/media/limits";
import { CameraView, type CameraType } from "expo-camera";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

async function photograph(camera: CameraView): Promise<Shot[]> {
  const { uri } = await camera.takePictureAsync();
  return [{ uri, kind: "photo", durationS: null }];
}

async function film(camera: CameraView, onElapsed: (seconds: number) => void): Promise<Shot[]> {
  const startedAt = Date.now();
  const elapsedS = () => Math.min(MAX_VIDEO_S, (Date.now() - startedAt) / 1000);
  const ticker = setInterval(() => onElapsed(elapsedS()), 1000);
  const video = await camera.recordAsync({ maxDuration: MAX_VIDEO_S }).finally(() => clearInterval(ticker));
  return video ? [{ uri: video.uri, kind: "video", durationS: elapsedS() }] : [];
}

export default function Viewfinder({ kind, answer }: ShotRequest) {
  const { t } = useTranslation("media");
  const camera = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>("back");
  const [stage, setStage] = useState<"starting" | "ready" | "shooting" | "failed">("starting");
  const [elapsedS, setElapsedS] = useState(0);
  const isFilming = stage === "shooting" && kind === "video";
  const isWaiting = stage === "starting" || (stage === "shooting" && kind === "photo");

  function pressShutter() {
    if (!camera.current) return;
    if (isFilming) return camera.current.stopRecording();
    setStage("shooting");
    const shots = kind === "photo" ? photograph(camera.current) : film(camera.current, setElapsedS);
    shots.then(answer, () => setStage("failed"));
  }

  return (
    <Darkroom
      name={t("camera.title")}
      caption={kind === "video" ? `${clipLength(elapsedS)} / ${clipLength(MAX_VIDEO_S)}` : ""}
      onClose={() => answer([])}
      controls={
        <>
          <View style={styles.balance} />
          <Pressable
            role="button"
            aria-label={t(isFilming ? "camera.stop" : kind === "photo" ? "takePhoto" : "recordVideo")}
            disabled={isWaiting}
            onPress={pressShutter}
            style={({ pressed }) => [styles.shutter, (pressed || isWaiting) && PRESSED]}
          >
            <View style={isFilming ? styles.square : styles.disc} />
          </Pressable>
          <IconButton
            icon="flipCamera"
            label={t("camera.flip")}
            fill="panel"
            disabled={stage === "shooting"}
            onPress={() => setFacing(facing === "back" ? "front" : "back")}
          />
        </>
      }
    >
      <CameraView
        ref={camera}
        facing={facing}
        mode={kind === "photo" ? "picture" : "video"}
        mute={kind === "photo"}
        videoQuality="1080p"
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => setStage((now) => (now === "starting" ? "ready" : now))}
        onMountError={() => setStage("failed")}
        style={styles.picture}
      />
      {stage === "failed" && <Callout announce tone="caution" text={t("camera.failed")} />}
    </Darkroom>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1 },
  balance: { width: TAP_SIZE },
  shutter: {
    width: 76,
    height: 76,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 999,
    borderWidth: 4,
    borderColor: "white",
  },
  disc: { width: 60, height: 60, borderRadius: 999, backgroundColor: "white" },
  square: { width: 30, height: 30, borderRadius: 6, backgroundColor: "white" },
});
