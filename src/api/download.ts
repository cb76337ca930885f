import { ApiError } from "@/api/ApiError";
import { withAccessToken } from "@/api/call";
import { setOnline } from "@/api/connection";
import { readAnswer, urlOf } from "@/api/transport";
import { saveFile } from "@/device/saveFile";
import { EXPECTED_BYTES_HEADER } from "@domain/download";
import type { Endpoint, Inputs, Sent } from "@domain/endpoint";

/** A large file takes as long as it takes, so only silence ends a download. */
const SILENCE_MS = 30_000;

interface WantedFile {
  fileName: string;
  /** What the server answers with, such as "text/csv". Anything else came from a Wi-Fi portal. */
  mimeType: string;
  /** Gets the share that has arrived, from 0 to 1, if the server states a size. */
  onProgress?: (share: number) => void;
  /** Cancels the download, which then fails like any other. */
  signal?: AbortSignal;
}

/** Ends a request that is cancelled or falls silent, and names what went wrong with the connection. */
function watchLine(cancel: AbortSignal | undefined) {
  const line = new AbortController();
  cancel?.addEventListener("abort", () => line.abort());
  if (cancel?.aborted) line.abort();
  let failure: ApiError | undefined;

  async function waitFor<Result>(step: Promise<Result>): Promise<Result> {
    const timer = setTimeout(() => line.abort(), SILENCE_MS);
    try {
      return await step;
    } catch {
      if (!line.signal.aborted) setOnline(false);
      throw (failure = new ApiError(line.signal.aborted ? "timeout" : "offline"));
    } finally {
      clearTimeout(timer);
    }
  }

  return { signal: line.signal, waitFor, failure: () => failure };
}

/** Reports whole percents, since a gigabyte comes in many thousands of chunks. */
function progressCounter({ headers }: Response, onProgress: WantedFile["onProgress"]) {
  const expected = Number(headers.get(EXPECTED_BYTES_HEADER) ?? headers.get("Content-Length"));
  let received = 0;
  let reported = 0;
  return (bytes: number) => {
    received += bytes;
    const share = expected > 0 ? Math.min(1, Math.floor((100 * received) / expected) / 100) : 0;
    if (share > reported) onProgress?.((reported = share));
  };
}

async function receiveFile(url: string, accessToken: string, wanted: WantedFile): Promise<void> {
  const line = watchLine(wanted.signal);
  const response = await line.waitFor(
    fetch(url, { method: "GET", signal: line.signal, headers: { Authorization: `Bearer ${accessToken}` } }),
  );
  if (!response.ok) return readAnswer(response.status, await line.waitFor(response.text()));
  const reader =
    response.headers.get("Content-Type")?.startsWith(wanted.mimeType) && response.body?.getReader();
  setOnline(Boolean(reader));
  if (!reader) throw new ApiError("offline");

  const count = progressCounter(response, wanted.onProgress);
  const bytes = new ReadableStream<Uint8Array>({
    async pull(stream) {
      const { done, value } = await line.waitFor(reader.read());
      if (done) return stream.close();
      count(value.byteLength);
      stream.enqueue(value);
    },
    cancel: () => reader.cancel(),
  });
  // A browser replaces a stream's error with one of its own.
  await saveFile(wanted.fileName, wanted.mimeType, bytes).catch((error: unknown) => {
    throw line.failure() ?? error;
  });
}

/** Streams what a GET answers to a file and shares it, or downloads it in a browser. A cut-off file is never kept. */
export function saveDownload<I extends Inputs>(
  endpoint: Endpoint<I>,
  input: Sent<I>,
  wanted: WantedFile,
): Promise<void> {
  return withAccessToken((accessToken) => receiveFile(urlOf(endpoint, input), accessToken, wanted));
}
