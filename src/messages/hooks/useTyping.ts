import { sendFrame } from "@/api/socketKeeper";
import { useLiveEvent } from "@/hooks/useLiveEvent";
import type { Conversation } from "@domain/messages/api";
import { useEffect, useRef, useState } from "react";

const REPEAT_MS = 3000;
const SHOWN_MS = 5000;

export function usePartnerTyping({ id, partner }: Conversation): boolean {
  const [heardAt, setHeardAt] = useState<number | null>(null);
  useLiveEvent("typing", ({ conversationId }) => conversationId === id && setHeardAt(Date.now()));
  useLiveEvent("message", ({ message }) => message.senderId === partner?.id && setHeardAt(null));
  useEffect(() => {
    if (heardAt === null) return;
    const timer = setTimeout(() => setHeardAt(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [heardAt]);
  return heardAt !== null;
}

/** Call the result with each new text. */
export function useTypingSignal(conversationId: string): (text: string) => void {
  const sentAt = useRef(0);
  return (text) => {
    if (!text) {
      sentAt.current = 0;
    } else if (Date.now() - sentAt.current > REPEAT_MS) {
      sentAt.current = Date.now();
      sendFrame({ type: "typing", conversationId });
    }
  };
}
