import { log } from "@/device/log";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { subscribe } from "valtio";

/**
 * Fills a valtio store from AsyncStorage, and from then on saves each change. A failure is only logged,
 * so this is for settings and caches, never for what a member would miss.
 */
export async function keepStored(key: string, store: object): Promise<void> {
  const report = (error: unknown) => log.warn(`Storage failed for ${key}`, error);
  await AsyncStorage.getItem(key)
    .then((saved) => Object.assign(store, JSON.parse(saved ?? "{}")))
    .catch(report);
  subscribe(store, () => void AsyncStorage.setItem(key, JSON.stringify(store)).catch(report));
}
