import { keepStored } from "@/device/keepStored";
import { proxy } from "valtio";

const clockState = proxy({ serverAheadMs: 0 });

export const clockLoaded = keepStored("nefes.serverClock", clockState);

/** The server decides by its own clock, so every countdown follows that one and not the phone's. */
export const serverNow = () => Date.now() + clockState.serverAheadMs;
export const toDeviceTime = (serverTime: number) => serverTime - clockState.serverAheadMs;
export const toServerTime = (deviceTime: number) => deviceTime + clockState.serverAheadMs;

/**
 * Sets the clock by an answer's `now`. The server read it at some moment of the round trip, so the clock moves
 * only as far as that proves it wrong: a slow answer cannot spoil a good setting.
 */
export async function settingClock<Answer extends { now: string }>(
  ask: () => Promise<Answer>,
): Promise<Answer> {
  const sentAt = Date.now();
  const answer = await ask();
  const stamped = Date.parse(answer.now);
  clockState.serverAheadMs = Math.min(
    stamped - sentAt,
    Math.max(stamped - Date.now(), clockState.serverAheadMs),
  );
  return answer;
}
