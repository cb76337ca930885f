import { call } from "@/api/call";
import { useMe } from "@/hooks/useMe";
import { isUploaded, type MediaItem, type PickedMedia } from "@/media/items";
import { pickMedia } from "@/media/pickMedia";
import { uploadMedia } from "@/media/uploadMedia";
import { mediaApi } from "@domain/media/api";
import { MAX_ATTACHMENTS } from "@domain/media/limits";
import { useEffect, useState } from "react";

export interface Attachment {
  /** Stays the same when the picked item is replaced by its upload. */
  key: string;
  item: MediaItem;
  /** Set while it uploads. */
  progress?: number;
  error?: unknown;
}

interface Options {
  max?: number;
  initial?: readonly MediaItem[];
  /** Only collects the files, for a form that is saved offline. */
  uploadLater?: boolean;
}

export type Attachments = ReturnType<typeof useAttachments>;

const attach = (item: MediaItem): Attachment => ({ key: item.id, item });

/** The photos and videos of a form. `AttachmentTray` shows them. */
export function useAttachments({ max = MAX_ATTACHMENTS, initial = [], uploadLater = false }: Options = {}) {
  const { id: memberId } = useMe();
  const [list, setList] = useState(() => initial.map(attach));
  const [transfers] = useState(() => new Map<string, AbortController>());
  useEffect(() => () => transfers.forEach((transfer) => transfer.abort()), [transfers]);

  function send(picked: PickedMedia) {
    const show = (state: Partial<Attachment>) =>
      setList((all) => all.map((each) => (each.key === picked.id ? { ...attach(picked), ...state } : each)));
    const transfer = new AbortController();
    transfers.set(picked.id, transfer);
    show({ progress: 0 });
    uploadMedia(picked, {
      memberId,
      signal: transfer.signal,
      onProgress: (progress) => show({ progress }),
    }).then(
      (item) => show({ item }),
      (error: unknown) => show({ error }),
    );
  }

  function add(picked: PickedMedia[]) {
    setList((all) => [...all, ...picked.map(attach)].slice(0, max));
    if (!uploadLater) picked.forEach(send);
  }

  const items = list.map(({ item }) => item);
  const uploaded = items.filter(isUploaded);
  return {
    list,
    max,
    items,
    uploaded,
    mediaIds: uploaded.map(({ id }) => id),
    /** An upload is running or has failed, so the form must not be sent. */
    blocked: !uploadLater && uploaded.length < items.length,
    pick() {
      if (list.length < max) pickMedia({ max: max - list.length }, add);
    },
    retry() {
      for (const { item, error } of list) if (error && !isUploaded(item)) send(item);
    },
    remove({ key, item }: Attachment) {
      setList((all) => all.filter((each) => each.key !== key));
      transfers.get(key)?.abort();
      // If this fails, the server clears the upload by itself later.
      if (transfers.has(key) && isUploaded(item)) {
        call(mediaApi.discard, { params: { id: item.id } }).catch(() => undefined);
      }
    },
    clear: () => setList([]),
  };
}
