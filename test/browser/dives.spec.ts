import { addSampleDives } from "@dev/samples/dives";
import { attachFiles } from "@test/support/attach";
import { control, expect, field, inspect, shown, test } from "@test/support/browser";
import { aCatch, aDive } from "@test/support/dives";
import { photoFile, videoFile } from "@test/support/mediaFiles";
import { PASSWORD } from "@test/support/server";

const row = (page, place) => page.getByRole("button", { name: place });
const card = (page, name) => page.getByRole("group", { name, exact: true });
const divesOf = async (member) => (await member.get("/dives")).items;

async function fillIn(scope, values) {
  for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
}

async function addFish(page, typed, name, values = {}) {
  await control(page, "Add fish").click();
  await field(page, "Search or type a species").fill(typed);
  await page.getByRole("dialog").getByRole("button", { name }).click();
  await fillIn(card(page, name), values);
}

test("Acceptance 6: Offline dive entry", async ({ open, server }) => {
  const member = await server.register();
  const page = await open(member);
  await expect(shown(page, "0 points", { exact: true })).toBeVisible();
  await page.context().setOffline(true);

  await control(page, "Dive Log").click();
  await expect(shown(page, "No dives yet – add your first")).toBeVisible();
  await inspect(page, "dives-empty");
  await control(page, "Add dive").click();
  await fillIn(page, { Place: "Kaş Limanağzı", "Maximum depth": "18", Duration: "95" });
  await addFish(page, "cipura", "Gilthead seabream", { Count: "2", "Total (kg)": "0,85" });
  await addFish(page, "LEVREK", "European seabass");
  await control(page, "Save dive").click();
  await expect(row(page, "Kaş Limanağzı")).toContainText(
    /18 m.*Local.*2 × Gilthead seabream, 1 × European seabass/,
  );
  await inspect(page, "dives-local");
  expect(await divesOf(member)).toEqual([]);

  await page.context().setOffline(false);
  await expect(row(page, "Kaş Limanağzı")).toContainText("Synced");
  expect(await divesOf(member)).toMatchObject([
    {
      maxDepthM: 18,
      waterTempC: null,
      catches: [
        { count: 2, weightKg: 0.85 },
        { count: 1, weightKg: null },
      ],
    },
  ]);
  await control(page, "Forum").click();
  await expect(shown(page, "3 points", { exact: true })).toBeVisible();
});

test("the editor names each wrong value, hints without blocking, and offers earlier places", async ({
  open,
  server,
}) => {
  const member = await server.register();
  await member.post("/dives", aDive({ lat: 36.1752, lng: 29.6391, catches: [aCatch()] }));
  const page = await open(member, "/dives/new", {
    permissions: ["geolocation"],
    geolocation: { latitude: 38.3, longitude: 26.3 },
  });
  await expect(page.getByRole("radio", { name: "Kaş Limanağzı" })).toBeVisible();
  await inspect(page, "dive-editor");

  await fillIn(page, { Date: "2150-01-01", "Maximum depth": "1,2,3", "Water temperature": "80" });
  await control(page, "Save dive").click();
  for (const message of [
    "in the future",
    "Type a place or set a pin.",
    "Enter a number",
    "Fill this in.",
    "The most is 45.",
  ]) {
    await expect(shown(page, message)).toBeVisible();
  }
  await inspect(page, "dive-editor-errors");
  await control(page, "Back").click();
  await control(page, "Keep editing").click();
  await control(page, "Use GPS").click();
  await expect(shown(page, "Type a place or set a pin.")).toBeHidden();
  await control(page, "Remove the pin").click();

  await page.getByRole("radio", { name: "Kaş Limanağzı" }).click();
  await fillIn(page, {
    Date: "2025-08-02",
    "Start time": "06:30",
    "Maximum depth": "18,5",
    Duration: "60",
    "Water temperature": "",
  });
  await expect(shown(page, "Check the marked fields")).toBeHidden();
  await control(page, "Add fish").click();
  await expect(page.getByRole("dialog").getByRole("button").nth(1)).toContainText("White seabream");
  await inspect(page, "dive-species");
  await control(page, "Close").click();
  await addFish(page, "grida", "White grouper", { "Length (cm)": "42" });
  await addFish(page, "orfoz", "Dusky grouper");
  await addFish(page, "balon baligi", "Silver-cheeked toadfish");
  await addFish(page, "Zargana", "Zargana", { Count: "4" });
  await expect(card(page, "White grouper")).toContainText(/1 Jun – 31 Aug.*50 cm.*6\/2.*16 September 2026/);
  await expect(card(page, "Dusky grouper")).toContainText("protected all year");
  await expect(card(page, "Silver-cheeked toadfish")).toContainText("can kill, even cooked");
  await control(page, "Remove: Dusky grouper").click();
  await expect(card(page, "Dusky grouper")).toBeHidden();
  await page.reload();
  await expect(shown(page, "Your unsaved changes are back")).toBeVisible();
  await card(page, "White grouper").evaluate((element) => element.scrollIntoView());
  await inspect(page, "dive-editor-catches");

  await control(page, "Save dive").click();
  await expect.poll(() => divesOf(member)).toHaveLength(2);
  expect((await divesOf(member))[0]).toMatchObject({
    date: "2025-08-02T06:30:00+03:00",
    lat: 36.1752,
    maxDepthM: 18.5,
    catches: [{ lengthCm: 42 }, { species: "Silver-cheeked toadfish" }, { species: "Zargana", count: 4 }],
  });
  await control(page, "Add dive").click();
  await fillIn(page, { Duration: "5" });
  await expect(field(page, "Place")).toHaveValue("");
});

