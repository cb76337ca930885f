import { useMe } from "@/hooks/useMe";
import { standingOf, timerStoreOf, type TimerStore } from "@/safety/timerStore";
import { useSnapshot } from "valtio";

/** The member's own timer as this device knows it, with or without a connection. */
export function useTimer() {
  const store = useSnapshot(timerStoreOf(useMe().id)) as TimerStore;
  const { memberId, loaded, surfaceUnsaved } = store;
  return { memberId, loaded, surfaceUnsaved, ...standingOf(store) };
}
