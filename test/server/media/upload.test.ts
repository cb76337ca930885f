import { MB } from "@domain/media/limits";
import {
  formWith,
  photoFile,
  SECRET_SPOT,
  storedFiles,
  uploadFile,
  videoFile,
} from "@test/support/mediaFiles";
import { serverForFile } from "@test/support/serverForFile";
import fc from "fast-check";
import sharp from "sharp";
import { expect, test } from "vitest";

const server = await serverForFile();
const member = await server.register();

const download = async (path) => Buffer.from(await (await fetch(server.url + path)).arrayBuffer());
const padded = ({ buffer }, size) => ({ buffer: Buffer.concat([buffer], size) });
const cutOff = ({ buffer }) => ({ buffer: buffer.subarray(0, buffer.length / 2) });
const blank = (width, height) => sharp({ create: { width, height, channels: 3, background: "navy" } });

test("a photo is turned upright and loses its position", async () => {
  const file = await photoFile({ width: 400, height: 300, orientation: 6 });
  expect(file.buffer.includes(SECRET_SPOT)).toBe(true);
  const media = await uploadFile(member, file);
  expect(media).toMatchObject({ kind: "photo", width: 300, height: 400, durationS: null });

  for (const link of [media.url, media.thumbnailUrl]) {
    const { width, height, exif, xmp } = await sharp(await download(link)).metadata();
    expect({ width, height, exif, xmp }).toEqual({ width: 300, height: 400 });
  }
  expect(await download(media.url)).toHaveLength(media.sizeBytes);
  expect(await storedFiles(server, media.id)).toEqual(["full", "thumbnail"]);
});

test.each(["png", "webp"])("a large %s is stored as a smaller JPEG, whatever it is named", async (format) => {
  const buffer = await blank(3000, 1500).toFormat(format).toBuffer();
  const media = await uploadFile(member, { name: "clip.mp4", mimeType: "video/mp4", buffer });
  expect(media).toMatchObject({ kind: "photo", width: 2560, height: 1280 });
  expect(await sharp(await download(media.thumbnailUrl)).metadata()).toMatchObject({
    format: "jpeg",
    width: 720,
  });
});

test.each(["mp4", "mov", "webm"])("a video in %s is measured and loses its position", async (container) => {
  const file = await videoFile({ container });
  expect(file.buffer.includes(SECRET_SPOT)).toBe(true);
  const media = await uploadFile(member, file);
  expect(media).toMatchObject({ kind: "video", width: 320, height: 240 });
  expect(media.durationS).toBeCloseTo(2, 0);
  expect((await download(media.url)).includes(SECRET_SPOT)).toBe(false);
  expect(await storedFiles(server, media.id)).toEqual(["full", "thumbnail"]);
});

test("an upright video stays upright, and its poster becomes the thumbnail", async () => {
  const file = await videoFile({ container: "mp4", rotation: 90, seconds: 60.25 });
  const media = await member.post(
    "/media",
    formWith({ file, poster: await photoFile({ width: 240, height: 320 }) }),
  );
  expect(media).toMatchObject({ width: 240, height: 320 });
  const { width, exif } = await sharp(await download(media.thumbnailUrl)).metadata();
  expect({ width, exif }).toEqual({ width: 240 });
});

test("a photo of exactly 10 MB is accepted", async () => {
  expect(await uploadFile(member, padded(await photoFile(), 10 * MB))).toMatchObject({ kind: "photo" });
});

async function videoClaimingOneSecond() {
  const { buffer } = await videoFile({ container: "mp4", seconds: 70 });
  for (const box of ["mvhd", "mdhd"]) {
    const timescaleAt = buffer.indexOf(box) + 16;
    buffer.writeUInt32BE(buffer.readUInt32BE(timescaleAt), timescaleAt + 4);
  }
  return { buffer };
}

async function videoInOldCodec() {
  const file = await videoFile({ container: "mp4" });
  file.buffer.write("mp4v", file.buffer.indexOf("vp08"));
  return file;
}

test.each([
  ["a photo past 10 MB", "photo_too_large", async () => padded(await photoFile(), 10 * MB + 1)],
  ["a video past 100 MB", "video_too_large", async () => padded(await videoFile(), 100 * MB + 1)],
  ["a video of 61 s", "video_too_long", () => videoFile({ seconds: 61 })],
  ["a long video with a forged header", "video_too_long", videoClaimingOneSecond],
  ["an MPEG-4 Part 2 video", "unsupported_codec", videoInOldCodec],
  ["81 megapixels", "too_many_pixels", async () => ({ buffer: await blank(9000, 9000).jpeg().toBuffer() })],
  ["half a photo", "unsupported_media", async () => cutOff(await photoFile())],
  [
    "half a video",
    "unsupported_media",
    async () => cutOff(await videoFile({ container: "mp4", seconds: 8 })),
  ],
  ["an empty file", "unsupported_media", () => ({ buffer: "" })],
  [
    "a page named as a photo",
    "unsupported_media",
    () => ({ name: "a.jpg", mimeType: "image/jpeg", buffer: "<html>" }),
  ],
  [
    "a drawing",
    "unsupported_media",
    () => ({ buffer: '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>' }),
  ],
])("%s is refused as %s, and leaves no file", async (_, code, make) => {
  const before = await storedFiles(server);
  expect(await member.try.post("/media", formWith({ file: await make() }))).toMatchObject({ code });
  expect(await storedFiles(server)).toEqual(before);
});

test("a request without the file, or from a guest, is refused", async () => {
  const file = await photoFile();
  expect((await member.try.post("/media", {})).body.error.fields).toEqual({ file: "required" });
  expect(await member.try.post("/media", formWith({ picture: file }))).toMatchObject({ status: 400 });
  expect(await server.guest.try.post("/media", formWith({ file }))).toMatchObject({ status: 401 });
});

test("a damaged file is accepted or refused, and never fails the server", async () => {
  const files = [
    await photoFile({ width: 64, height: 48 }),
    await videoFile(),
    await videoFile({ container: "mp4" }),
  ];
  const damage = fc.array(fc.tuple(fc.nat(900), fc.nat(255)), { minLength: 1, maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(fc.nat(files.length - 1), damage, async (which, changes) => {
      const buffer = Buffer.from(files[which].buffer);
      for (const [at, byte] of changes) buffer[at] = byte;
      expect((await member.try.post("/media", formWith({ file: { buffer } }))).status).toBeLessThan(500);
    }),
    { seed: 4, numRuns: 60 },
  );
});

test("a member whose storage is full is told so", async () => {
  const hoarder = await server.register();
  for (let count = 0; count < 5; count++) await uploadFile(hoarder);
  await server.query("update media set size_bytes = 2147483647 where owner_id = $1", [hoarder.id]);
  const refused = await hoarder.try.post("/media", formWith({ file: await photoFile() }));
  expect(refused).toMatchObject({ code: "media_storage_full" });
});

test("a suspended member can still upload, for their own log", async () => {
  const suspended = await server.register();
  await server.suspend(suspended);
  expect(await uploadFile(suspended)).toMatchObject({ kind: "photo" });
});
