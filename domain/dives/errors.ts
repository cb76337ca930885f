export const divesErrors = {
  dive_changed: [409, "The dive has changed since that version. `details` holds it as it is now."],
  dive_deleted: [409, "The dive has been deleted."],
  dive_media_full: [409, "The dive already has as many photos and videos as it can hold."],
} as const;
