import { useMediaSources } from "@/media/hooks/useMediaSources";
import { clipLength, type MediaItem } from "@/media/items";
import Icon from "@/ui/Icon";
import Text from "@/ui/Text";
import { themedSheet } from "@/ui/theme";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";

type Props = {
  item: MediaItem;
  /** The side of a rounded square. Without it the picture fills its parent. */
  size?: number;
};

const ROOM_FOR_LENGTH = 72;

export default function MediaThumb({ item, size }: Props) {
  const styles = useSheet();
  const { preview } = useMediaSources(item);
  const showsLength = size === undefined || size >= ROOM_FOR_LENGTH;
  return (
    <View
      aria-hidden
      style={[styles.frame, size ? { width: size, height: size, borderRadius: 12 } : styles.filling]}
    >
      {item.kind === "photo" && <Icon name="photo" color="muted" />}
      {preview && <Image source={preview} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
      {item.kind === "video" && (
        <View style={styles.play}>
          <Icon name="play" color="onSea" size={20} />
          {showsLength && item.durationS ? (
            <Text variant="caption" color="onSea" style={styles.length}>
              {clipLength(item.durationS)}
            </Text>
          ) : null}
        </View>
      )}
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  frame: {
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.mutedTint,
  },
  filling: { flex: 1 },
  play: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "center",
    padding: 5,
    borderRadius: 999,
    backgroundColor: "rgba(0, 0, 0, 0.65)",
  },
  length: { marginLeft: 1, marginRight: 6 },
}));
