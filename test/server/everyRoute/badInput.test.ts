import { isErrorCode } from "@domain/errors";
import {
  BAD_BODIES,
  BAD_CURSORS,
  BAD_ESCAPES,
  BAD_PARTS,
  fieldsOf,
  ODD_BODIES,
  replaced,
} from "@test/server/everyRoute/badValues";
import { OK } from "@test/server/everyRoute/outcomes";
import { ENDPOINTS, send } from "@test/server/everyRoute/requests";
import { newScene, quickMember } from "@test/server/everyRoute/scene";
import { TABLE } from "@test/server/everyRoute/table";
import { serverForFile } from "@test/support/serverForFile";
import { inspect } from "node:util";
import { expect, test } from "vitest";

const server = await serverForFile();
const admin = await quickMember(server, "admin");

/** One change each to a request that works. */
function spoilersOf(endpoint) {
  const inFields = fieldsOf(endpoint).flatMap(({ place, values }) => {
    const inUrl = place[0] === "body" ? [] : BAD_ESCAPES;
    const cursors = place[1] === "cursor" ? BAD_CURSORS : [];
    return [...values, ...inUrl, ...cursors].map((value) => ({ place, value }));
  });
  const bodies = endpoint.method === "GET" ? [] : [...BAD_BODIES, ...ODD_BODIES];
  return [...bodies.map((value) => ({ place: ["body"], value })), ...inFields];
}

function mustBeRefused({ inputs }, { body }, place) {
  if (place[0] !== "body") return false;
  if (place.length === 1) return BAD_BODIES.includes(body);
  return !inputs.body.safeParse(JSON.parse(JSON.stringify(body))).success;
}

test.each(Object.keys(ENDPOINTS))(
  "%s answers bad input with a 4xx and a code, never a 500",
  async (route) => {
    const endpoint = ENDPOINTS[route];
    const [[, forOwner], arrange] = TABLE[route];
    async function workingRequest() {
      const scene = await newScene(server);
      return { caller: forOwner === OK ? scene.owner : admin, request: await arrange?.(scene) };
    }

    const faults = [];
    let working;
    for (const { place, value } of spoilersOf(endpoint)) {
      working ??= await workingRequest();
      const spoiled = replaced(working.request, place, value);
      const { status, code } = await send(server, working.caller, endpoint, spoiled);
      const isRefusal = status >= 400 && status < 500 && isErrorCode(code);
      if (!isRefusal && (status >= 300 || mustBeRefused(endpoint, spoiled, place))) {
        faults.push(
          `${status} for ${place.join(".")} = ${inspect(value, { maxStringLength: 200, maxArrayLength: 3 })}`,
        );
      }
      // A write that went through may have used up its scene, and the next would not reach the same code.
      if (status < 300 && endpoint.method !== "GET") working = undefined;
    }
    expect(faults).toEqual([]);
  },
  120_000,
);

test("the links that need no sign-in answer bad parts with a 4xx", async () => {
  const id = admin.id;
  const links = {
    "/media/:id/:variant": {
      params: { id, variant: "full" },
      query: { audience: "staff", expires: 4e9, signature: "a" },
    },
    "/alert-link": { query: { session: id, contact: id, proof: "a" } },
  };
  const statuses = new Set();
  for (const [path, request] of Object.entries(links)) {
    const places = Object.entries(request).flatMap(([part, fields]) =>
      Object.keys(fields).map((name) => [part, name]),
    );
    for (const place of places) {
      for (const value of [...BAD_PARTS, ...BAD_ESCAPES]) {
        statuses.add(
          (await send(server, null, { method: "GET", path }, replaced(request, place, value))).status,
        );
      }
    }
  }
  expect([...statuses].filter((status) => status < 400 || status >= 500)).toEqual([]);
});
