import { ANYONE, OK } from "@test/server/everyRoute/outcomes";
import { CALLERS, ENDPOINTS, send } from "@test/server/everyRoute/requests";
import { newScene, quickMember } from "@test/server/everyRoute/scene";
import { TABLE } from "@test/server/everyRoute/table";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const MOVES_WITH_THE_CLOCK = /(expires=|"now":")[^"]+/g;

const server = await serverForFile();
// So that the admin who asks for deletion is never the last.
await quickMember(server, "admin");

async function outcomeOf(route, callerName) {
  const [outcomes, arrange, watchedPath] = TABLE[route];
  const scene = await newScene(server);
  const { owner, secret } = scene;
  const request = await arrange?.(scene);
  const caller = await CALLERS[callerName](scene);
  const ownersView = async () => {
    if (!watchedPath) return null;
    const { text } = await send(
      server,
      owner,
      { method: "GET", path: watchedPath },
      { params: request.params },
    );
    return text.replace(MOVES_WITH_THE_CLOCK, "");
  };

  const before = await ownersView();
  const { status, code, text } = await send(server, caller, ENDPOINTS[route], request);
  // A guest's route takes the owner's password or code, whoever sends it.
  if (caller !== owner && outcomes !== ANYONE) {
    const readsTicket = callerName === "admin" && route === "GET /support-tickets/:id";
    if (text.includes(owner.email) || (text.includes(secret) && !readsTicket)) return "read what is private";
    if ((await ownersView()) !== before) return "changed what is another's";
  }
  return status < 300 ? OK : code;
}

test("the table has a row for every route, and no other", () => {
  expect(Object.keys(TABLE).sort()).toEqual(Object.keys(ENDPOINTS).sort());
});

test.each(Object.keys(TABLE))("%s answers each kind of caller as the table says", async (route) => {
  const names = Object.keys(CALLERS);
  const byName = (outcomes) => Object.fromEntries(names.map((name, column) => [name, outcomes[column]]));
  const outcomes = await Promise.all(names.map((name) => outcomeOf(route, name)));
  expect(byName(outcomes)).toEqual(byName(TABLE[route][0]));
});
