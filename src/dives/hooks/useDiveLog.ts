import { diveLogOf } from "@/dives/diveLog";
import type { LoggedDive } from "@/dives/sync/loggedDive";
import { useMe } from "@/hooks/useMe";
import { useSnapshot } from "valtio";

/** The member's dives on this device, newest first. Undefined until they have been read. */
export function useDives(): LoggedDive[] | undefined {
  return (useSnapshot(diveLogOf(useMe().id).state).dives as LoggedDive[] | null) ?? undefined;
}

export function useDive(id: string | undefined): LoggedDive | undefined {
  return useDives()?.find(({ fields }) => fields.id === id);
}

/** How many dives have a change, or a photo, that the server has not got. */
export function useUnsyncedCount(): number {
  return useSnapshot(diveLogOf(useMe().id).state).unsyncedCount;
}

export function useIsLogFull(): boolean {
  return useSnapshot(diveLogOf(useMe().id).state).isFull;
}
