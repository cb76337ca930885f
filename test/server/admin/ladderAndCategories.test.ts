import { openTopic } from "@test/support/forum";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const admin = await server.register({ role: "admin" });
const categories = async () => (await admin.get("/categories")).items;
const rankOf = async (member) => (await member.get("/me")).rank.name;
const aRank = (minPoints) => ({ name: "Snorkeller", nameTr: "Şnorkelci", minPoints, invitesPerMonth: 1 });

test("a category is added last, renamed and ordered", async () => {
  const before = (await categories()).map(({ id }) => id);
  const { id } = await admin.post("/admin/categories", { name: "Recipes", nameTr: "Tarifler" });
  const renamed = {
    name: "Galley",
    nameTr: "Mutfak",
    description: "Cooking.",
    descriptionTr: "Yemek.",
    icon: "fish",
  };
  await admin.put(`/admin/categories/${id}`, renamed);
  expect((await categories()).at(-1)).toMatchObject({ id, ...renamed });

  await admin.put("/admin/category-order", { ids: [id, 9999] });
  expect((await categories()).map((category) => category.id)).toEqual([id, ...before]);
});

test("a category is removed only when no topic is left in it, hidden or not", async () => {
  const { id } = await admin.post("/admin/categories", { name: "Market", nameTr: "Pazar" });
  const topic = await openTopic(admin, { categoryId: id });
  await admin.patch(`/moderation/topics/${topic.id}`, { hidden: true });
  expect((await admin.try.delete(`/admin/categories/${id}`)).code).toBe("category_in_use");

  await admin.patch(`/moderation/topics/${topic.id}`, { categoryId: 1 });
  await admin.delete(`/admin/categories/${id}`);
  expect((await categories()).map((category) => category.id)).not.toContain(id);
  expect((await admin.get("/moderation/log")).items[0]).toMatchObject({
    kind: "category.remove",
    detail: { name: "Market", nameTr: "Pazar" },
  });
});

test("members are ranked again when a rank is added, changed or removed", async () => {
  const member = await server.register();
  await openTopic(member);
  const { id } = await admin.post("/admin/ranks", aRank(5));
  expect(await rankOf(member)).toBe("Snorkeller");
  await admin.put(`/admin/ranks/${id}`, aRank(6));
  expect(await rankOf(member)).toBe("Novice");
  await admin.put(`/admin/ranks/${id}`, { ...aRank(1), nameTr: "Yüzücü" });
  expect((await member.get("/me")).rank).toMatchObject({ id, nameTr: "Yüzücü" });
  await admin.delete(`/admin/ranks/${id}`);
  expect(await rankOf(member)).toBe("Novice");
});

test("points earned during a change of ranks count on the new ladder", async () => {
  const members = await Promise.all(Array.from({ length: 8 }, () => server.register()));
  const earning = Promise.all(members.map((member) => openTopic(member)));
  await admin.post("/admin/ranks", aRank(4));
  await earning;
  expect(await Promise.all(members.map(rankOf))).toEqual(members.map(() => "Snorkeller"));
});

test("the ladder keeps its first step, and no two ranks share one", async () => {
  expect((await admin.try.put("/admin/ranks/1", aRank(10))).code).toBe("first_rank_needed");
  expect((await admin.try.delete("/admin/ranks/1")).code).toBe("first_rank_needed");
  expect((await admin.try.post("/admin/ranks", aRank(500))).code).toBe("rank_points_taken");
});
