import "@/shell/translations";
import { jest } from "@jest/globals";
import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({ randomUUID: () => jest.requireActual("node:crypto").randomUUID() }));
jest.mock("expo-symbols", () => ({ SymbolView: () => null }));
jest.mock("expo-secure-store", () => {
  const secrets = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock",
    getItemAsync: jest.fn(async (key) => secrets.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void secrets.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void secrets.delete(key)),
  };
});
