import { chatRows, type ChatRow } from "@/messages/chatRows";
import MessageItem from "@/messages/components/MessageItem";
import ThreadStart from "@/messages/components/ThreadStart";
import { useMarkRead } from "@/messages/hooks/useMarkRead";
import { useThread } from "@/messages/hooks/useThread";
import Failure from "@/ui/Failure";
import IconButton from "@/ui/IconButton";
import Loaded from "@/ui/Loaded";
import Spinner from "@/ui/Spinner";
import { FLOATING_SHADOW, themedSheet } from "@/ui/theme";
import type { Conversation } from "@domain/messages/api";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

/** Within this distance of the newest message, the list follows new ones. */
const FOLLOW_WITHIN = 240;

export default function MessageList({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation("messages");
  const styles = useSheet();
  const { query, unsent, showOlder, olderFailure } = useThread(conversation.id);
  useMarkRead(conversation.id, query.data?.messages);

  const list = useRef<FlatList<ChatRow>>(null);
  const [inHistory, setInHistory] = useState(false);
  const sending = unsent.some(({ failure }) => !failure);
  useEffect(() => {
    if (sending) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sending]);

  const older = olderFailure ? <Failure error={olderFailure} onRetry={showOlder} /> : <Spinner />;
  return (
    <View style={styles.frame}>
      <Loaded query={query}>
        {({ messages, olderCursor }) => (
          <FlatList
            ref={list}
            inverted
            tabIndex={0}
            data={chatRows(messages, unsent)}
            keyExtractor={({ message }) => message.id}
            renderItem={({ item }) => <MessageItem {...item} partnerReadSeq={conversation.partnerReadSeq} />}
            initialNumToRender={20}
            ListFooterComponent={olderCursor ? older : <ThreadStart conversation={conversation} />}
            ListFooterComponentStyle={styles.top}
            onEndReached={olderFailure ? undefined : showOlder}
            onEndReachedThreshold={1}
            onScroll={({ nativeEvent }) => setInHistory(nativeEvent.contentOffset.y > FOLLOW_WITHIN)}
            maintainVisibleContentPosition={{
              minIndexForVisible: 0,
              autoscrollToTopThreshold: FOLLOW_WITHIN,
            }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          />
        )}
      </Loaded>
      {inHistory && (
        <View style={styles.jump}>
          <IconButton
            icon="down"
            label={t("toNewest")}
            fill="raised"
            onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
          />
        </View>
      )}
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  frame: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.hairline },
  content: { flexGrow: 1, paddingHorizontal: 12 },
  top: { flexGrow: 1, justifyContent: "center", paddingVertical: 16 },
  jump: { position: "absolute", right: 12, bottom: 12, borderRadius: 999, boxShadow: FLOATING_SHADOW },
}));
