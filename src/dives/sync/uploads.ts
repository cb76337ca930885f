import { refusalIn } from "@/dives/sync/requests";
import type { DiveShelf } from "@/dives/sync/shelf";
import { withWaitingFile } from "@/dives/sync/transitions";
import type { PickedMedia } from "@/media/items";

export type UploadFile = (file: PickedMedia) => Promise<{ id: string }>;

/** Before each next try. A video that keeps failing must neither use up the data plan nor starve other files. */
const RESTS_MS = [0, 60_000, 300_000];
const LONGEST_REST_MS = 1_800_000;

export function createUploader(shelf: DiveShelf, uploadFile: UploadFile) {
  const tries = new Map<string, { count: number; restsUntil: number }>();
  const mediaIds = new Map<string, string>();

  async function attempt(file: PickedMedia) {
    try {
      const { id } = await uploadFile(file);
      mediaIds.set(file.id, id);
      return { mediaId: id };
    } catch (error) {
      return { refusal: refusalIn(error) };
    }
  }

  return {
    /** A file may be uploaded while an open editor still knows it by its own id. */
    idsOf: (fileId: string) => [fileId, mediaIds.get(fileId) ?? fileId],

    /** Uploads the file if its turn has come, and gives whether it now waits to be attached. */
    async upload(diveId: string, file: PickedMedia): Promise<boolean> {
      const dive = shelf.dives.get(diveId);
      const waiting = dive?.waitingFiles?.find((each) => each.file.id === file.id);
      const { count, restsUntil } = tries.get(file.id) ?? { count: 0, restsUntil: 0 };
      if (!waiting || waiting.mediaId || waiting.refusal || restsUntil > Date.now()) return false;
      if (dive?.editId || dive?.conflict) return false;

      const outcome = await attempt(file).catch((error: unknown) => {
        tries.set(file.id, {
          count: count + 1,
          restsUntil: Date.now() + (RESTS_MS[count] ?? LONGEST_REST_MS),
        });
        throw error;
      });
      await shelf.update(diveId, (stored) => withWaitingFile(stored, { file, ...outcome }));
      return outcome.mediaId !== undefined;
    },
  };
}
