import { memberKey } from "@/device/memberStorage";
import type { Media } from "@domain/media/api";
import AsyncStorage from "@react-native-async-storage/async-storage";

/** What a member has written in the editor. A reply uses no title or category, and a topic no quote. */
export interface Writing {
  /** 0 until one is chosen. */
  categoryId: number;
  title: string;
  body: string;
  quotedPostId: string | null;
  media: Media[];
}

export interface Draft extends Writing {
  /** The id that the post will have, so that sending it again posts once. */
  id: string;
}

export const BLANK: Writing = { categoryId: 0, title: "", body: "", quotedPostId: null, media: [] };

export function draftKey(memberId: string, name: string): string {
  return memberKey(memberId, `draft.${name}`);
}

export async function readDraft(key: string): Promise<Draft | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? "null");
}

export function writeDraft(key: string, json: string | null): Promise<void> {
  return json === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, json);
}

/** A chosen category or quote alone is not worth keeping. */
export function differs(one: Writing, other: Writing): boolean {
  const gist = ({ title, body, media }: Writing) => [title.trim(), body.trim(), ...media.map(({ id }) => id)];
  return gist(one).join("\n") !== gist(other).join("\n");
}
