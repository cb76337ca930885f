import MediaThumb from "@/media/components/MediaThumb";
import Icon from "@/ui/Icon";
import { PRESSED, themedSheet } from "@/ui/theme";
import type { Media } from "@domain/media/api";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

type Props = { photos: Media[]; chosenIds: string[]; onChange: (chosenIds: string[]) => void };

export default function PhotoChoice({ photos, chosenIds, onChange }: Props) {
  const { t } = useTranslation("forum");
  const styles = useSheet();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const chosen = chosenIds.includes(photo.id);
        return (
          <Pressable
            key={photo.id}
            role="checkbox"
            aria-checked={chosen}
            aria-label={t("share.photo", { number: index + 1 })}
            onPress={() =>
              onChange(chosen ? chosenIds.filter((id) => id !== photo.id) : [...chosenIds, photo.id])
            }
            style={({ pressed }) => pressed && PRESSED}
          >
            <MediaThumb item={photo} size={104} />
            <View style={[styles.tick, chosen && styles.ticked]}>
              {chosen && <Icon name="check" color="onFill" size={18} />}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  tick: {
    position: "absolute",
    top: 6,
    right: 6,
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.onSea,
    backgroundColor: colors.seaGlass,
  },
  ticked: { backgroundColor: colors.action },
}));
