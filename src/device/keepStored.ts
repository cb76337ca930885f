import { onStoredByOtherTab } from "@/device/browserTab";
import { log } from "@/device/log";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { subscribe } from "valtio";

/**
 * Fills a valtio store from AsyncStorage, and from then on saves each change and follows other browser tabs.
 * A failure is only logged, so this is for settings and caches, never for what a member would miss.
 */
export async function keepStored(key: string, store: object): Promise<void> {
  const report = (error: unknown) => log.warn(`Storage failed for ${key}`, error);
  // What was just loaded is not written back, or two tabs would keep answering each other.
  let stored: string | undefined;

  async function load(): Promise<void> {
    Object.assign(store, JSON.parse((await AsyncStorage.getItem(key)) ?? "{}"));
    stored = JSON.stringify(store);
  }

  function save(): void {
    const json = JSON.stringify(store);
    if (json !== stored) AsyncStorage.setItem(key, (stored = json)).catch(report);
  }

  await load().catch(report);
  subscribe(store, save);
  onStoredByOtherTab(key, () => void load().catch(report));
}
