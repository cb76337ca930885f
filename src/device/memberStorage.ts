import AsyncStorage from "@react-native-async-storage/async-storage";

/** The AsyncStorage key of something that belongs to one account. No other account on this phone reads it. */
export function memberKey(memberId: string, name: string): string {
  return `nefes.member.${memberId}.${name}`;
}

/** The stored keys of this account whose name starts with `prefix`. */
export async function memberKeys(memberId: string, prefix = ""): Promise<string[]> {
  const start = memberKey(memberId, prefix);
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(start));
}
