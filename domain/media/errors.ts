export const mediaErrors = {
  photo_too_large: [413, "A photo can be 10 MB at most."],
  video_too_large: [413, "A video can be 100 MB at most."],
  video_too_long: [422, "A video can be 60 seconds at most."],
  too_many_pixels: [422, "A photo can have 64 megapixels at most."],
  unsupported_media: [415, "Send a whole JPEG, PNG or WebP photo, or an MP4, MOV or WebM video."],
  unsupported_codec: [415, "This video's picture or sound is in an old or rare format. Convert it to H.264."],
  media_storage_full: [409, "Your photos and videos fill the 10 GB that a member can store."],
  media_unavailable: [422, "A photo or video is not yours, is used elsewhere, or no longer exists."],
} as const;