test("a dive keeps its own clock and figures when it is edited in another time zone, and can be shared and deleted", async ({
  open,
  server,
}) => {
  const member = await server.register();
  const dive = aDive({ catches: [aCatch({ weightKg: 0.35 })] });
  await member.post("/dives", dive);
  const page = await open(member, "/dives", { timezoneId: "America/Los_Angeles" });
  await row(page, "5 Jul, 01:30").click();
  await expect(shown(page, "5 July 2025, 01:30")).toBeVisible();

  await control(page, "Edit").click();
  await expect(field(page, "Total (kg)")).toHaveValue("0.35");
  await fillIn(page, { Notes: "Night dive", "Start time": "01:45" });
  await control(page, "Pick on the map").click();
  await expect(async () => {
    await page.getByRole("group", { name: "Map", exact: true }).getByText("Antalya").click({ force: true });
    await control(page, "Use this pin").click({ timeout: 2000 });
  }).toPass();
  await control(page, "Save dive").click();
  await expect(shown(page, "5 July 2025, 01:45")).toBeVisible();
  await expect
    .poll(() => divesOf(member))
    .toMatchObject([
      {
        ...dive,
        lat: expect.closeTo(37, -0.5),
        lng: expect.closeTo(31, -0.5),
        notes: "Night dive",
        date: "2025-07-05T01:45:00+03:00",
      },
    ]);

  await control(page, "More actions").click();
  await control(page, "Share to the forum").click();
  await expect(page).toHaveURL(`/topics/new?diveId=${dive.id}`);
  await page.goto("/dives");
  await row(page, "5 Jul, 01:45").click();

  await control(page, "More actions").click();
  await control(page, "Delete").click();
  await control(page, "Delete dive").click();
  await expect(shown(page, "No dives yet – add your first")).toBeVisible();
  await expect.poll(() => divesOf(member)).toEqual([]);
});

