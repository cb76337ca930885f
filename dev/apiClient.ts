import type { Grant } from "@domain/account/api";
import type { Method } from "@domain/endpoint";
import type { ErrorAnswer } from "@domain/errors";

type Body = object | FormData;

function byMethod<Call>(callFor: (method: Method) => Call) {
  return {
    get: callFor("GET"),
    post: callFor("POST"),
    put: callFor("PUT"),
    patch: callFor("PATCH"),
    delete: callFor("DELETE"),
  };
}

/**
 * Calls the API over HTTP, for sample data, tests and benchmarks. `client.post(path, body)` gives the answer
 * and throws on a refusal; `client.try.post(path, body)` gives `{ status, code, body }` either way.
 */
export function apiClient(serverUrl: string, accessToken?: string) {
  async function attempt(method: Method, path: string, sent?: Body) {
    const isJson = sent !== undefined && !(sent instanceof FormData);
    const response = await fetch(`${serverUrl}/api${path}`, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { "content-type": "application/json" }),
      },
      body: isJson ? JSON.stringify(sent) : sent,
    });
    const answersJson = response.headers.get("content-type")?.includes("json");
    const body: unknown = await (answersJson ? response.json() : response.text());
    return { status: response.status, code: (body as Partial<ErrorAnswer> | null)?.error?.code, body };
  }

  return {
    try: byMethod((method) => (path: string, sent?: Body) => attempt(method, path, sent)),
    ...byMethod((method) => async <Answer>(path: string, sent?: Body) => {
      const { status, body } = await attempt(method, path, sent);
      if (status >= 400) throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
      return body as Answer;
    }),
  };
}

export function memberClient(serverUrl: string, grant: Grant) {
  const { id, username, email } = grant.user;
  return { ...apiClient(serverUrl, grant.accessToken), ...grant, id, username, email };
}

export type MemberClient = ReturnType<typeof memberClient>;
