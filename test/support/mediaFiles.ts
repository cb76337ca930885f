import { drawPicture } from "@dev/samples/pictures";
import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
} from "mediabunny";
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

const CONTAINERS = { webm: WebMOutputFormat, mp4: Mp4OutputFormat, mov: MovOutputFormat };

/** A video that Chromium plays as WebM. It needs no encoder: a lossy WebP picture is one VP8 key frame. */
export async function videoFile({ seconds = 2, container = "webm", rotation = 0 } = {}) {
  const [width, height, frameS] = [320, 240, 0.25];
  const webp = await sharp(await drawPicture(2))
    .resize(width, height)
    .webp()
    .toBuffer();
  const frame = webp.subarray(webp.indexOf("VP8 ") + 8);

  const output = new Output({ format: new CONTAINERS[container](), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource("vp8");
  output.addVideoTrack(source, { rotation });
  output.setMetadataTags({ comment: SECRET_SPOT });
  await output.start();
  const decoderConfig = { codec: "vp8", codedWidth: width, codedHeight: height };
  for (let at = 0; at < seconds; at += frameS) {
    await source.add(new EncodedPacket(frame, "key", at, frameS), { decoderConfig });
  }
  await output.finalize();
  return {
    name: `video.${container}`,
    mimeType: output.format.mimeType,
    buffer: Buffer.from(output.target.buffer),
  };
}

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
