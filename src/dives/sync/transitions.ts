import type { DiveVersion, LoggedDive, WaitingFile } from "@/dives/sync/loggedDive";
import type { PickedMedia } from "@/media/items";
import type { Dive } from "@domain/dives/api";
import { isSameDive, type DiveFields } from "@domain/dives/schemas";

// Each function gives what a stored dive becomes. Undefined is a dive that is not on the device.

export interface DiveEdit {
  fields: DiveFields;
  /** The dive as it was when the editor opened. */
  opened?: LoggedDive;
  addedFiles?: PickedMedia[];
  /** Of media and of waiting files. */
  removedIds?: string[];
}

export function versionOf({ userId, editId, version, hasProfile, media, ...fields }: Dive): DiveVersion {
  return {
    fields,
    version,
    hasProfile,
    media: media.map((item) => ({ ...item, url: "", thumbnailUrl: "" })),
  };
}

function withFields(
  stored: LoggedDive | undefined,
  { fields, opened }: DiveEdit,
  editId: string,
): LoggedDive {
  if (stored && opened && isSameDive(fields, opened.fields)) return stored;
  // A change that came down while the editor was open must meet this edit as a conflict.
  const base = opened && !(stored && isSameDive(stored.fields, opened.fields)) ? opened : stored;
  const version = base?.version ?? 0;
  return { hasProfile: false, media: [], ...stored, fields, version, editId: stored?.editId ?? editId };
}

export function afterEdit(stored: LoggedDive | undefined, edit: DiveEdit, editId: string): LoggedDive {
  const { addedFiles = [], removedIds = [] } = edit;
  const { waitingFiles = [], droppedMediaIds = [], ...dive } = withFields(stored, edit, editId);
  const isRemoved = (id: string) => removedIds.includes(id);
  return {
    ...dive,
    deleted: undefined,
    refusal: undefined,
    waitingFiles: [
      ...waitingFiles.filter(({ file }) => !isRemoved(file.id)),
      ...addedFiles.map((file) => ({ file })),
    ],
    droppedMediaIds: [
      ...droppedMediaIds,
      ...dive.media.map(({ id }) => id).filter(isRemoved),
      ...waitingFiles.flatMap(({ file, mediaId }) => (mediaId && isRemoved(file.id) ? [mediaId] : [])),
    ],
  };
}

export function afterDeletion(stored: LoggedDive, editId: string): LoggedDive {
  return {
    ...stored,
    editId: stored.editId ?? editId,
    deleted: true,
    conflict: undefined,
    refusal: undefined,
  };
}

/** An edit that was made while `sent` was on its way stays unsent. */
export function afterAccepted(stored: LoggedDive, sent: DiveFields, accepted: DiveVersion): LoggedDive {
  if (stored.deleted || !isSameDive(stored.fields, sent)) return { ...stored, version: accepted.version };
  return { ...stored, ...accepted, editId: undefined };
}

/** An unsent edit is left as it is: sending it brings the conflict out. */
export function afterRemoteEdit(stored: LoggedDive | undefined, theirs: DiveVersion): LoggedDive {
  if (!stored?.editId) return { ...stored, ...theirs };
  return { ...stored, media: theirs.media, conflict: stored.conflict && { theirs } };
}

export function afterRemoteDeletion(stored: LoggedDive | undefined): LoggedDive | undefined {
  const hasUnsentWork = stored && !stored.deleted && (stored.editId || stored.waitingFiles?.length);
  return hasUnsentWork ? { ...stored, hasProfile: false, media: [], conflict: { theirs: null } } : undefined;
}

export function keepingTheirs(stored: LoggedDive): LoggedDive | undefined {
  const { conflict, waitingFiles, droppedMediaIds } = stored;
  if (!conflict) return stored;
  return conflict.theirs ? { ...conflict.theirs, waitingFiles, droppedMediaIds } : undefined;
}

/** A deleted id stays deleted, so a dive that is kept against a deletion goes on under `newId`. */
export function keepingMine(stored: LoggedDive, newId: string): LoggedDive {
  const { conflict, ...mine } = stored;
  if (!conflict) return stored;
  if (conflict.theirs) return { ...mine, version: conflict.theirs.version };
  const addedFiles = mine.waitingFiles?.map(({ file }) => file);
  return afterEdit(undefined, { fields: { ...mine.fields, id: newId }, addedFiles }, newId);
}

export function withWaitingFile(stored: LoggedDive, changed: WaitingFile): LoggedDive {
  const waitingFiles = stored.waitingFiles?.map((each) =>
    each.file.id === changed.file.id ? changed : each,
  );
  return { ...stored, waitingFiles };
}

export function withoutRefusals(stored: LoggedDive): LoggedDive {
  const waitingFiles = stored.waitingFiles?.map((waiting) => ({ ...waiting, refusal: undefined }));
  return { ...stored, refusal: undefined, waitingFiles };
}
