import QuoteBlock from "@/forum/components/QuoteBlock";
import { useApi } from "@/hooks/useApi";
import IconButton from "@/ui/IconButton";
import Text from "@/ui/Text";
import { forumApi } from "@domain/forum/api";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export default function QuotePreview({ postId, onRemove }: { postId: string; onRemove: () => void }) {
  const { t } = useTranslation("forum");
  const quote = useApi(forumApi.post, { params: { id: postId } }, { gcTime: 0 }).data;
  return (
    <View style={styles.preview}>
      <View style={styles.quote}>
        {quote ? <QuoteBlock quote={quote} /> : <Text color="muted">{t("quote.pending")}</Text>}
      </View>
      <IconButton icon="close" label={t("quote.remove")} color="muted" onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: "row", alignItems: "center", marginRight: -8 },
  quote: { flex: 1 },
});
