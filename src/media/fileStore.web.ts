import { createStore, del, get, keys, set } from "idb-keyval";

const store = createStore("nefes", "media");

/** One address per file, so that showing it again neither reads nor holds it twice. */
const addresses = new Map<IDBValidKey, string>();

const keyOf = (memberId: string, name: string) => `${memberId}/${name}`;

export async function storeFile(memberId: string, name: string, uri: string): Promise<void> {
  const picked = await (await fetch(uri)).blob();
  // A picked blob only points to its file, which may be moved or deleted.
  await set(keyOf(memberId, name), new Blob([await picked.arrayBuffer()], { type: picked.type }), store);
}

export async function storedFileUri(memberId: string, name: string): Promise<string | null> {
  const key = keyOf(memberId, name);
  const blob = addresses.has(key) ? undefined : await get<Blob>(key, store);
  if (blob) addresses.set(key, URL.createObjectURL(blob));
  return addresses.get(key) ?? null;
}

function remove(key: IDBValidKey): Promise<void> {
  URL.revokeObjectURL(addresses.get(key) ?? "");
  addresses.delete(key);
  return del(key, store);
}

export function removeStoredFile(memberId: string, name: string): Promise<void> {
  return remove(keyOf(memberId, name));
}

export async function removeStoredFiles(memberId: string): Promise<void> {
  const stored = await keys<string>(store);
  await Promise.all(stored.filter((key) => key.startsWith(keyOf(memberId, ""))).map(remove));
}
