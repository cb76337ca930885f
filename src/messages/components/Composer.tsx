import { useErrorText } from "@/hooks/useErrorText";
import { useMe } from "@/hooks/useMe";
import AttachmentTray from "@/media/components/AttachmentTray";
import { useAttachments } from "@/media/hooks/useAttachments";
import MessageInput from "@/messages/components/MessageInput";
import { useChatDraft } from "@/messages/hooks/useChatDraft";
import { useTypingSignal } from "@/messages/hooks/useTyping";
import { sendMessage } from "@/messages/unsent";
import Footer from "@/ui/Footer";
import IconButton from "@/ui/IconButton";
import Text from "@/ui/Text";
import { messageBody } from "@domain/messages/api";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export default function Composer({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation(["messages", "media"]);
  const me = useMe();
  const errorText = useErrorText();
  const [text, setText] = useChatDraft(conversationId);
  const signalTyping = useTypingSignal(conversationId);
  const attachments = useAttachments({ max: 1 });

  const { data: body = "", error } = messageBody.safeParse(text);
  const fault = error?.issues[0]?.message;
  const media = attachments.uploaded[0] ?? null;
  const ready = !fault && !attachments.blocked && (body !== "" || media !== null);

  function change(typed: string): void {
    setText(typed);
    signalTyping(typed);
  }

  function send(): void {
    if (!ready) return;
    sendMessage({ conversationId, senderId: me.id, body, media });
    change("");
    attachments.clear();
  }

  return (
    <Footer>
      <AttachmentTray attachments={attachments} compact />
      {fault ? (
        <Text role="alert" variant="small" color="caution">
          {errorText.ofField(fault)}
        </Text>
      ) : null}
      <View style={styles.row}>
        <IconButton
          icon="photo"
          color="action"
          label={t("media:add")}
          disabled={attachments.items.length > 0}
          onPress={attachments.pick}
        />
        <MessageInput text={text} onChange={change} onEnter={send} />
        <IconButton
          icon="send"
          color="onFill"
          fill="action"
          label={t("composer.send")}
          disabled={!ready}
          onPress={send}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: 6, marginLeft: -10, marginRight: -4 },
});
