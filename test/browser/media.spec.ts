import { attachFiles } from "@test/support/attach";
import { control, expect, inspect, shown, test } from "@test/support/browser";
import { aDive } from "@test/support/dives";
import { photoFile, videoFile } from "@test/support/mediaFiles";
import sharp from "sharp";

/** Two fingers, each this far from the middle of the screen. */
async function pinch(page, from, to) {
  const device = await page.context().newCDPSession(page);
  const touch = (type, offsets) =>
    device.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: 195 + offset, y: 400 })),
    });
  for (let step = 0; step <= 10; step++) {
    const reach = from + ((to - from) * step) / 10;
    await touch(step === 0 ? "touchStart" : "touchMove", [-reach, reach]);
  }
  await touch("touchEnd", []);
}

test("photos and a video come from the library and the camera, and open in the viewer", async ({
  server,
  open,
}) => {
  const member = await server.register();
  const dive = await member.post("/dives", aDive());
  const page = await open(member, `/dives/${dive.id}`);
  await control(page, "Edit").click();

  await attachFiles(page, [
    photoFile({ orientation: 6 }),
    videoFile({ seconds: 61 }),
    videoFile({ seconds: 20 }),
  ]);
  await expect(shown(page, "A video can be 60 seconds at most.")).toBeVisible();
  await control(page, "Add photo or video").click();
  const camera = page.waitForEvent("filechooser");
  await control(page, "Take a photo").click();
  expect(await (await camera).element().getAttribute("capture")).toBe("environment");
  await (await camera).setFiles(await photoFile({ seed: 1, width: 4000, height: 3000 }));
  await control(page, "Remove: Photo 3").scrollIntoViewIfNeeded();
  await inspect(page, "media-tray");
  await control(page, "Save dive").click();

  const stored = async () => (await member.get(`/dives/${dive.id}`)).media;
  await expect.poll(stored).toMatchObject([{ width: 600, height: 800 }, { kind: "video" }, { width: 2560 }]);
  const poster = await fetch(server.url + (await stored())[1].thumbnailUrl);
  expect(await sharp(await poster.arrayBuffer()).metadata()).toMatchObject({ width: 320 });
  await expect(page.locator("img[src*='/thumbnail']")).toHaveCount(3);

  await control(page, "Open: Photo 3").click();
  const photo = page.getByRole("dialog").locator("img[src*='/full']");
  const photoWidth = async () => Math.round((await photo.boundingBox()).width);
  await expect.poll(photoWidth).toBe(390);
  await inspect(page, "media-viewer");
  await control(page, "Zoom in").click();
  await expect.poll(photoWidth).toBe(975);
  await expect(async () => {
    await page.mouse.dblclick(200, 400);
    await expect.poll(photoWidth, { timeout: 2000 }).toBe(390);
  }).toPass();

  await pinch(page, 30, 150);
  await expect.poll(photoWidth).toBeGreaterThan(780);
  await pinch(page, 180, 15);
  await expect.poll(photoWidth).toBe(390);

  await page.mouse.move(60, 400);
  await page.mouse.down();
  await page.mouse.move(330, 400, { steps: 8 });
  await page.mouse.up();
  await expect(shown(page, "2 of 3")).toBeVisible();
  await expect.poll(() => page.locator("video").evaluate((video) => video.currentTime)).toBeGreaterThan(0);
  await inspect(page, "media-video");

  await page.route("**/full?*", (route) => route.abort(), { times: 1 });
  await control(page, "Previous").click();
  await expect(shown(page, "This cannot be shown right now.")).toBeVisible();
  await inspect(page, "media-unavailable");
  await control(page, "Try again").click();
  await expect(photo).toHaveJSProperty("naturalWidth", 600);
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toHaveCount(0);

  // The dive is stored on the device without its links.
  await page.reload();
  await expect(control(page, "Open: Photo 3").locator("img")).toHaveJSProperty("naturalWidth", 720);
});
