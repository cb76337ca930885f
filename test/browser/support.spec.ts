import { control, expect, field, inspect, shown, test } from "@test/support/browser";

test("a suspended member writes a ticket, and sees an admin answer and close it", async ({
  open,
  server,
}) => {
  const member = await server.register({ username: "karaburunlu_zıpkıncı" });
  await server.suspend(member);
  const page = await open(member, "/support");
  await expect(shown(page, "Write to us")).toBeVisible();
  await inspect(page, "support-empty");

  await control(page, "Contact support").click();
  await field(page, "Subject").fill("Why was my account suspended yesterday?");
  await control(page, "Send").click();
  await expect(shown(page, "Fill this in.")).toBeVisible();
  await inspect(page, "support-new");
  await field(page, "Message").fill("I only asked where to buy a new float line.");
  await control(page, "Send").click();
  await expect(shown(page, "Open", { exact: true })).toBeVisible();
  await inspect(page, "support-list");
  await shown(page, "Why was my account").click();
  await expect(shown(page, "You will be notified")).toBeVisible();

  const desk = await open(await server.register({ role: "admin" }), "/admin/tickets");
  await expect(shown(desk, "Why was my account")).toBeVisible();
  await inspect(desk, "admin-tickets");
  await shown(desk, "Why was my account").click();
  await field(desk, "Your answer").fill("That was our mistake. We are sorry.");
  await control(desk, "Send answer").click();
  await expect(shown(desk, "A new answer replaces")).toBeVisible();
  await inspect(desk, "admin-ticket");

  await expect(shown(page, "That was our mistake.")).toBeVisible();
  await inspect(page, "support-ticket");
  await control(desk, "Close ticket").click();
  await control(desk.getByRole("dialog"), "Close ticket").click();
  await expect(shown(page, "Closed", { exact: true })).toBeVisible();
});
