import { drawPicture } from "@dev/samples/pictures";
import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
  type Rotation,
} from "mediabunny";
import sharp from "sharp";

const CONTAINERS = { webm: WebMOutputFormat, mp4: Mp4OutputFormat, mov: MovOutputFormat };
const [WIDTH, HEIGHT, FRAME_S] = [320, 240, 0.25];

interface VideoOptions {
  seconds?: number;
  container?: keyof typeof CONTAINERS;
  rotation?: Rotation;
  comment?: string;
  /** Pads the frames until together they are about this large. */
  sizeBytes?: number;
}

/** A video that Chromium plays as WebM. It needs no encoder: a lossy WebP picture is one VP8 key frame. */
export async function drawVideo({
  seconds = 2,
  container = "webm",
  rotation,
  comment,
  sizeBytes,
}: VideoOptions) {
  const webp = await sharp(await drawPicture(2))
    .resize(WIDTH, HEIGHT)
    .webp()
    .toBuffer();
  const frameBytes = sizeBytes && Math.floor((sizeBytes * FRAME_S) / seconds);
  const frame = Buffer.concat([webp.subarray(webp.indexOf("VP8 ") + 8)], frameBytes);

  const output = new Output({ format: new CONTAINERS[container](), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource("vp8");
  output.addVideoTrack(source, { rotation });
  output.setMetadataTags({ comment });
  await output.start();
  const decoderConfig = { codec: "vp8", codedWidth: WIDTH, codedHeight: HEIGHT };
  for (let at = 0; at < seconds; at += FRAME_S) {
    await source.add(new EncodedPacket(frame, "key", at, FRAME_S), { decoderConfig });
  }
  await output.finalize();
  if (!output.target.buffer) throw new Error("The video was not written.");
  return {
    name: `video.${container}`,
    mimeType: output.format.mimeType,
    buffer: Buffer.from(output.target.buffer),
  };
}
