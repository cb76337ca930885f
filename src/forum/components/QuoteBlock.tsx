import { useRichTextReader } from "@/forum/hooks/useRichTextReader";
import Icon from "@/ui/Icon";
import Text from "@/ui/Text";
import { PRESSED, themedSheet } from "@/ui/theme";
import type { Quote } from "@domain/forum/records";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

/** With `onJump` it is a link to the original. */
export default function QuoteBlock({ quote, onJump }: { quote: Quote; onJump?: () => void }) {
  const { t } = useTranslation(["forum", "ui"]);
  const styles = useSheet();
  const reader = useRichTextReader();

  function words() {
    if (quote.body === null) return t(quote.deleted ? "post.deleted" : "post.removed");
    return quote.blocked ? t("post.blocked") : reader?.plainTextOf(quote.body);
  }

  const content = (
    <>
      <View style={styles.head}>
        <Icon name="quote" color="action" size={18} />
        <Text variant="caption" numberOfLines={1} style={styles.name}>
          {quote.author?.username ?? t("ui:deletedMember")}
        </Text>
        {onJump && (
          <Text variant="caption" color="action">
            {t("quote.original")}
          </Text>
        )}
      </View>
      <Text variant="small" color="muted" numberOfLines={4}>
        {words()}
      </Text>
    </>
  );
  if (!onJump) return <View style={styles.quote}>{content}</View>;
  return (
    <Pressable role="link" onPress={onJump} style={({ pressed }) => [styles.quote, pressed && PRESSED]}>
      {content}
    </Pressable>
  );
}

const useSheet = themedSheet((colors) => ({
  quote: {
    gap: 4,
    padding: 12,
    borderRadius: 12,
    borderTopLeftRadius: 3,
    borderBottomLeftRadius: 3,
    borderLeftWidth: 3,
    borderLeftColor: colors.action,
    backgroundColor: colors.panel,
  },
  head: { flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flex: 1 },
}));
