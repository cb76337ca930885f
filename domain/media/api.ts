import { endpoint } from "@domain/endpoint";
import { MAX_ATTACHMENTS } from "@domain/media/limits";
import { byId, uuid, z } from "@domain/schema";

export type MediaKind = "photo" | "video";

export interface Media {
  id: string;
  kind: MediaKind;
  /** A path on the server that works for 15 minutes at least. `GET /media/:id` gives a new one. */
  url: string;
  thumbnailUrl: string;
  sizeBytes: number;
  width: number;
  height: number;
  durationS: number | null;
}

export const mediaIds = z.array(uuid).max(MAX_ATTACHMENTS);

export const mediaApi = {
  /** Multipart: `file` and, with a video, an optional `poster` picture. */
  upload: endpoint("POST", "/media").answers<Media>(),
  renew: endpoint("GET", "/media/:id", { params: byId }).answers<Media>(),
  /** Only an upload that is not attached. */
  discard: endpoint("DELETE", "/media/:id", { params: byId }).answers(),
};
