import type { ChatRow } from "@/messages/chatRows";
import SafetyCard from "@/messages/components/SafetyCard";
import SentBubble from "@/messages/components/SentBubble";
import UnsentBubble from "@/messages/components/UnsentBubble";
import { useChatWords } from "@/messages/hooks/useChatWords";
import Badge from "@/ui/Badge";
import { StyleSheet, View } from "react-native";

type Props = ChatRow & { partnerReadSeq: number };

function Content({ message, endsRun, cleared, partnerReadSeq }: Props) {
  if ("failure" in message) return <UnsentBubble message={message} endsRun={endsRun} />;
  if (message.system) return <SafetyCard card={message.system} message={message} cleared={cleared} />;
  return <SentBubble message={message} endsRun={endsRun} read={message.seq <= partnerReadSeq} />;
}

export default function MessageItem(row: Props) {
  const words = useChatWords();
  return (
    <View style={row.endsRun || !row.message.senderId ? styles.apart : styles.close}>
      {row.opensDay && (
        <View style={styles.day}>
          <Badge label={words.dayOf(row.message.sentAt)} />
        </View>
      )}
      <Content {...row} />
    </View>
  );
}

const styles = StyleSheet.create({
  apart: { paddingBottom: 10 },
  close: { paddingBottom: 3 },
  day: { alignItems: "center", paddingTop: 6, paddingBottom: 12 },
});
