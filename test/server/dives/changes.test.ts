import { aCatch, aDive } from "@test/support/dives";
import { importDives } from "@test/support/importDives";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const idsOf = (dives) => dives.map(({ id }) => id).sort();

test("the cursor never passes a change that has yet to commit", async () => {
  const member = await server.register();
  const [slow, quick] = [aDive(), aDive()];
  const waiting =
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";
  let posting, early;
  await importDives(server, member, [slow], async () => {
    posting = member.post("/dives", quick);
    await expect.poll(() => server.query(waiting)).not.toEqual([]);
    early = await member.get("/dive-changes");
  });
  await posting;
  const later = await member.get(`/dive-changes?after=${early.cursor}`);
  expect(idsOf([...early.items, ...later.items])).toEqual(idsOf([slow, quick]));
});

test("changes come in pages, with an edit and a deletion between two of them", async () => {
  const member = await server.register();
  const dives = Array.from({ length: 600 }, () => aDive({ catches: [aCatch(), aCatch({ count: 2 })] }));
  await importDives(server, member, dives);
  const first = await member.get("/dive-changes");
  expect([first.items.length, first.hasMore]).toEqual([500, true]);
  expect(first.items.find(({ id }) => id === dives[7].id)).toMatchObject(dives[7]);

  await member.post("/dives", { ...dives[0], notes: "edited", version: 1 });
  await member.delete(`/dives/${dives[1].id}`);
  const second = await member.get(`/dive-changes?after=${first.cursor}`);
  expect(idsOf(second.items)).toEqual(idsOf([dives[0], ...dives.slice(500)]));
  expect(second).toMatchObject({ deletedIds: [dives[1].id], hasMore: false });
  expect(await member.get(`/dive-changes?after=${second.cursor}`)).toEqual({
    items: [],
    deletedIds: [],
    cursor: second.cursor,
    hasMore: false,
  });
});

test("the list is newest first by the moment, and pages through dives of one moment", async () => {
  const member = await server.register();
  const newest = aDive({ date: "2025-07-04T20:00:00-05:00" });
  const dives = [newest, ...Array.from({ length: 510 }, () => aDive())];
  await importDives(server, member, dives);
  const first = await member.get("/dives");
  const second = await member.get(`/dives?cursor=${first.nextCursor}`);
  expect([first.items[0].id, second.nextCursor]).toEqual([newest.id, null]);
  expect(idsOf([...first.items, ...second.items])).toEqual(idsOf(dives));
});
