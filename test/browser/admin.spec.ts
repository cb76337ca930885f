import { control, expect, field, inspect, shown, test } from "@test/support/browser";
import { report, writeTicket } from "@test/support/moderation";
import { PASSWORD } from "@test/support/server";

const confirm = (page, name) => control(page.getByRole("dialog"), name).click();

test("an admin edits categories and ranks", async ({ open, server }) => {
  const admin = await server.register({ role: "admin" });
  await server.query("update users set points = 1500");
  const names = async () => (await admin.get("/categories")).items.map(({ name }) => name).slice(-2);
  const page = await open(admin, "/admin");
  await shown(page, "Categories", { exact: true }).click();
  await control(page, "Add category").click();
  await field(page, "Name in Turkish").fill("Tarifler");
  await field(page, "Name in English").fill("Recipes");
  await page.getByRole("radio", { name: "Fish" }).click();
  await inspect(page, "admin-category");
  await control(page, "Save").click();
  await control(page, "Move up: Recipes").click();
  await expect.poll(names).toEqual(["Recipes", "General"]);
  await inspect(page, "admin-categories");

  await shown(page, "Recipes").click();
  await field(page, "Name in English").fill("Galley");
  await control(page, "Save").click();
  await shown(page, "Galley").click();
  await control(page, "Remove category").click();
  await confirm(page, "Remove");
  await expect(control(page, "Add category")).toBeVisible();
  await expect(shown(page, "Galley")).toBeHidden();

  await control(page, "Back").click();
  await shown(page, "Ranks", { exact: true }).click();
  await expect(shown(page, "5 invites a month")).toBeVisible();
  await inspect(page, "admin-ranks");
  await shown(page, "Master").click();
  await field(page, "Points needed").fill("500");
  await control(page, "Save").click();
  await expect(shown(page, "Another rank starts at these points.")).toBeVisible();
  await inspect(page, "admin-rank");
  await field(page, "Points needed").fill("1.000");
  await control(page, "Save").click();
  await expect(shown(page, "1,000 points")).toBeVisible();
  expect((await admin.get("/me")).rank.name).toBe("Master");
});

test("an admin gives a role, erases an account and checks the alert system", async ({ open, server }) => {
  const [member, leaver] = [
    await server.register({ username: "ece" }),
    await server.register({ username: "gökçeadalı_mürekkep" }),
  ];
  await report(member, "user", leaver);
  await writeTicket(member);
  await leaver.post("/me/deletion-request", { password: PASSWORD });
  const promoted = await open(member, "/moderation/log");
  await expect(shown(promoted, "You do not have permission")).toBeVisible();

  const page = await open(await server.register({ role: "admin" }), "/admin");
  await expect(shown(page, "Running")).toBeVisible();
  await inspect(page, "admin");
  await shown(page, "Members and roles").click();
  await shown(page, "ece", { exact: true }).click();
  await page.getByRole("radio", { name: "Moderator" }).click();
  await confirm(page, "Change role");
  await expect(page.getByRole("radio", { name: "Moderator" })).toBeChecked();
  await inspect(page, "admin-role");
  await expect(shown(promoted, "ece · Moderator")).toBeVisible();

  await page.goto("/admin/deletions");
  await expect(shown(page, leaver.username)).toBeVisible();
  await inspect(page, "admin-deletions");
  await control(page, "Erase now").click();
  await confirm(page, "Erase account");
  await expect(shown(page, "Erased account")).toBeVisible();

  await server.query("update deliveries set state = 'failed', done_at = now() where user_id = $1", [
    member.id,
  ]);
  await page.goto("/admin/alerts");
  await expect(shown(page, "The overdue job is running")).toBeVisible();
  await expect(shown(page, "Has failures")).toBeVisible();
  await inspect(page, "admin-alerts");
});
