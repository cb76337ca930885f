import { useEventListener } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";

export default function ClipPlayer({ uri, onFail }: { uri: string; onFail: () => void }) {
  // A renewed link must not start the video again.
  const [firstUri] = useState(uri);
  const player = useVideoPlayer(firstUri);
  const hasStarted = useRef(false);

  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") onFail();
    if (status !== "readyToPlay" || hasStarted.current) return;
    hasStarted.current = true;
    player.play();
  });

  return <VideoView player={player} contentFit="contain" nativeControls playsInline style={styles.video} />;
}

const styles = StyleSheet.create({ video: { width: "100%", height: "100%" } });
