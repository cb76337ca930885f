import { callAs } from "@/api/call";
import { refresh } from "@/api/queryClient";
import { signInState } from "@/api/signIn";
import { memberKey } from "@/device/memberStorage";
import { createDiveLog, type DiveLog } from "@/dives/sync/engine";
import { dropKeptMedia } from "@/media/keptMedia";
import { uploadMedia } from "@/media/uploadMedia";
import { accountApi } from "@domain/account/api";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import { proxy } from "valtio";

/** How far the file that is being uploaded has come, by its id. */
export const uploadShares = proxy<Record<string, number>>({});

/** Android's store holds 6 MB and a browser's 5, shared with the timer and unsent messages. */
const ROOM = Platform.OS === "ios" ? Infinity : 3_000_000;

const logs = new Map<string, DiveLog>();

function onThisDevice(memberId: string): DiveLog {
  return createDiveLog({
    storage: AsyncStorage,
    keyPrefix: memberKey(memberId, ""),
    room: ROOM,
    newId: randomUUID,
    call: (endpoint, input) => callAs(memberId, endpoint, input),
    uploadFile: (file) =>
      uploadMedia(file, { memberId, onProgress: (share) => (uploadShares[file.id] = share) }).finally(
        () => delete uploadShares[file.id],
      ),
    forgetFile: (file) => void dropKeptMedia(file).catch(() => undefined),
    // Dives earn points.
    onServerChanged: () => void refresh(accountApi.me),
  });
}

export function diveLogOf(memberId: string): DiveLog {
  const log = logs.get(memberId) ?? onThisDevice(memberId);
  logs.set(memberId, log);
  return log;
}

/** Syncs the signed-in member's log now, photos included. Gives the number of dives that are still unsynced. */
export async function syncDives(): Promise<number> {
  if (!signInState.me) return 0;
  const log = diveLogOf(signInState.me.id);
  for (const step of [log.sync, log.uploadFiles]) await step().catch(() => undefined);
  return log.state.unsyncedCount;
}

/** Call it before clearing the device's store, so that nothing is written back. */
export async function forgetDiveLog(): Promise<void> {
  await Promise.all([...logs.values()].map((log) => log.close()));
}
