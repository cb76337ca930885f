// @ts-check
import {
  Conversion,
  FilePathSource,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  WebMOutputFormat,
} from "mediabunny";
import { open } from "node:fs/promises";

// Its warnings about odd files would break into the server's structured log.
Logging.level = LogLevel.Silent;

/** @typedef {{ contentType: string, width: number, height: number, durationS: number }} VideoFacts */

/** @param {string} path */
function readVideo(path) {
  return new Input({ source: new FilePathSource(path), formats: [MP4, QTFF, WEBM] });
}

/**
 * FilePathTarget would leave its file open after a failure.
 * @param {import("node:fs/promises").FileHandle} file
 */
function writingTo(file) {
  const stream = new WritableStream({
    async write({ data, position }) {
      await file.write(data, 0, data.length, position);
      // Flushed all at once, a video would hold up the commit of an alert on the same disk.
      await file.datasync();
    },
  });
  return new StreamTarget(stream, { chunked: true, chunkSize: 2 ** 21 });
}

/**
 * @param {Input} input
 * @param {Output} output
 * @returns {Promise<boolean>} False where the picture or the sound cannot be copied.
 */
async function copyTracks(input, output) {
  const conversion = await Conversion.init({
    input,
    output,
    tracks: "primary",
    tags: {},
    copy: { mode: "forced", shiftTolerance: Infinity },
    showWarnings: false,
  });
  const wanted = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
  if (wanted.some((track) => track && !conversion.utilizedTracks.includes(track))) return false;
  await conversion.execute();
  return true;
}

/**
 * Copies the picture and the sound, without decoding them, and leaves behind the tags and the other tracks in
 * which cameras record a position. Null for a file that is not a whole video.
 * @param {{ from: string, to: string }} paths
 * @returns {Promise<VideoFacts | "unsupported_codec" | null>}
 */
export default async function copyWithoutMetadata({ from, to }) {
  const file = await open(to, "w");
  const [input, copy] = [readVideo(from), readVideo(to)];
  try {
    const picture = await input.getPrimaryVideoTrack();
    const format = (await input.getFormat()) === WEBM ? new WebMOutputFormat() : new Mp4OutputFormat();
    if (!picture) return null;
    if (!(await copyTracks(input, new Output({ format, target: writingTo(file) }))))
      return "unsupported_codec";

    // Measured from the frames that were copied, since a header can state any length.
    const durationS = await copy.computeDuration();
    const statedS =
      ((await picture.getDurationFromMetadata()) ?? 0) - Math.max(0, await picture.getFirstTimestamp());
    const isCutOff = durationS <= 0 || durationS < statedS - 1;
    if (isCutOff) return null;
    const [width, height] = [await picture.getDisplayWidth(), await picture.getDisplayHeight()];
    return { contentType: format.mimeType, width, height, durationS };
  } catch (error) {
    const isDiskFault = error instanceof Error && "syscall" in error;
    if (isDiskFault) throw error;
    return null;
  } finally {
    input.dispose();
    copy.dispose();
    await file.close();
  }
}