test("a year's log: months, totals, filters, detail, statistics and the map", async ({ open, server }) => {
  const deniz = await server.register();
  await addSampleDives({ deniz });
  const place = "İğneada Limanı'nın kuzeyindeki fener altı kayalıkları";
  await deniz.post(
    "/dives",
    aDive({
      locationName: place,
      date: "2020-08-02T17:15:00+03:00",
      maxDepthM: 31.5,
      lat: 41.88,
      lng: 28.06,
    }),
  );
  const page = await open(deniz, "/dives");
  await expect(shown(page, "31.5 m").first()).toBeVisible();
  await expect(row(page, "Kaş Limanağzı").first().locator("img")).toHaveJSProperty("complete", true);
  await inspect(page, "dives-list");

  await row(page, "Kaş Limanağzı").first().click();
  await inspect(page, "dive-detail");
  await shown(page, "36° 10.512′ N, 029° 38.346′ E").scrollIntoViewIfNeeded();
  await expect(control(page, "Open: Photo 3")).toBeVisible();
  await inspect(page, "dive-detail-end");
  await control(page, "Back").click();

  await field(page, "Filter by place").fill("IGNEADA");
  await expect(row(page, "Synced")).toHaveCount(1);
  await expect(page.getByRole("heading", { name: "August 2020" })).toBeVisible();
  await control(page, "Filter by date").click();
  await inspect(page, "dives-date-filter");
  await control(page, "3 months").click();
  await expect(shown(page, "No dive matches")).toBeVisible();
  await inspect(page, "dives-no-match");
  await control(page, "Clear filters").click();
  await control(page, "Filter by date").click();
  await fillIn(page, { From: "2020-08-02", To: "2020-08-02" });
  await control(page, "Show dives").click();
  await expect(row(page, "Synced")).toHaveText([/İğneada/]);

  await control(page, "Dive map").click();
  await control(page, place).click({ force: true });
  await expect(shown(page, "1 dive here")).toBeVisible();
  await inspect(page, "dives-map");
  await control(page, "Back").click();

  await control(page, "Statistics").click();
  await expect(row(page, "Deepest dive")).toContainText("31.5 m");
  await page.getByRole("radio").nth(-2).click();
  await expect(row(page, "Deepest dive")).not.toContainText("31.5 m");
  await inspect(page, "dives-statistics");
  await row(page, "Longest outing").scrollIntoViewIfNeeded();
  await inspect(page, "dives-statistics-end");
});

test("the member chooses between an offline edit and another device's edit or deletion", async ({
  open,
  server,
}) => {
  const member = await server.register();
  const dive = await member.post("/dives", aDive());
  const page = await open(member, "/dives");
  await row(page, "Kaş Limanağzı").click();

  async function editOfflineWhile(depth, changeElsewhere) {
    await page.context().setOffline(true);
    await control(page, "Edit").click();
    await field(page, "Maximum depth").fill(depth);
    await control(page, "Save dive").click();
    await expect(shown(page, "Local", { exact: true })).toBeVisible();
    await changeElsewhere();
    await page.context().setOffline(false);
  }

  await editOfflineWhile("21", () =>
    member.post("/dives", { ...dive, notes: "From the tablet", catches: [aCatch()] }),
  );
  await expect(card(page, "On the other device")).toContainText(/18.5 m.*From the tablet/);
  await inspect(page, "dive-conflict");
  await control(card(page, "On this device"), "Keep this one").click();
  await expect(shown(page, "Synced")).toBeVisible();
  expect(await divesOf(member)).toMatchObject([{ maxDepthM: 21, notes: null }]);

  await editOfflineWhile("22", () => member.delete(`/dives/${dive.id}`));
  await expect(shown(page, "deleted on another device")).toBeVisible();
  await inspect(page, "dive-conflict-deleted");
  await control(page, "Back").click();
  await inspect(page, "dives-stuck");
  await control(page, "Review").click();
  await control(page, "Keep this one").click();
  await expect(row(page, "Kaş Limanağzı")).toContainText(/22 m.*Synced/);
  expect(await divesOf(member)).toMatchObject([{ maxDepthM: 22 }]);
});

