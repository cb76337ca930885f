import { ApiError } from "@/api/ApiError";
import { isShown, syncStateOf, type LoggedDive } from "@/dives/sync/loggedDive";
import { blocksAll, sendEdit, sendMedia, takeChanges, type SyncLink } from "@/dives/sync/requests";
import { DiveShelf, type KeyValueStorage } from "@/dives/sync/shelf";
import * as transitions from "@/dives/sync/transitions";
import { createUploader, type UploadFile } from "@/dives/sync/uploads";
import type { PickedMedia } from "@/media/items";
import { proxy, ref } from "valtio";

export interface DiveLogParts {
  storage: KeyValueStorage;
  keyPrefix: string;
  /** How many characters of the store the synced dives may take. */
  room: number;
  call: SyncLink["call"];
  newId(): string;
  uploadFile: UploadFile;
  forgetFile(file: PickedMedia): void;
  onServerChanged(): void;
}

export interface DiveLogState {
  /** Newest first, and null until the store has been read. A `ref`: thousands of dives need no proxies. */
  dives: LoggedDive[] | null;
  unsyncedCount: number;
  /** The log has used up its room, so a part of it shows only with a connection. */
  isFull: boolean;
}

/** Calls that come while `task` runs share one more run after it. */
function oneRunAtATime(task: () => Promise<void>): () => Promise<void> {
  let last: Promise<unknown> = Promise.resolve();
  let next: Promise<void> | undefined;
  return () => {
    next ??= last.then(() => {
      next = undefined;
      return task();
    });
    last = next.catch(() => undefined);
    return next;
  };
}

/** One step's failure does not hold up the others. It is thrown after them. */
async function runEach(steps: (() => Promise<void>)[]): Promise<void> {
  const failures: unknown[] = [];
  for (const step of steps) {
    await step().catch((error: unknown) => {
      if (blocksAll(error)) throw error;
      failures.push(error);
    });
  }
  if (failures.length > 0) throw failures[0];
}

const filesOf = (dives: LoggedDive[]) =>
  dives.flatMap((dive) => dive.waitingFiles ?? []).map(({ file }) => file);
const newestFirst = ({ fields: one }: LoggedDive, { fields: other }: LoggedDive) =>
  (one.date === other.date ? one.id < other.id : one.date < other.date) ? 1 : -1;

/** One account's dive log on one device. Every change is stored first; `sync` and `uploadFiles` send it. */
export function createDiveLog(parts: DiveLogParts) {
  const state = proxy<DiveLogState>({ dives: null, unsyncedCount: 0, isFull: false });
  let isCutOff = false;
  let loading: Promise<void> | undefined;

  const shelf = new DiveShelf(parts.storage, parts.keyPrefix, parts.room, (before, after) => {
    const stillWaiting = filesOf(after).map(({ id }) => id);
    for (const file of filesOf(before)) if (!stillWaiting.includes(file.id)) parts.forgetFile(file);
    // Starting from the last order leaves the sort almost nothing to do.
    const unchanged = (state.dives ?? []).filter((dive) => shelf.dives.get(dive.fields.id) === dive);
    state.dives = ref(
      [...new Set([...unchanged, ...shelf.dives.values()])].filter(isShown).sort(newestFirst),
    );
    state.unsyncedCount = unsynced().length;
    state.isFull = shelf.isFull;
  });
  const unsynced = () => [...shelf.dives.values()].filter((dive) => syncStateOf(dive) !== "synced");

  const link: SyncLink = {
    shelf,
    async call(endpoint, input) {
      const sentUnder = loading;
      const answer = await parts.call(endpoint, input);
      // The store may have been cleared since the log was closed, so a late answer must not be written.
      if (!loading || loading !== sentUnder) throw new ApiError("unauthorized");
      return answer;
    },
  };

  function open(): Promise<void> {
    return (loading ??= shelf.load().catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));
  }

  const exchange = oneRunAtATime(async () => {
    isCutOff = false;
    await runEach([
      ...unsynced().flatMap(({ fields: { id } }) => [() => sendEdit(link, id), () => sendMedia(link, id)]),
      async () => {
        if (await takeChanges(link)) parts.onServerChanged();
      },
    ]).catch((error: unknown) => {
      isCutOff = blocksAll(error);
      throw error;
    });
  });

  const uploader = createUploader(shelf, parts.uploadFile);
  async function uploadOne(diveId: string, file: PickedMedia): Promise<void> {
    // With no connection a video would be compressed for nothing.
    if (!isCutOff && (await uploader.upload(diveId, file))) await exchange();
  }

  return {
    state,

    /** Sends this device's changes and takes those of the others. */
    sync: () => open().then(exchange),

    /** Apart from `sync`, so that a long video holds up no dive. */
    uploadFiles: oneRunAtATime(() =>
      runEach(
        unsynced().flatMap((dive) => filesOf([dive]).map((file) => () => uploadOne(dive.fields.id, file))),
      ),
    ),

    async save({ removedIds = [], ...rest }: transitions.DiveEdit): Promise<void> {
      const edit = { ...rest, removedIds: removedIds.flatMap(uploader.idsOf) };
      await open();
      await shelf.apply([[edit.fields.id, (stored) => transitions.afterEdit(stored, edit, parts.newId())]]);
    },
    remove: (id: string) => shelf.update(id, (stored) => transitions.afterDeletion(stored, parts.newId())),
    retry: (id: string) => shelf.update(id, transitions.withoutRefusals),
    keepTheirs: (id: string) => shelf.update(id, transitions.keepingTheirs),
    keepMine: (id: string) => shelf.update(id, (stored) => transitions.keepingMine(stored, parts.newId())),

    /** Waits for writes under way and empties the memory. The store keeps everything. */
    async close(): Promise<void> {
      loading = undefined;
      await shelf.unload();
      state.dives = null;
    },
  };
}

export type DiveLog = ReturnType<typeof createDiveLog>;
