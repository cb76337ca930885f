import SuspensionBanner from "@/account/components/SuspensionBanner";
import { useMe } from "@/hooks/useMe";
import Composer from "@/messages/components/Composer";
import MessageList from "@/messages/components/MessageList";
import Footer from "@/ui/Footer";
import Text from "@/ui/Text";
import type { Conversation } from "@domain/messages/api";
import { useTranslation } from "react-i18next";

export default function Chat({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation("messages");
  const { suspendedUntil } = useMe();
  const { id, system, partner, writable } = conversation;
  const closedBecause = system ? "system" : partner ? "notFriends" : "deleted";

  return (
    <>
      <MessageList conversation={conversation} />
      {writable && !suspendedUntil ? (
        <Composer conversationId={id} />
      ) : (
        <Footer>
          {writable ? (
            <SuspensionBanner />
          ) : (
            <Text variant="small" color="muted" centered>
              {t(`closed.${closedBecause}`)}
            </Text>
          )}
        </Footer>
      )}
    </>
  );
}
