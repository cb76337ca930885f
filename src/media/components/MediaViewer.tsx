import { deferred } from "@/hooks/deferred";
import Darkroom from "@/media/components/Darkroom";
import ZoomablePhoto from "@/media/components/ZoomablePhoto";
import { useMediaSources } from "@/media/hooks/useMediaSources";
import type { MediaItem } from "@/media/items";
import EmptyState from "@/ui/EmptyState";
import IconButton from "@/ui/IconButton";
import Spinner from "@/ui/Spinner";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const usePlayer = deferred(() => import("@/media/components/ClipPlayer"));

function Slide({ item, onSwipe }: { item: MediaItem; onSwipe: (step: number) => void }) {
  const { t } = useTranslation(["media", "ui"]);
  const { full, preview } = useMediaSources(item);
  const player = usePlayer();
  const [failed, setFailed] = useState(false);
  const onFail = () => setFailed(true);

  if (failed) {
    const retry = { label: t("ui:retry"), onPress: () => setFailed(false) };
    return <EmptyState icon={item.kind} tone="muted" text={t("viewer.unavailable")} action={retry} />;
  }
  if (full && item.kind === "photo") {
    return <ZoomablePhoto source={full} preview={preview} onSwipe={onSwipe} onFail={onFail} />;
  }
  if (full && player) return <player.default uri={full.uri} onFail={onFail} />;
  return (
    <View style={styles.waiting}>
      <Spinner />
    </View>
  );
}

type Props = {
  items: readonly MediaItem[];
  index: number;
  /** Null closes the viewer. */
  onShow: (index: number | null) => void;
};

export default function MediaViewer({ items, index, onShow }: Props) {
  const { t } = useTranslation("media");
  const item = items[index];
  if (!item) return null;

  const turn = (step: number) => items[index + step] && onShow(index + step);
  const turner = (step: number, label: string) => (
    <View style={{ transform: [{ scaleX: step }] }}>
      <IconButton
        icon="forward"
        label={label}
        fill="panel"
        disabled={!items[index + step]}
        onPress={() => turn(step)}
      />
    </View>
  );
  const isOneOfMany = items.length > 1;
  return (
    <Darkroom
      name={t("viewer.title")}
      caption={isOneOfMany ? t("viewer.place", { number: index + 1, total: items.length }) : ""}
      onClose={() => onShow(null)}
      controls={
        isOneOfMany && (
          <>
            {turner(-1, t("viewer.previous"))}
            {turner(1, t("viewer.next"))}
          </>
        )
      }
    >
      <Slide key={item.id} item={item} onSwipe={turn} />
    </Darkroom>
  );
}

const styles = StyleSheet.create({ waiting: { flex: 1, justifyContent: "center" } });
