import { ApiError, failedWith, type FailureCode } from "@/api/ApiError";
import { callAs } from "@/api/call";
import { refresh } from "@/api/queryClient";
import { log } from "@/device/log";
import { memberKey, memberKeys } from "@/device/memberStorage";
import { takeMessage } from "@/messages/threadCache";
import { accountApi } from "@domain/account/api";
import { messagesApi, type Message } from "@domain/messages/api";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { proxy, useSnapshot } from "valtio";

/** A message that the server has not confirmed. It is on the device from before the first try until then. */
export interface Unsent extends Pick<Message, "id" | "conversationId" | "body" | "media" | "sentAt"> {
  senderId: string;
  /** Null while it is being sent. */
  failure: FailureCode | "interrupted" | null;
}

const KEY_PREFIX = "unsentMessage.";

const unsentState = proxy<{ messages: Unsent[] }>({ messages: [] });

/** One at a time, so that they arrive in the order in which they were written. */
let lastSend = Promise.resolve();

const keyOf = ({ senderId, id }: Unsent) => memberKey(senderId, KEY_PREFIX + id);
const findUnsent = (id: string) => unsentState.messages.find((message) => message.id === id);
const reportStorage = (error: unknown) => log.warn("Storage failed for an unsent message", error);

export function useUnsent(conversationId: string): Unsent[] {
  return useSnapshot(unsentState).messages.filter((message) => message.conversationId === conversationId);
}

async function readStored(memberId: string): Promise<Unsent[]> {
  const stored = await AsyncStorage.multiGet(await memberKeys(memberId, KEY_PREFIX));
  return stored
    .flatMap<Unsent>(([, json]) => (json ? { ...JSON.parse(json), failure: "interrupted" } : []))
    .sort((one, other) => one.sentAt.localeCompare(other.sentAt));
}

/** Brings back this member's unsent messages. The result takes them out of memory again. */
export function restoreUnsent(memberId: string): () => void {
  const { messages } = unsentState;
  readStored(memberId).then(
    (stored) => messages.unshift(...stored.filter(({ id }) => !findUnsent(id))),
    reportStorage,
  );
  return () => void (unsentState.messages = []);
}

export function dropUnsent(id: string): void {
  const message = findUnsent(id);
  if (!message) return;
  unsentState.messages.splice(unsentState.messages.indexOf(message), 1);
  AsyncStorage.removeItem(keyOf(message)).catch(reportStorage);
}

async function deliver(message: Unsent): Promise<void> {
  const { id, senderId, conversationId, body, media } = message;
  try {
    const input = { params: { id: conversationId }, body: { id, body, mediaId: media?.id } };
    takeMessage(await callAs(senderId, messagesApi.send, input));
    dropUnsent(id);
  } catch (error) {
    message.failure = error instanceof ApiError ? error.code : "interrupted";
    if (failedWith(error, "suspended", "not_friends")) void refresh(accountApi.me, messagesApi.conversation);
  }
}

/** Every try carries the same id, so the server stores the message once. */
export function retryUnsent(id: string): void {
  const message = findUnsent(id);
  if (!message) return;
  message.failure = null;
  lastSend = lastSend.then(() => deliver(message));
}

export function sendMessage(written: Omit<Unsent, "id" | "sentAt" | "failure">): void {
  const message = { ...written, id: randomUUID(), sentAt: new Date().toISOString(), failure: null };
  unsentState.messages.push(message);
  const stored = AsyncStorage.setItem(keyOf(message), JSON.stringify(message)).catch(reportStorage);
  lastSend = lastSend.then(() => stored);
  retryUnsent(message.id);
}
