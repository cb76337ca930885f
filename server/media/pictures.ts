import { MAX_PHOTO_PIXELS } from "@domain/media/limits";
import { Problem } from "@server/http/problem";
import pLimit from "p-limit";
import type { Create } from "sharp";

export interface Picture {
  jpeg: Buffer;
  width: number;
  height: number;
}

/** sharp works on Node's four shared threads, which tokens, files and name lookups need too. */
const inTurn = pLimit(2);

/** Loaded at the first upload, so that the server starts sooner. */
async function loadSharp() {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  return sharp;
}

/** A picture as an upright JPEG with no metadata and no side longer than `side`. */
export async function redraw(source: string | Buffer, side: number): Promise<Picture> {
  const sharp = await loadSharp();
  const unreadable = () => Promise.reject(new Problem("unsupported_media"));
  const image = sharp(source, { autoOrient: true, failOn: "error", limitInputPixels: false });

  const { width, height } = await image.metadata().catch(unreadable);
  if (width * height > MAX_PHOTO_PIXELS) throw new Problem("too_many_pixels");

  image.resize(side, side, { fit: "inside", withoutEnlargement: true }).flatten({ background: "white" });
  const encode = () => image.jpeg({ quality: 82 }).toBuffer({ resolveWithObject: true });
  const { data, info } = await inTurn(encode).catch(unreadable);
  return { jpeg: data, width: info.width, height: info.height };
}

/** For a video that came with no poster. */
export async function plainPoster(): Promise<Buffer> {
  const sharp = await loadSharp();
  const create: Create = { width: 16, height: 9, channels: 3, background: "#06283D" };
  return sharp({ create }).jpeg().toBuffer();
}
