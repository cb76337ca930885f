import TopicCard from "@/forum/components/TopicCard";
import { useLinks } from "@/forum/hooks/useLinks";
import { useRichTextReader } from "@/forum/hooks/useRichTextReader";
import { FONTS } from "@/ui/fonts";
import Text from "@/ui/Text";
import { themedSheet } from "@/ui/theme";
import type { RichBlock } from "@domain/forum/richText";
import type { Span } from "@domain/forum/spans";
import { Text as Run, View } from "react-native";

const INDENT = 20;

export default function RichText({ markdown }: { markdown: string }) {
  const styles = useSheet();
  const links = useLinks();
  const blocks = useRichTextReader()?.readRichText(markdown, links.publicUrl);

  const drawSpan = ({ text, bold, italic, struck, href }: Span, index: number) => (
    <Run
      key={index}
      role={href ? "link" : undefined}
      onPress={href ? () => void links.follow(href, text) : undefined}
      style={[
        bold && styles.bold,
        italic && (bold ? styles.boldItalic : styles.italic),
        struck && styles.struck,
        Boolean(href) && styles.link,
      ]}
    >
      {text}
    </Run>
  );

  function drawBlock(block: RichBlock, index: number) {
    if (block.kind === "card") return <TopicCard key={index} link={block.link} />;
    if (block.kind !== "item") {
      return (
        <Text key={index} variant={block.kind === "heading" ? "heading" : "body"} selectable>
          {block.spans.map(drawSpan)}
        </Text>
      );
    }
    return (
      <View key={index} style={[styles.item, { marginLeft: block.depth * INDENT }]}>
        <Text color="muted" style={styles.marker}>
          {block.marker}
        </Text>
        <Text selectable style={styles.itemWords}>
          {block.spans.map(drawSpan)}
        </Text>
      </View>
    );
  }

  return <View style={styles.blocks}>{blocks?.map(drawBlock)}</View>;
}

const useSheet = themedSheet((colors) => ({
  blocks: { gap: 10 },
  item: { flexDirection: "row", gap: 8, marginVertical: -3 },
  marker: { minWidth: 16, textAlign: "right" },
  itemWords: { flex: 1 },
  bold: { fontFamily: FONTS.bold },
  italic: { fontFamily: FONTS.italic },
  boldItalic: { fontFamily: FONTS.boldItalic },
  struck: { textDecorationLine: "line-through" },
  link: { color: colors.action, textDecorationLine: "underline" },
}));
