import type { Media, MediaKind } from "@domain/media/api";
import { isTooLong, MAX_BYTES, PHOTO_SIDE, THUMBNAIL_SIDE } from "@domain/media/limits";
import { Problem } from "@server/http/problem";
import { removeFolder, reserveFolder, VARIANTS } from "@server/media/files";
import { receiveFiles } from "@server/media/multipart";
import { plainPoster, redraw } from "@server/media/pictures";
import type { VideoFacts } from "@server/media/video.worker";
import { runInWorker } from "@server/media/workers";
import type { Services } from "@server/services";
import type { Request, Response } from "express";
import { diskStorage } from "multer";
import { open, rm, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";

type Received = Pick<Express.Multer.File, "path" | "size">;
type Facts = Pick<Media, "width" | "height" | "durationS"> & { contentType: string };
export type StoredUpload = Facts & Pick<Media, "id" | "kind" | "sizeBytes">;

const PHOTO_TYPES = ["image/jpeg", "image/png", "image/webp"];

/** By content, whatever the file's name or declared type. */
async function judge({ path, size }: Received): Promise<MediaKind> {
  // Loaded at the first upload, so that the server starts sooner.
  const { fileTypeFromFile } = await import("file-type");
  const { mime = "" } = (await fileTypeFromFile(path).catch(() => undefined)) ?? {};
  const kind = PHOTO_TYPES.includes(mime) ? "photo" : mime.startsWith("video/") ? "video" : null;
  if (!kind) throw new Problem("unsupported_media");
  if (size > MAX_BYTES[kind]) throw new Problem(`${kind}_too_large`);
  return kind;
}

async function storeThumbnail(folder: string, source: string | Buffer): Promise<void> {
  await writeFile(join(folder, "thumbnail"), (await redraw(source, THUMBNAIL_SIDE)).jpeg);
}

async function storePhoto(folder: string, file: Received): Promise<Facts> {
  const { jpeg, width, height } = await redraw(file.path, PHOTO_SIDE);
  await Promise.all([writeFile(join(folder, "full"), jpeg), storeThumbnail(folder, jpeg)]);
  return { contentType: "image/jpeg", width, height, durationS: null };
}

async function storeVideo(folder: string, file: Received, poster?: Received): Promise<Facts> {
  const paths = { from: file.path, to: join(folder, "full") };
  const facts = await runInWorker<VideoFacts | "unsupported_codec">("server/media/video.worker.js", paths);
  if (!facts || (poster && (await judge(poster)) !== "photo")) throw new Problem("unsupported_media");
  if (facts === "unsupported_codec") throw new Problem(facts);
  if (isTooLong(facts.durationS)) throw new Problem("video_too_long");
  await storeThumbnail(folder, poster?.path ?? (await plainPoster()));
  return facts;
}

/** The app deletes its own copy once it is answered, so ours must outlast a power cut. */
async function flush(path: string): Promise<void> {
  const handle = await open(path, "r+");
  await handle.sync().finally(() => handle.close());
}

/** Streams an upload to disk, checks it, and keeps only a copy without metadata and a thumbnail. */
export async function storeUpload(
  request: Request,
  response: Response,
  services: Services,
): Promise<StoredUpload> {
  const { id, folder } = await reserveFolder(services);
  try {
    const { file, poster } = await receiveFiles(request, response, {
      storage: diskStorage({ destination: folder }),
      maxBytes: MAX_BYTES.video,
      tooLarge: "video_too_large",
      optional: ["poster"],
    });
    const kind = await judge(file);
    const facts = await (kind === "photo" ? storePhoto(folder, file) : storeVideo(folder, file, poster));
    await Promise.all([rm(file.path), poster && rm(poster.path)]);
    await Promise.all(VARIANTS.map((variant) => flush(join(folder, variant))));
    return { id, kind, sizeBytes: (await stat(join(folder, "full"))).size, ...facts };
  } catch (error) {
    await removeFolder(services, id);
    throw error;
  }
}
