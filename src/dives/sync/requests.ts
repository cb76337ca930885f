import { ApiError, failedWith, wasRefused } from "@/api/ApiError";
import type { LoggedDive, Refusal } from "@/dives/sync/loggedDive";
import type { DiveShelf, Transition } from "@/dives/sync/shelf";
import {
  afterAccepted,
  afterRemoteDeletion,
  afterRemoteEdit,
  versionOf,
  withWaitingFile,
} from "@/dives/sync/transitions";
import { divesApi, type Dive } from "@domain/dives/api";
import { isSameDive } from "@domain/dives/schemas";
import type { Endpoint, Inputs, Sent } from "@domain/endpoint";
import { MAX_ATTACHMENTS } from "@domain/media/limits";

export interface SyncLink {
  shelf: DiveShelf;
  call<I extends Inputs, Answer>(endpoint: Endpoint<I, Answer>, input: Sent<I>): Promise<Answer>;
}

/** No other request would fare better now. After any other failure the next dive still gets its turn. */
export function blocksAll(error: unknown): boolean {
  return failedWith(error, "offline", "timeout", "unauthorized", "account_leaving");
}

/** The server's reason for saying no. Any other failure is thrown on, so that the request is made again later. */
export function refusalIn(error: unknown): Refusal {
  if (blocksAll(error) || !wasRefused(error)) throw error;
  return { code: error.code, fields: error.fields };
}

async function settleRefusedEdit(link: SyncLink, sent: LoggedDive, error: unknown): Promise<void> {
  const { shelf } = link;
  const { id } = sent.fields;
  if (failedWith(error, "dive_deleted")) return shelf.update(id, afterRemoteDeletion);
  if (!failedWith(error, "dive_changed")) {
    const refusal = refusalIn(error);
    const isStillSent = (stored: LoggedDive) =>
      stored.deleted === sent.deleted && isSameDive(stored.fields, sent.fields);
    return shelf.update(id, (stored) => (isStillSent(stored) ? { ...stored, refusal } : stored));
  }

  const newer = error.details as Dive;
  if (newer.editId !== sent.editId) {
    return shelf.update(id, (stored) => ({ ...stored, conflict: { theirs: versionOf(newer) } }));
  }
  // The newer version is this device's own earlier edit, whose answer was lost.
  await shelf.update(id, (stored) => ({ ...stored, version: newer.version }));
  return sendEdit(link, id);
}

/** Sends a dive's unsent edit or deletion, unless it waits for the member. */
export async function sendEdit(link: SyncLink, id: string): Promise<void> {
  const { shelf, call } = link;
  const dive = shelf.dives.get(id);
  if (!dive?.editId || dive.conflict || dive.refusal) return;
  const { fields, version, editId } = dive;
  try {
    if (dive.deleted) {
      await call(divesApi.remove, { params: { id }, query: { version } });
      await shelf.update(id, afterRemoteDeletion);
    } else {
      const accepted = versionOf(await call(divesApi.save, { body: { ...fields, version, editId } }));
      await shelf.update(id, (stored) => afterAccepted(stored, fields, accepted));
    }
  } catch (error) {
    await settleRefusedEdit(link, dive, error);
  }
}

/** Attaches a dive's uploaded files one at a time, so that a refusal names its file, and removes dropped media. */
export async function sendMedia(link: SyncLink, id: string): Promise<void> {
  const { shelf, call } = link;
  const dive = shelf.dives.get(id);
  const uploaded = dive?.waitingFiles?.find(({ mediaId }) => mediaId);
  const body = {
    add: uploaded?.mediaId ? [uploaded.mediaId] : [],
    remove: dive?.droppedMediaIds?.slice(0, MAX_ATTACHMENTS) ?? [],
  };
  if (!dive || dive.editId || dive.conflict || body.add.length + body.remove.length === 0) return;
  try {
    const { media } = versionOf(await call(divesApi.changeMedia, { params: { id }, body }));
    await shelf.update(id, (stored) => ({
      ...stored,
      media,
      waitingFiles: stored.waitingFiles?.filter(({ file }) => file.id !== uploaded?.file.id),
      droppedMediaIds: stored.droppedMediaIds?.filter((mediaId) => !body.remove.includes(mediaId)),
    }));
  } catch (error) {
    if (failedWith(error, "not_found")) return shelf.update(id, afterRemoteDeletion);
    if (!uploaded) throw error;
    const refusal = refusalIn(error);
    await shelf.update(id, (stored) => withWaitingFile(stored, { file: uploaded.file, refusal }));
  }
  return sendMedia(link, id);
}

/**
 * Gives whether there were any. A dive goes only when the server names it as deleted, and the cursor moves only
 * once its page is stored.
 */
export async function takeChanges(link: SyncLink): Promise<boolean> {
  const { shelf, call } = link;
  const page = await call(divesApi.changes, { query: { after: shelf.cursor } });
  if (typeof page?.cursor !== "number") throw new ApiError("internal");
  if (page.cursor === shelf.cursor) return false;
  await shelf.apply([
    ...page.items.map((dive): [string, Transition] => [
      dive.id,
      (stored) => afterRemoteEdit(stored, versionOf(dive)),
    ]),
    ...page.deletedIds.map((id): [string, Transition] => [id, afterRemoteDeletion]),
  ]);
  await shelf.moveCursor(page.cursor);
  if (page.hasMore) await takeChanges(link);
  return true;
}
