import MediaThumb from "@/media/components/MediaThumb";
import MediaViewer from "@/media/components/MediaViewer";
import { isUploaded, type MediaItem } from "@/media/items";
import { PRESSED } from "@/ui/theme";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

/** Rows of three under a first row that takes the rest, so that no row has a gap. */
function inRows<Item>(items: readonly Item[]): Item[][] {
  const first = items.length % 3 || 3;
  return items.length === 0 ? [] : [items.slice(0, first), ...inRows(items.slice(first))];
}

/** A picture alone in its row keeps its shape, within reason. */
function shapeOf(item: MediaItem, row: MediaItem[]): number {
  if (row.length > 1) return 1;
  return isUploaded(item) ? Math.min(16 / 9, Math.max(4 / 5, item.width / item.height)) : 4 / 3;
}

/** A mosaic of photos and videos, each of which opens the viewer. */
export default function MediaGallery({ items }: { items: readonly MediaItem[] }) {
  const { t } = useTranslation("media");
  const [opened, setOpened] = useState<number | null>(null);
  if (items.length === 0) return null;

  return (
    <>
      <View style={styles.mosaic}>
        {inRows(items).map((row, rowNumber) => (
          <View key={rowNumber} style={styles.row}>
            {row.map((item) => (
              <Pressable
                key={item.id}
                role="button"
                aria-label={t("open", { name: t(item.kind, { number: items.indexOf(item) + 1 }) })}
                onPress={() => setOpened(items.indexOf(item))}
                style={({ pressed }) => [
                  styles.tile,
                  { aspectRatio: shapeOf(item, row) },
                  pressed && PRESSED,
                ]}
              >
                <MediaThumb item={item} />
              </Pressable>
            ))}
          </View>
        ))}
      </View>
      {opened !== null && <MediaViewer items={items} index={opened} onShow={setOpened} />}
    </>
  );
}

const styles = StyleSheet.create({
  mosaic: { alignSelf: "stretch", gap: 3, borderRadius: 14, overflow: "hidden" },
  row: { flexDirection: "row", gap: 3 },
  tile: { flex: 1 },
});
