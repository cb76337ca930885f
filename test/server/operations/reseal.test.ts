import { memberClient } from "@dev/apiClient";
import { befriend } from "@dev/samples/friends";
import { STAND_IN_SETTINGS } from "@dev/settings";
import { resealColumn } from "@server/crypto/reseal";
import { features } from "@server/features";
import { startTestServer } from "@test/support/server";
import { serverForFile } from "@test/support/serverForFile";
import { randomBytes, randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";

const server = await serverForFile();
const places = features.flatMap((feature) => feature.sealedColumns ?? []);

test("every sealed column is declared, so that a rotation misses none", async () => {
  const columns = await server.query(
    "select table_name || '.' || column_name as name from information_schema.columns where column_name ~ 'sealed|cipher' and table_name in (select tablename from pg_tables)",
  );
  expect(places.map(({ table, column }) => `${table}.${column}`).sort()).toEqual(
    columns.map(({ name }) => name).sort(),
  );
});

test("after a rotation the old key is not needed, and without it nothing is touched", async () => {
  const [member, friend] = await Promise.all([server.register(), server.register()]);
  await befriend(member, friend);
  await member.patch("/me", { bloodType: "B-", healthConsent: true });
  const messages = `/conversations/${(await member.post("/conversations", { userId: friend.id })).id}/messages`;
  await member.post(messages, { id: randomUUID(), body: "Yarın Kaş'ta" });

  const newKey = { id: "new", secret: randomBytes(32) };
  const rotate = async (keys) => {
    const total = { resealed: 0, left: 0 };
    for (const place of places) {
      const { resealed, left } = await resealColumn(server.services.pools.owner, keys, place);
      Object.assign(total, { resealed: total.resealed + resealed, left: total.left + left });
    }
    return total;
  };
  expect(await rotate([newKey])).toEqual({ resealed: 0, left: 2 });
  expect(await rotate([newKey, ...STAND_IN_SETTINGS.cipherKeys])).toEqual({ resealed: 2, left: 0 });

  const rotated = await startTestServer({
    settings: { databaseUrl: server.databaseUrl, cipherKeys: [newKey] },
  });
  onTestFinished(() => rotated.stop());
  const there = memberClient(rotated.url, { accessToken: member.accessToken, user: member.user });
  expect((await there.get("/me")).bloodType).toBe("B-");
  expect((await there.get(messages)).items).toMatchObject([{ body: "Yarın Kaş'ta" }]);
});
