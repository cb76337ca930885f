export const MB = 1024 * 1024;

export const MAX_BYTES = { photo: 10 * MB, video: 100 * MB };
export const MAX_VIDEO_S = 60;
export const MAX_PHOTO_PIXELS = 64_000_000;
/** The longest side at which a photo is stored. */
export const PHOTO_SIDE = 2560;
export const THUMBNAIL_SIDE = 720;
/** The longest side to which the app compresses a video. */
export const VIDEO_SIDE = 1280;
/** Of one post or one dive. */
export const MAX_ATTACHMENTS = 10;

/** A camera that is stopped at the limit records a few frames more. */
export function isTooLong(durationS: number): boolean {
  return Math.round(durationS) > MAX_VIDEO_S;
}
