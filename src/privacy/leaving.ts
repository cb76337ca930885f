import { failedWith } from "@/api/ApiError";
import { callAs } from "@/api/call";
import { linkState } from "@/api/connection";
import { leaveAccount } from "@/api/signIn";
import { log } from "@/device/log";
import { memberKeys } from "@/device/memberStorage";
import { clearSavedFiles } from "@/device/saveFile";
import { forgetDiveLog } from "@/dives/diveLog";
import { dropAllKeptMedia } from "@/media/keptMedia";
import { accountApi } from "@domain/account/api";
import { privacyApi } from "@domain/privacy/api";
import type { DeletionWish } from "@domain/privacy/schemas";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { subscribe } from "valtio";

/** A step that fails does not keep the others from running. */
async function clearDevice(memberId: string): Promise<void> {
  const steps = [
    forgetDiveLog,
    async () => AsyncStorage.multiRemove(await memberKeys(memberId)),
    () => dropAllKeptMedia(memberId),
    async () => clearSavedFiles(),
  ];
  for (const step of steps)
    await step().catch((error: unknown) => log.warn("Clearing the device failed", error));
}

/** A request that arrived has ended the sign-in, which shows as soon as the server can be asked again. */
function clearDeviceIfArrived(memberId: string): void {
  const stopAsking = subscribe(linkState, () => linkState.online && ask());
  function ask() {
    callAs(memberId, accountApi.me, {}).then(stopAsking, async (error: unknown) => {
      if (!failedWith(error, "unauthorized")) return;
      stopAsking();
      await clearDevice(memberId);
    });
  }
  ask();
}

/** Asks for the account's deletion, and then leaves nothing of it on this device. */
export async function leaveNefes(memberId: string, body: DeletionWish): Promise<void> {
  try {
    await callAs(memberId, privacyApi.requestDeletion, { body });
  } catch (error) {
    if (failedWith(error, "offline", "timeout")) clearDeviceIfArrived(memberId);
    throw error;
  }
  // Signing out comes first, so that no screen stores anything anew.
  await leaveAccount();
  await clearDevice(memberId);
}
