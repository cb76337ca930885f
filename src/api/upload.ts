import { ApiError } from "@/api/ApiError";
import { withAccessToken } from "@/api/call";
import { setOnline } from "@/api/connection";
import { readAnswer, urlOf } from "@/api/transport";
import { appendFile } from "@/api/uploadPart";
import type { Endpoint, Inputs, Sent } from "@domain/endpoint";

export interface UploadOptions {
  /** Fails unless this very member is signed in. */
  memberId?: string;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
}

/** A large file may take long, so an upload is given up only once nothing moves. */
const STALL_MS = 60_000;

/** XMLHttpRequest, because `fetch` reports no upload progress. */
function sendForm(url: string, form: FormData, accessToken: string, { onProgress, signal }: UploadOptions) {
  const request = new XMLHttpRequest();
  const abort = () => request.abort();
  let stall = setTimeout(abort, STALL_MS);

  return new Promise<XMLHttpRequest>((resolve, reject) => {
    const giveUp = () => reject(signal?.aborted ? new Error("Upload cancelled.") : new ApiError("timeout"));
    if (signal?.aborted) return giveUp();
    signal?.addEventListener("abort", abort);
    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(stall);
      stall = setTimeout(abort, STALL_MS);
      if (total > 0) onProgress?.(loaded / total);
    };
    request.onload = () => resolve(request);
    request.onabort = giveUp;
    request.onerror = request.ontimeout = () => {
      setOnline(false);
      reject(new ApiError("offline"));
    };
    request.open("POST", url);
    request.setRequestHeader("Authorization", `Bearer ${accessToken}`);
    request.send(form);
  }).finally(() => {
    clearTimeout(stall);
    signal?.removeEventListener("abort", abort);
  });
}

/** Posts files of this device as a multipart form: each field's name with its file's URI. */
export async function upload<I extends Inputs, Answer>(
  endpoint: Endpoint<I, Answer>,
  input: Sent<I>,
  files: Record<string, string | null>,
  options: UploadOptions = {},
): Promise<Answer> {
  const form = new FormData();
  for (const [field, uri] of Object.entries(files)) if (uri) await appendFile(form, field, uri);
  return withAccessToken(async (accessToken) => {
    const { status, responseText } = await sendForm(urlOf(endpoint, input), form, accessToken, options);
    return readAnswer<Answer>(status, responseText);
  }, options.memberId);
}
