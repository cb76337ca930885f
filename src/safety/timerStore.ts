import { log } from "@/device/log";
import { memberKey } from "@/device/memberStorage";
import { clockLoaded } from "@/safety/serverClock";
import { isOpenState } from "@domain/safety/rules";
import type { DiveSession } from "@domain/safety/session";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { proxy, ref } from "valtio";

/** Enough of a session to tell when its alert is due. */
export type Due = Pick<DiveSession, "id" | "endAt" | "graceMin">;

export interface SurfaceReport extends Due {
  surfacedAt: string;
}

/** Each has a storage key of its own, so that writing one can never lose another. */
interface Kept {
  /** The member's latest session, as the server last confirmed it. */
  session: DiveSession | null;
  /** A Start that has had no answer. */
  start: Due | null;
  /** A Cancel that has had no answer. */
  cancel: Due | null;
  /** An "I surfaced" that the server does not have yet. */
  surface: SurfaceReport | null;
}

export interface TimerStore extends Kept {
  memberId: string;
  loaded: boolean;
  /** A Start or a Cancel is on its way, and not yet in doubt. */
  awaitingAnswer: boolean;
  /** `surface` could not be written, and would not outlive the app. */
  surfaceUnsaved: boolean;
}

const PARTS = ["session", "start", "cancel", "surface"] as const;
const nameOf = (part: keyof Kept) => `safety.${part}`;

const stores = new Map<string, TimerStore>();
const readings = new Map<string, Promise<void>>();

export function timerStoreOf(memberId: string): TimerStore {
  const blank = {
    session: null,
    start: null,
    cancel: null,
    surface: null,
    loaded: false,
    awaitingAnswer: false,
    surfaceUnsaved: false,
  };
  const store = stores.get(memberId) ?? proxy<TimerStore>({ memberId, ...blank });
  stores.set(memberId, store);
  return store;
}

async function readBack(store: TimerStore): Promise<void> {
  await clockLoaded;
  try {
    const saved = await Promise.all(
      PARTS.map((part) => AsyncStorage.getItem(memberKey(store.memberId, nameOf(part)))),
    );
    PARTS.forEach((part, index) => {
      if (saved[index]) store[part] ??= ref(JSON.parse(saved[index]));
    });
  } catch (error) {
    log.warn("The stored timer could not be read", error);
    readings.delete(store.memberId);
  }
  store.loaded = true;
}

/** The member's store, filled with what this device has kept. After a failed read, the next call reads again. */
export async function loadTimerStore(memberId: string): Promise<TimerStore> {
  const store = timerStoreOf(memberId);
  if (!readings.has(memberId)) readings.set(memberId, readBack(store));
  await readings.get(memberId);
  return store;
}

/** Sets a part at once, writes `stored` to the device, and gives whether that worked. */
export async function keep<Part extends keyof Kept>(
  store: TimerStore,
  part: Part,
  value: Kept[Part],
  stored = value,
): Promise<boolean> {
  Object.assign(store, { [part]: value && ref(value) });
  const key = memberKey(store.memberId, nameOf(part));
  try {
    await (stored ? AsyncStorage.setItem(key, JSON.stringify(stored)) : AsyncStorage.removeItem(key));
    return true;
  } catch (error) {
    log.warn(`The timer's ${part} could not be stored`, error);
    return false;
  }
}

/** Where the diver stands. A report for an earlier session never hides a timer that runs now. */
export function standingOf({ session, start, cancel, surface, awaitingAnswer }: TimerStore) {
  const open = session && isOpenState(session.state) ? session : null;
  return {
    open,
    ended: open ? null : session,
    unconfirmed: open || awaitingAnswer ? null : start,
    maybeCancelled: open?.id === cancel?.id && !awaitingAnswer ? open : null,
    unsent: open && open.id !== surface?.id ? null : surface,
  };
}

/** This part as the device has kept it for any account. */
export async function keptForAnyone(part: keyof Kept): Promise<Due[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.endsWith(nameOf(part)));
  return (await AsyncStorage.multiGet(keys)).flatMap(([, saved]) => (saved ? [JSON.parse(saved)] : []));
}
