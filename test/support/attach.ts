import { control } from "@test/support/browser";

/** Picks files from the library, through the button of this name. */
export async function attachFiles(page, files, buttonName = "Add photo or video") {
  await control(page, buttonName).click();
  const chooser = page.waitForEvent("filechooser");
  await control(page, "Choose from library").click();
  await (await chooser).setFiles(await Promise.all(files));
}
