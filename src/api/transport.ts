import { ApiError } from "@/api/ApiError";
import { setOnline } from "@/api/connection";
import { SERVER_URL } from "@/api/serverUrl";
import type { Endpoint, Inputs, Sent } from "@domain/endpoint";
import type { ErrorAnswer } from "@domain/errors";

const PATIENCE_MS = 15_000;

interface RequestParts {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

export function urlOf<I extends Inputs>({ path }: Endpoint<I>, input: Sent<I>): string {
  const { params = {}, query = {} } = input as RequestParts;
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
  const given = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, String(value)]],
  );
  return `${SERVER_URL}/api${filled}${given.length > 0 ? `?${new URLSearchParams(given)}` : ""}`;
}

function parseBody(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Gives the API's answer or throws its error. Anything else came from a proxy or a Wi-Fi portal. */
export function readAnswer<Answer>(status: number, text: string): Answer {
  const body = parseBody(text);
  const refusal = (body as Partial<ErrorAnswer> | null | undefined)?.error;
  const succeeded = status === 204 || (status === 200 && body !== undefined);
  setOnline(succeeded || Boolean(refusal?.code));
  if (!succeeded) throw new ApiError(refusal?.code ?? "offline", refusal);
  return body as Answer;
}

/** One request, with no retry. It is tried even when the device says that it is offline. */
export async function exchange<I extends Inputs, Answer>(
  endpoint: Endpoint<I, Answer>,
  input: Sent<I>,
  accessToken?: string,
): Promise<Answer> {
  const { body } = input as RequestParts;
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), PATIENCE_MS);
  try {
    const response = await fetch(urlOf(endpoint, input), {
      method: endpoint.method,
      signal: patience.signal,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(body !== undefined && { "Content-Type": "application/json" }),
      },
      body: JSON.stringify(body),
    });
    return readAnswer(response.status, await response.text());
  } catch (error) {
    if (error instanceof ApiError) throw error;
    if (patience.signal.aborted) throw new ApiError("timeout");
    setOnline(false);
    throw new ApiError("offline");
  } finally {
    clearTimeout(timer);
  }
}
