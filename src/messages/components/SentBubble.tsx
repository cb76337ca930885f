import { useMe } from "@/hooks/useMe";
import Bubble from "@/messages/components/Bubble";
import { useCopyAction } from "@/messages/hooks/useCopyAction";
import { offerActions } from "@/ui/dialogs";
import type { Message } from "@domain/messages/api";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

type Props = { message: Message; endsRun: boolean; read: boolean };

export default function SentBubble({ message, endsRun, read }: Props) {
  const { t } = useTranslation("messages");
  const { id, senderId, body, media, sentAt, hidden } = message;
  const mine = senderId === useMe().id;
  const copy = useCopyAction(body);
  const state = mine ? (read ? "read" : "sent") : "received";
  const shape = { body, media, sentAt, endsRun, state } as const;

  function showMenu(): void {
    offerActions(t("menu.title"), [
      copy,
      !mine && {
        label: t("menu.report"),
        icon: "flag",
        onPress: () => router.push({ pathname: "/report", params: { targetType: "message", targetId: id } }),
      },
    ]);
  }

  if (body || media) return <Bubble {...shape} onMenu={showMenu} />;
  return <Bubble {...shape} note={t(hidden ? "removed" : "attachment.gone")} />;
}
