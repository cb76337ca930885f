import { SERVER_URL } from "@/api/serverUrl";
import { useApi } from "@/hooks/useApi";
import { isUploaded, type MediaItem } from "@/media/items";
import { localFilesOf } from "@/media/keptMedia";
import { mediaApi, type Media } from "@domain/media/api";
import { skipToken, useQuery } from "@tanstack/react-query";

export interface Source {
  uri: string;
  /** A link changes and its file does not, so a phone caches by this and shows the picture offline too. */
  cacheKey?: string;
}

/** Long enough to watch a video. */
const NEEDED_MS = 5 * 60_000;

function runsOut({ url }: Media): boolean {
  const expires = Number(new URLSearchParams(url.split("?")[1]).get("expires"));
  return expires * 1000 < Date.now() + NEEDED_MS;
}

/** Where an item loads from, once that is known. It renews a link that has run out. */
export function useMediaSources(item: MediaItem): { full?: Source; preview?: Source } {
  const isStale = isUploaded(item) && runsOut(item);
  const renewed = useApi(
    mediaApi.renew,
    { params: { id: item.id } },
    { enabled: isStale, staleTime: NEEDED_MS },
  );
  const { data: local } = useQuery({
    queryKey: ["local media", item],
    queryFn: isUploaded(item) ? skipToken : () => localFilesOf(item),
    networkMode: "always",
  });

  if (!isUploaded(item)) {
    const previewUri = item.kind === "photo" ? local?.uri : local?.posterUri;
    return { full: local && { uri: local.uri }, preview: previewUri ? { uri: previewUri } : undefined };
  }
  const media = (isStale && renewed.data) || item;
  if (renewed.isFetching && runsOut(media)) return {};
  // A stored dive has no links. The bare server address would answer with a page, to be cached as the picture.
  const source = (variant: string, link: string) => ({
    uri: SERVER_URL + (link || `/api/media/${item.id}/${variant}`),
    cacheKey: `${item.id}.${variant}`,
  });
  return { full: source("full", media.url), preview: source("thumbnail", media.thumbnailUrl) };
}
