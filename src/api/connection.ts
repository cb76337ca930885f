import { proxy, useSnapshot } from "valtio";

/** Whether the server can be reached, going by the last request and by what the device reports. */
export const linkState = proxy({ online: true });

export function useOnline(): boolean {
  return useSnapshot(linkState).online;
}

export function setOnline(online: boolean): void {
  linkState.online = online;
}
