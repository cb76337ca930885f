import { drawPicture } from "@dev/samples/pictures";
import { drawVideo } from "@dev/samples/videos";
import { readdir } from "node:fs/promises";
import sharp from "sharp";

/** Every file made here holds this position in its metadata, as a camera's does. */
export const SECRET_SPOT = "+36.1875+029.6425/";

/** A JPEG, in the shape that Playwright's file chooser takes. */
export async function photoFile({ seed = 0, width = 800, height = 600, orientation = 1 } = {}) {
  const buffer = await sharp(await drawPicture(seed))
    .resize(width, height)
    .withMetadata({ orientation })
    .withExifMerge({
      IFD0: { ImageDescription: SECRET_SPOT },
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "36/1 11/1 15/1" },
    })
    .toBuffer();
  return { name: `photo-${seed}.jpg`, mimeType: "image/jpeg", buffer };
}

export const videoFile = (options = {}) => drawVideo({ ...options, comment: SECRET_SPOT });

export function formWith(files) {
  const form = new FormData();
  for (const [field, { name = "file", mimeType, buffer }] of Object.entries(files)) {
    form.append(field, new Blob([buffer], { type: mimeType }), name);
  }
  return form;
}

let smallPhoto;

export async function uploadFile(member, file = (smallPhoto ??= photoFile({ width: 400, height: 300 }))) {
  return member.post("/media", formWith({ file: await file }));
}

/** The files under the server's media folder whose path holds this id. */
export async function storedFiles(server, mediaId = "") {
  const entries = await readdir(server.services.settings.mediaDir, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() && entry.parentPath.includes(mediaId))
    .map(({ name }) => name)
    .sort();
}
