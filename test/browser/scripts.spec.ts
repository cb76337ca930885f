import { befriend } from "@dev/samples/friends";
import { chooseContacts } from "@dev/samples/safety";
import { control, expect, field, inspect, shown, test } from "@test/support/browser";
import { goOverdue, runningDive, startDive } from "@test/support/safety";

/** A window that gets only the scripts which the page itself names. `answer` handles a request for any other. */
async function openWithFirstScript({ open, server }, member, answer, path = "/") {
  const html = await (await fetch(server.url)).text();
  const page = await open(member, "about:blank");
  await page.route(({ pathname }) => pathname.endsWith(".js") && !html.includes(pathname), answer);
  await page.goto(path);
  return page;
}

test("the timer, an alert and the dive log need no script but the first", async ({ open, server }) => {
  const { diver, contact, id } = await runningDive(server);
  const buddy = await server.register();
  await befriend(contact, buddy);
  await chooseContacts(contact, buddy);
  await startDive(contact);
  await goOverdue(server, id);
  const page = await openWithFirstScript(
    { open, server },
    contact,
    (route) => route.abort(),
    `/alerts/${id}`,
  );
  await expect(shown(page, `${diver.username} is overdue`).first()).toBeVisible();
  await expect(shown(page, "Do not go into the water yourself")).toBeVisible();
  await control(page, "Back").click();
  await control(page, "Safe Dive").click();
  await expect(control(page, "I surfaced")).toBeVisible();

  await page.context().setOffline(true);
  await control(page, "I surfaced").click();
  await expect(shown(page, "“I surfaced” is not sent")).toBeVisible();
  await control(page, "Dive Log").click();
  await control(page, "Add dive").click();
  await field(page, "Place").fill("Kaş");
  await field(page, "Maximum depth").fill("18");
  await field(page, "Duration").fill("95");
  await control(page, "Save dive").click();
  await expect(page.getByRole("button", { name: /^Kaş.*18 m.*Local/ })).toBeVisible();

  await control(page, "Profile").click();
  await control(page, "Settings").first().click();
  await expect(shown(page, "This will load when you are back online.")).toBeVisible();
  await inspect(page, "script-offline");
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("a page whose scripts a new release has replaced offers to reload", async ({ open, server }) => {
  const member = await server.register();
  const page = await openWithFirstScript({ open, server }, member, (route) => route.fulfill({ status: 404 }));
  await control(page, "Search").click();
  await expect(shown(page, "There may be a new version.")).toBeVisible();
  await inspect(page, "script-replaced");

  page.once("domcontentloaded", () => void page.unrouteAll());
  await control(page, "Reload").click();
  await expect(field(page, "Search topics and posts")).toBeVisible();
  await expect(control(page, "Reload")).toBeHidden();
});

test("Home fetches the map and the other screens, so that they open after the signal has gone", async ({
  open,
  server,
}) => {
  const page = await open(await server.register());
  const fetched = () => page.evaluate(() => performance.getEntriesByType("resource").map(({ name }) => name));
  for (const script of ["atlas", "laterParts", "GestureLayer", "richText"]) {
    await expect.poll(fetched).toContainEqual(expect.stringContaining(`/${script}-`));
  }

  await page.context().setOffline(true);
  await control(page, "Search").click();
  await expect(field(page, "Search topics and posts")).toBeVisible();
});