test("photos and a video picked offline survive a restart, and one that fails holds up nothing", async ({
  open,
  server,
}) => {
  const member = await server.register();
  const page = await open(
    member,
    "/dives/new?date=2025-07-04T22:30:00.000Z&locationName=Kalkan&lat=36.24&lng=29.37&durationMin=80",
  );
  await expect(field(page, "Duration")).toHaveValue("80");
  await page.route("**/api/**", (route) => route.abort());
  await field(page, "Maximum depth").fill("12");
  const photo = await photoFile();
  await attachFiles(page, [
    { ...photo, name: "broken.jpg", buffer: Buffer.from("not a picture") },
    photo,
    videoFile(),
  ]);
  await expect(control(page, "Remove: Video 3")).toBeVisible();
  await control(page, "Save dive").click();
  await expect(row(page, "Kalkan")).toContainText("Local");

  await page.reload();
  await row(page, "Kalkan").click();
  await expect(shown(page, "Waiting to upload")).toHaveCount(3);
  await page.unroute("**/api/**");
  await expect(shown(page, "This file cannot be read.")).toBeVisible();
  await expect
    .poll(() => divesOf(member))
    .toMatchObject([
      { date: "2025-07-05T01:30:00+03:00", lat: 36.24, media: [{ kind: "photo" }, { kind: "video" }] },
    ]);
  await shown(page, "Not uploaded").scrollIntoViewIfNeeded();
  await inspect(page, "dive-photo-failed");

  await control(page, "Remove this file").click();
  await control(page, "Remove").click();
  await expect(shown(page, "Synced")).toBeVisible();
  await control(page, "Edit").click();
  await control(page, "Remove: Photo 1").click();
  await control(page, "Save dive").click();
  await expect.poll(() => divesOf(member)).toMatchObject([{ media: [{ kind: "video" }] }]);
});

test("a full store keeps the form, a refused dive says why, and a failed read removes nothing", async ({
  open,
  server,
}) => {
  const member = await server.register();
  const page = await open(member, "/dives");
  await expect(shown(page, "No dives yet")).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 7 * 24 * 3600_000);
  await control(page, "Add dive").click();
  await fillIn(page, { Place: "Next week", "Maximum depth": "9", Duration: "40" });
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`ballast${size}`, "x".repeat(size));
      } catch {}
    }
  });
  await control(page, "Save dive").click();
  await expect(shown(page, "This device could not save that.")).toBeVisible();
  await inspect(page, "dive-store-full");
  await page.evaluate(() => localStorage.removeItem(`ballast${2 ** 22}`));
  await control(page, "Save dive").click();

  await control(page, "Review").click();
  await expect(shown(page, "Date: This date is in the future.")).toBeVisible();
  await inspect(page, "dive-refused");

  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.includes(".dive.") && !window.readable) throw new Error("Unreadable.");
      return getItem.call(this, key);
    };
  });
  await page.reload();
  await expect(shown(page, "Nothing has been deleted.")).toBeVisible();
  await inspect(page, "dives-unreadable");
  await page.evaluate(() => window.addEventListener("pointerdown", () => (window.readable = true)));
  await control(page, "Try again").click();
  await control(page, "Correct it").click();
  await field(page, "Date").fill("2025-07-05");
  await control(page, "Save dive").click();
  await expect.poll(() => divesOf(member)).toMatchObject([{ locationName: "Next week" }]);
});

test("an unsynced dive survives a forced sign-out, unseen and unsent by the next account", async ({
  open,
  server,
}) => {
  const [diver, next] = await Promise.all([server.register(), server.register()]);
  const page = await open(diver, "/dives/new");
  await page.route("**/api/dives", (route) => route.abort());
  await fillIn(page, { Place: "Secret reef", "Maximum depth": "9", Duration: "40" });
  await control(page, "Save dive").click();
  await expect(row(page, "Secret reef")).toContainText("Local");

  async function switchTo(member) {
    await server.query("delete from sign_ins");
    await field(page, "Username or e-mail").fill(member.username);
    await field(page, "Password").fill(PASSWORD);
    await page.unroute("**/api/dives");
    await control(page, "Sign in").click();
    await control(page, "Dive Log").click();
  }

  await switchTo(next);
  await expect(shown(page, "No dives yet – add your first")).toBeVisible();
  expect(await server.query("select from dives")).toEqual([]);
  await switchTo(diver);
  await expect(row(page, "Secret reef")).toContainText("Synced");
  expect(await server.query("select user_id from dives")).toEqual([{ user_id: diver.id }]);
});
