import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 360, height: 640 };

async function pictureAs(page, viewport, colorScheme, locale) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate((tag) => {
    Object.defineProperty(navigator, "languages", { value: [tag], configurable: true });
    window.dispatchEvent(new Event("languagechange"));
  }, locale);
  await page.waitForTimeout(400);
  return page.screenshot({ animations: "disabled" });
}

/** One image of the screen twice: as the test has it, and small, dark and in Turkish. */
async function savePictures(page, file) {
  const viewport = page.viewportSize();
  const locale = await page.evaluate(() => navigator.language);
  const dark = await pictureAs(page, SMALL_PHONE, "dark", "tr-TR");
  const light = await pictureAs(page, viewport, "light", locale);
  await sharp(light)
    .extend({ right: SMALL_PHONE.width + 12, background: "#888" })
    .composite([{ input: dark, left: viewport.width + 12, top: 0 }])
    .toFile(file);
}

/** Checks the screen's accessibility. With `SCREENSHOTS=<folder>` it also saves a picture of it there. */
export async function inspect(page, name) {
  const folder = process.env.SCREENSHOTS;
  if (folder) {
    await mkdir(folder, { recursive: true });
    await savePictures(page, join(folder, `${name}.png`));
  }
  // Contrast is measured wrongly halfway through a fade.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every((each) => each.playState !== "running" || each.effect.getTiming().iterations === Infinity),
  );
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(["wcag2a", "wcag2aa"])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
  expect.soft(found, `accessibility of ${name}`).toEqual([]);
}
