import { control, expect, inspect, shown, test } from "@test/support/browser";
import { fitFile, TURKISH_SHEET, zipOf } from "@test/support/logbookFiles";
import { readFile } from "node:fs/promises";

async function choose(page, files) {
  const chooser = page.waitForEvent("filechooser");
  await control(page, "Choose files").click();
  const mimeType = "application/octet-stream";
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({ name, mimeType, buffer: Buffer.from(content) })),
  );
}

test("a watch file and a spreadsheet are previewed, imported, charted and exported", async ({
  server,
  open,
}) => {
  const member = await server.register();
  const page = await open(member, "/dives");
  await control(page, "Import or export").click();
  await expect(control(page, "Choose files")).toBeVisible();
  await inspect(page, "logbook");

  await choose(page, {
    "garmin.zip": await zipOf({ "1_ACTIVITY.fit": fitFile() }),
    "defter.csv": TURKISH_SHEET,
  });
  await expect(shown(page, /5 Jul 2025, 01:30.*16.min\s3 descents/)).toBeVisible();
  expect((await member.get("/dives")).items).toEqual([]);
  await inspect(page, "logbook-preview");

  const held = new Promise((hold) => page.route("**/dives/import?*", hold, { times: 1 }));
  await page.route("**/dives/import?*", (first) => first.continue(), { times: 1 });
  await control(page, "Import 3 dives").click();
  await expect(page.getByRole("progressbar", { name: "Adding your dives" })).toHaveAttribute(
    "aria-valuenow",
    "50",
  );
  await inspect(page, "logbook-sending");
  await (await held).continue();
  await expect(shown(page, "3 dives added to your log")).toBeVisible();
  await inspect(page, "logbook-done");

  await shown(page, "Unnamed place").click();
  await expect(page.getByRole("img", { name: /Descent 2 of 3.*21\.4.m.*80.s/ })).toBeVisible();
  await control(page, "Next descent").click();
  await page.getByRole("img", { name: /Descent 3 of 3.*16.m.*95.s/ }).scrollIntoViewIfNeeded();
  await inspect(page, "logbook-profile");

  await control(page, "Back").click();
  await control(page, "Start again").click();
  const download = page.waitForEvent("download");
  await control(page, "Export as CSV").click();
  const exported = await readFile(await (await download).path(), "utf8");
  expect(exported).toContain("2025-06-07 06:15:00,UTC+03:00,Datça Kargı");
  await choose(page, { "nefes.csv": exported });
  await expect(shown(page, "No new dives came from these files.")).toBeVisible();
});

test("each fault is named by its file and row, and the sound dives still come in", async ({
  server,
  open,
}) => {
  const page = await open(await server.register(), "/logbook");
  await choose(page, {
    "2025 yaz sezonu zıpkın avı kayıtları (son hali).csv": TURKISH_SHEET.replace("0,7", "yarım"),
    "kopya.csv": "Tarih;Yer;Süre;Derinlik\n21.06.2025 18:00;ŞİLE;45;8\n",
    "run.fit": fitFile({ sport: "running" }),
    "cut.fit": fitFile().subarray(0, 900),
    "old.csv": Buffer.from("Tarih;S\xfcre", "latin1"),
  });
  for (const text of ["Row 5 · AĞIRLIK (KG) · “yarım”", "A run", "cut off or damaged", "“CSV UTF-8”"]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await inspect(page, "logbook-problems");
  await control(page, "Import 1 dive").click();
  await control(page, "Open my log").click();
  await expect(page).toHaveURL("/dives");
  await expect(shown(page, "Şile")).toBeVisible();
});
