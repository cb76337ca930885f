import * as SecureStore from "expo-secure-store";

// A locked phone must still be able to send location pings.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readSecret = (key: string) => SecureStore.getItemAsync(key, options);
export const writeSecret = (key: string, value: string) => SecureStore.setItemAsync(key, value, options);
export const removeSecret = (key: string) => SecureStore.deleteItemAsync(key, options);
