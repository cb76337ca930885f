import {
  alertLinkOf,
  confirmAddress,
  goOverdue,
  passTime,
  runningDive,
  untilDelivered,
} from "@test/support/safety";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();

/** An open alert with two contacts, of whom only the first has confirmed their address. */
async function mailedAlert(fields = {}) {
  const dive = await runningDive(server, 2, {
    lat: 36.1875,
    lng: 29.6425,
    note: "Asthma inhaler",
    ...fields,
  });
  await confirmAddress(server, dive.contact);
  await goOverdue(server, dive.id);
  await untilDelivered(server, dive.id);
  return { ...dive, link: alertLinkOf(server, dive.contact) };
}

async function visit(link, headers = {}) {
  const response = await fetch(link, { headers });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    html: await response.text(),
  };
}

async function expectClosed(link, status, words) {
  const page = await visit(link, { "accept-language": "en-GB,en" });
  expect(page).toMatchObject({ status, html: expect.stringContaining(words) });
  expect(page.html).not.toMatch(/diver_|Limanağzı|Asthma|36\.1875/);
}

test("only a confirmed address gets a link; it shows the alert but not the blood type, and changes nothing", async () => {
  const { diver, contacts, id, link } = await mailedAlert({ includeBloodType: true });
  expect(alertLinkOf(server, contacts[1])).toBeUndefined();
  await diver.patch("/me", { bloodType: "AB+", healthConsent: true });
  await diver.put("/me/rescue-details", { phone: "+90 (0532) 000 00 00" });

  const { status, headers, html } = await visit(link, { "user-agent": "Mozilla/5.0 (Linux; Android 15)" });
  expect(status).toBe(200);
  expect(headers).toMatchObject({ "cache-control": "no-store", "referrer-policy": "no-referrer" });
  const shown = [
    diver.username,
    "Asthma",
    "36° 11.250′ N",
    "tel:+905320000000",
    "tel:112",
    "geo:36.1875,29.6425",
  ];
  for (const part of shown) expect(html).toContain(part);
  expect(html).not.toMatch(/AB\+|<script|src=/);
  expect(await contacts[0].get(`/alerts/${id}`)).toMatchObject({
    state: "alerted",
    contacts: [{ openedAt: null }, { openedAt: null }],
  });
});

test("the page is in the contact's language, and what the diver typed stays text", async () => {
  const { diver, contact, link } = await mailedAlert({
    locationText: "<i>Kaş</i>",
    note: "<i>5 < 6 & $&</i>",
  });
  await diver.put("/me/rescue-details", { fullName: '"><i>Deniz', lookFor: "</p><i>" });
  await contact.patch("/me", { language: "tr" });
  const { html } = await visit(link);
  expect(html).toContain("Kendin suya girme.");
  expect(html).toContain("&lt;i&gt;5 &lt; 6 &amp; $&amp;&lt;/i&gt;");
  expect(html).not.toContain("<i>");
});

test("a link works for 24 hours, and not after the alert is resolved", async () => {
  const [unresolved, resolved] = await Promise.all([mailedAlert(), mailedAlert()]);
  await passTime(server, unresolved.id, 24 * 60 - 2);
  expect((await visit(unresolved.link)).status).toBe(200);
  await passTime(server, unresolved.id, 2);
  await expectClosed(unresolved.link, 410, "This link has expired");

  await resolved.diver.post(`${resolved.path}/surface`);
  await expectClosed(resolved.link, 410, "This alert is resolved");
});

test("a link is one contact's own, and ends with their address or their place on the session", async () => {
  const { diver, contact, contacts, link } = await mailedAlert();
  const expectUnknown = (tried) => expectClosed(tried, 404, "This link does not work");
  await expectUnknown(link.replace(contact.id, contacts[1].id));
  await expectUnknown(link.slice(0, -5));
  await expectUnknown(link.split("?")[0]);

  const setAddress = (email) =>
    server.query("update accounts set email = $2 where user_id = $1", [contact.id, email]);
  await setAddress(`new.${contact.email}`);
  await expectUnknown(link);
  await setAddress(contact.email);
  await diver.delete(`/emergency-contacts/${contact.id}`);
  await expectUnknown(link);
});
