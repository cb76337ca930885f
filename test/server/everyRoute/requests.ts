import { features } from "@server/features";
import { quickMember } from "@test/server/everyRoute/scene";

export const ENDPOINTS = Object.fromEntries(
  features
    .flatMap(({ routes }) => routes)
    .map(({ endpoint }) => [`${endpoint.method} ${endpoint.path}`, endpoint]),
);

/** The table's columns. The member and the suspended member own the scene; the others are strangers to it. */
export const CALLERS = {
  guest: () => null,
  member: ({ owner }) => owner,
  "another member": ({ server }) => quickMember(server),
  "suspended member": ({ server, owner }) => server.suspend(owner).then(() => owner),
  moderator: ({ server }) => quickMember(server, "moderator"),
  admin: ({ server }) => quickMember(server, "admin"),
};

/** Text for a path, a query or a body that is sent exactly as it is. */
export class Verbatim {
  constructor(text, type = "application/json") {
    Object.assign(this, { text, type });
  }
}

function inUrl(value) {
  if (value instanceof Verbatim) return value.text;
  return encodeURIComponent((typeof value === "string" ? value : JSON.stringify(value)).toWellFormed());
}

function payloadOf(body) {
  if (body === undefined || body instanceof FormData) return body;
  const { text, type } = body instanceof Verbatim ? body : new Verbatim(JSON.stringify(body));
  return new Blob([text], { type });
}

export async function send(server, caller, { method, path }, { params = {}, query = {}, body } = {}) {
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${inUrl(value)}`);
  const address = `${server.url}/api${path.replace(/:(\w+)/g, (_, name) => inUrl(params[name] ?? null))}?${search.join("&")}`;
  const response = await fetch(address, {
    method,
    headers: caller ? { authorization: `Bearer ${caller.accessToken}` } : {},
    body: payloadOf(body),
  });
  const text = await response.text();
  const isError = !response.ok && response.headers.get("content-type")?.includes("json");
  return { status: response.status, text, code: isError ? JSON.parse(text).error?.code : undefined };
}
