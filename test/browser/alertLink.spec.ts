import { control, expect, inspect, test } from "@test/support/browser";
import {
  alertLinkOf,
  confirmAddress,
  goOverdue,
  inMinutes,
  runningDive,
  untilDelivered,
} from "@test/support/safety";

test("a contact opens the alert from their e-mail, signed out, in one request", async ({ server, open }) => {
  const plan = {
    lat: 36.1875,
    lng: 29.6425,
    note: "Entering from the rocks.\nCar keys are under the seat.",
    shareLocation: true,
  };
  const { diver, contact, contacts, id, path } = await runningDive(server, 2, plan);
  await diver.put("/me/rescue-details", {
    fullName: "Deniz Örnek",
    phone: "0000 000 00 00",
    lookFor: "Orange buoy, green suit",
  });
  await confirmAddress(server, contact);
  await goOverdue(server, id);
  await diver.post(`${path}/pings`, { lat: 36.1895, lng: 29.6425, accuracyM: 11.2, at: inMinutes(-14) });
  await contacts[1].post(`/alerts/${id}/responses`, { response: "called112" });
  await untilDelivered(server, id);

  const page = await open(null, alertLinkOf(server, contact));
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(
    `${diver.username} is overdue from a dive`,
  );
  await expect(control(page, "Call 112")).toBeInViewport();
  expect(await page.evaluate(() => performance.getEntriesByType("resource"))).toEqual([]);
  await inspect(page, "alert-link");

  await expect(page.getByRole("main")).toContainText(
    /1[45] min ago\s+accurate to 12 m\s+22\d m from the planned place/,
    { useInnerText: true },
  );
  await page.getByRole("heading", { name: "Planned place" }).evaluate((heading) => heading.scrollIntoView());
  await inspect(page, "alert-link-place");

  await contact.patch("/me", { language: "tr" });
  await control(page, "Refresh").click();
  await control(page, "Yenile").scrollIntoViewIfNeeded();
  await expect(page.getByText("112'yi aradı")).toBeVisible();
  await inspect(page, "alert-link-contacts");

  await diver.post(`${path}/surface`);
  await control(page, "Yenile").click();
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Bu uyarı kapandı");
  await inspect(page, "alert-link-resolved");
});
