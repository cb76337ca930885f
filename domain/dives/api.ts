import { enteredDive, type DiveFields } from "@domain/dives/schemas";
import { endpoint, type List, type Paged } from "@domain/endpoint";
import { mediaIds, type Media } from "@domain/media/api";
import { byId, pageQuery, uuid, z } from "@domain/schema";

export interface Dive extends DiveFields {
  userId: string;
  /** 1 at first, and one more with each edit. Adding or removing media alone does not count. */
  version: number;
  /** The `editId` of the last edit. */
  editId: string | null;
  /** It came from a dive watch, and the server holds its depth over time. */
  hasProfile: boolean;
  media: Media[];
}

export interface DiveChanges extends List<Dive> {
  deletedIds: string[];
  /** Send it as `after` next time. */
  cursor: number;
  hasMore: boolean;
}

const LAST_VERSION = 2 ** 31 - 1;

const postedDive = enteredDive.safeExtend({
  /** The version that this edit was made on, or 0 for a new dive. */
  version: z.number().int().min(0).max(LAST_VERSION).nullish(),
  /** Kept with the dive, so that a device that lost the answer can tell its own edit from another's. */
  editId: uuid.nullish(),
  /** Left out, the dive keeps the media that it has. */
  mediaIds: mediaIds.nullish(),
});
export type PostedDive = z.output<typeof postedDive>;

const wholeInQuery = z.coerce.number<number>().int().min(0);

export const divesApi = {
  save: endpoint("POST", "/dives", { body: postedDive }).answers<Dive>(),
  list: endpoint("GET", "/dives", { query: pageQuery }).answers<Paged<Dive>>(),
  changes: endpoint("GET", "/dive-changes", {
    query: z.object({ after: wholeInQuery.default(0) }),
  }).answers<DiveChanges>(),
  one: endpoint("GET", "/dives/:id", { params: byId }).answers<Dive>(),
  remove: endpoint("DELETE", "/dives/:id", {
    params: byId,
    query: z.object({ version: wholeInQuery.max(LAST_VERSION).optional() }),
  }).answers(),
  changeMedia: endpoint("PATCH", "/dives/:id/media", {
    params: byId,
    body: z.object({ add: mediaIds.default([]), remove: mediaIds.default([]) }),
  }).answers<Dive>(),
};
