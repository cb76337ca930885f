import { log } from "@/device/log";
import { memberKey } from "@/device/memberStorage";
import { useMe } from "@/hooks/useMe";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";

const report = (error: unknown) => log.warn("Storage failed for a chat draft", error);

/** The text in a chat's box. It survives leaving the chat and a restart. */
export function useChatDraft(conversationId: string): [text: string, change: (text: string) => void] {
  const key = memberKey(useMe().id, `chatDraft.${conversationId}`);
  const [text, setText] = useState<string>();
  useEffect(() => {
    AsyncStorage.getItem(key).then((stored) => setText((typed) => typed ?? stored ?? ""), report);
  }, [key]);

  function change(typed: string): void {
    setText(typed);
    (typed ? AsyncStorage.setItem(key, typed) : AsyncStorage.removeItem(key)).catch(report);
  }

  return [text ?? "", change];
}
