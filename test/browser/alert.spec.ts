import { befriend } from "@dev/samples/friends";
import { chooseContacts } from "@dev/samples/safety";
import { control, expect, field, inspect, shown, test } from "@test/support/browser";
import { inMinutes, passTime, pushesOfKind, startDive, systemCards } from "@test/support/safety";

async function threeFriends(server) {
  const names = ["derin_mavi_zıpkıncı", "ece", "kaan"];
  const [diver, ece, kaan] = await Promise.all(names.map((username) => server.register({ username })));
  await befriend(diver, ece, kaan);
  await chooseContacts(diver, ece, kaan);
  return { diver, ece, kaan };
}

test("Acceptance 8: Overdue alert", async ({ open, server }) => {
  const { diver, ece, kaan } = await threeFriends(server);
  await diver.patch("/me", { bloodType: "AB-", healthConsent: true });
  await diver.put("/me/rescue-details", {
    fullName: "Derin Örnek",
    phone: "0555 000 00 00",
    lookFor: "Orange buoy",
  });
  const page = await open(ece, "/safe-dive");
  await control(page, "Pick on the map").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  const { id } = await startDive(diver, {
    startAt: inMinutes(-60),
    endAt: inMinutes(0),
    graceMin: 10,
    locationText: "Kaş, Limanağzı",
    lat: 36.1875,
    lng: 29.6425,
    note: "Asthma; the inhaler is in the car",
    shareLocation: true,
    includeBloodType: true,
  });
  await diver.post(`/dive-sessions/${id}/pings`, { lat: 36.2, lng: 29.61, at: inMinutes(-9) });
  await diver.post(`/dive-sessions/${id}/pings`, { lat: 36.2, lng: 29.64, accuracyM: 12 });
  const session = () => diver.get(`/dive-sessions/${id}`);
  const hasOpened = async () =>
    (await session()).contacts.some((each) => each.id === ece.id && each.openedAt);
  expect((await session()).state).toBe("active");

  await passTime(server, id, 11);
  await expect(page.getByRole("alert").filter({ hasText: `${diver.username} is overdue` })).toBeVisible();
  await expect(page.getByRole("dialog"), "an open sheet must not cover the alert").toBeHidden();
  expect((await session()).state).toBe("alerted");
  await expect.poll(() => pushesOfKind(server, ece, "alert")).toHaveLength(1);
  await expect
    .poll(() => systemCards(ece))
    .toContainEqual(expect.objectContaining({ kind: "alert", sessionId: id }));

  for (const words of [
    "Call 0555 000 00 00",
    "If there is no answer, call 112",
    "Do not go into the water yourself",
    "The name is Derin Örnek. The place is Kaş, Limanağzı.",
    "36 degrees 11 point 2 5 0 minutes north",
    "36° 11.250′ N, 029° 38.550′ E",
    "36.1875, 29.6425",
    /1\d minutes ago · accurate to 12 m · 1.4 km from the planned spot/,
    "Asthma; the inhaler is in the car",
    "Orange buoy",
    "AB-",
  ]) {
    await expect(shown(page, words)).toBeVisible();
  }
  await inspect(page, "alert");
  await shown(page, "Where", { exact: true }).evaluate((heading) => heading.scrollIntoView());
  await expect(page.getByRole("img", { name: "Phone's last location" })).toBeVisible();
  await inspect(page, "alert-map");
  expect(await hasOpened(), "an untouched screen must not stop the pushes").toBe(false);

  await shown(page, "Orange buoy").click();
  await expect.poll(hasOpened).toBe(true);
  await control(page, "I'm on it").click();
  await expect(shown(page, "On it since")).toBeVisible();
  await kaan.post(`/alerts/${id}/responses`, { response: "called112" });
  await expect(shown(page, "kaan called 112")).toBeVisible();
  await control(page, "Mark resolved").scrollIntoViewIfNeeded();
  await inspect(page, "alert-responses");

  const divers = await open(diver, "/safe-dive");
  await expect(shown(divers, "Your contacts have been alerted")).toBeVisible();
  await expect(control(divers, "Cancel")).toBeHidden();
  await inspect(divers, "alerted-diver");

  await control(page, "Back").click();
  await inspect(page, "alert-card");
  await shown(page, "See what to do").click();
  await control(page, "Mark resolved").click();
  await expect(shown(page, `Has ${diver.username} been found?`)).toBeVisible();
  await control(page, "Yes, they are found").click();
  await expect(shown(page, "ece marked the alert resolved")).toBeVisible();
  await expect(shown(page, "Asthma")).toBeHidden();
  await expect(shown(divers, "ece marked you as found")).toBeVisible();
  await inspect(page, "alert-resolved");
});

test("rescue details, a test alert, stepping down mid-dive and removing a contact", async ({
  open,
  server,
}) => {
  const { diver, ece } = await threeFriends(server);
  await ece.post("/push-tokens", { token: "ece-phone", platform: "ios" });
  const page = await open(diver, "/safe-dive");
  await shown(page, "Rescue details").click();
  await field(page, "Full name").fill("Derin Örnek");
  await field(page, "Phone").fill("555");
  await control(page, "Save").click();
  await expect(shown(page, "Enter a phone number")).toBeVisible();
  await inspect(page, "rescue-details");
  await field(page, "Phone").fill("0555 000 00 00");
  await control(page, "Save").click();
  await shown(page, "Your name, phone and what to look for").click();
  await expect(field(page, "Full name")).toHaveValue("Derin Örnek");
  await control(page, "Back").click();

  const eces = await open(ece, "/contacts");
  await control(page, "Emergency contacts").click();
  await expect(shown(page, "2 of 5")).toBeVisible();
  await control(page, "Send a test alert").click();
  await expect(shown(eces, "This is only a test")).toBeVisible();
  await inspect(eces, "test-alert");
  await control(eces, "I got it").click();
  await expect(shown(page, "Answered your test")).toHaveCount(1);
  await expect(shown(page, "no answer yet")).toHaveCount(1);
  await expect(shown(page, "No push")).toHaveCount(1);
  await inspect(page, "contacts");

  await startDive(diver);
  await control(page, "Remove kaan").click();
  await control(page, "Remove contact").click();
  await expect(shown(page, "1 of 5")).toBeVisible();
  await control(page, "Remove ece").click();
  await control(page, "Remove contact").click();
  await expect(shown(page, "This is the only contact on your running dive")).toBeVisible();

  await control(eces, "Done").click();
  await control(eces, `Step down for ${diver.username}`).scrollIntoViewIfNeeded();
  await inspect(eces, "contacts-role");
  await control(eces, `Step down for ${diver.username}`).click();
  await control(eces, "Step down").click();
  await expect(shown(eces, "You stay their contact until this dive ends")).toBeVisible();
});
