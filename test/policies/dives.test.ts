import { aCatch, aDive } from "@test/support/dives";
import { importDives } from "@test/support/importDives";
import { uploadFile } from "@test/support/mediaFiles";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const diver = await server.register();
const dive = await diver.post(
  "/dives",
  aDive({ catches: [aCatch()], mediaIds: [(await uploadFile(diver)).id] }),
);
const deleted = await diver.post("/dives", aDive());
await diver.delete(`/dives/${deleted.id}`);

test.each(["member", "moderator", "admin"])("another %s reaches nothing of a dive in SQL", async (role) => {
  const other = await server.register({ role });
  for (const table of ["dives", "catches", "deleted_dives", "media"]) {
    expect(await server.queryAs(diver, `select from ${table}`), table).toHaveLength(1);
    expect(await server.queryAs(other, `select from ${table}`), table).toEqual([]);
  }
  for (const statement of ["update dives set notes = 'x'", "delete from catches", "delete from dives"]) {
    await server.queryAs(other, statement);
  }

  await uploadFile(other);
  for (const statement of [
    `insert into catches values ('${dive.id}', 2, gen_random_uuid(), 'Orfoz', 1)`,
    `insert into deleted_dives (user_id, id) values ('${diver.id}', '${dive.id}')`,
    `update media set parent_type = 'dive', parent_id = '${dive.id}'`,
    `insert into dives (id, user_id, date, location_name, duration_min, max_depth_m)
      values (gen_random_uuid(), '${diver.id}', '${dive.date}', 'x', 1, 1)`,
  ]) {
    await expect(server.queryAs(other, statement), statement).rejects.toThrow("row-level security");
  }
  expect(await diver.get(`/dives/${dive.id}`)).toMatchObject({ notes: null, catches: [{}], media: [{}] });
});

test.each(["user_id = user_id", "imported = true", "change = 0"])(
  "the owner cannot set %s",
  async (assignment) => {
    await expect(server.queryAs(diver, `update dives set ${assignment}`)).rejects.toThrow(
      "permission denied",
    );
  },
);

test("the database itself refuses a deleted id and an impossible depth", async () => {
  await expect(importDives(server, diver, [deleted])).rejects.toThrow("dive_deleted");
  await expect(importDives(server, diver, [aDive({ maxDepthM: -1 })])).rejects.toThrow("check constraint");
});

test("erasing a member leaves nothing of their log", async () => {
  const member = await server.register();
  const { id } = await member.post("/dives", aDive({ catches: [aCatch()] }));
  await server.query("delete from users where id = $1", [member.id]);
  const traces =
    "select id from dives union select dive_id from catches union select id from deleted_dives union select source_id from point_events";
  expect(await server.query(traces)).not.toContainEqual({ id });
});
