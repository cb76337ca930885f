import { befriend } from "@dev/samples/friends";
import { control, expect, field, inspect, shown, test } from "@test/support/browser";
import {
  diverWithContacts,
  goOverdue,
  inMinutes,
  passTime,
  pushesOfKind,
  runningDive,
  startDive,
  systemCards,
} from "@test/support/safety";
import { PASSWORD } from "@test/support/server";

const MINUTE = 60_000;
const clockIn = (timeZone, moment) =>
  new Date(moment).toLocaleTimeString("en-GB", { timeZone, timeStyle: "short" });
const clock = (moment) => clockIn("Europe/Istanbul", moment);
const deadline = ({ endAt, graceMin }) => Date.parse(endAt) + graceMin * MINUTE;
const openSession = async (diver) => (await diver.get("/safety")).session;
const scrollTo = (locator) => locator.evaluate((element) => element.scrollIntoView());

test("Acceptance 7: Session needs a contact", async ({ open, server }) => {
  const diver = await server.register();
  await befriend(diver, await server.register({ username: "derin_mavi_zıpkıncı" }));
  const page = await open(diver);
  await control(page, "Safe Dive").click();
  await expect(shown(page, /add a contact/)).toBeVisible();
  await expect(control(page, "Start")).toBeDisabled();
  await expect(shown(page, "cannot save anyone from a blackout and does not call 112")).toBeVisible();
  await inspect(page, "setup-no-contact");

  await control(page, "Add a contact").click();
  await control(page, "Add derin_mavi_zıpkıncı").click();
  await expect(shown(page, "1 of 5")).toBeVisible();
  await control(page, "Back").click();
  await expect(control(page, "Start")).toBeEnabled();
  await expect(shown(page, /Nefes alerts derin_mavi_zıpkıncı\. An alert may reach nobody/)).toBeVisible();

  await control(page, "Start").click();
  await expect(shown(page, "Fill this in.")).toBeVisible();
  await field(page, "End time").fill(clock(inMinutes(-30)));
  await expect(shown(page, "no more than 12 hours after it")).toBeVisible();
  await expect(control(page, "Start")).toBeDisabled();
  await scrollTo(shown(page, "How long?"));
  await inspect(page, "setup-times");
});

test("Acceptance 9: Surfaced in time", async ({ open, server }) => {
  const { diver, contact } = await diverWithContacts(server);
  const page = await open(diver, "/safe-dive");
  // This phone's clock is three hours fast.
  await page.clock.install({ time: Date.now() + 180 * MINUTE });
  await page.reload();
  await field(page, "Location").fill("Kaş, Limanağzı");
  await expect(shown(page, `Nefes alerts ${contact.username}`)).toBeVisible();
  await control(page, "Start").click();
  await expect(page.getByRole("timer")).toHaveText(/Time left5\d:\d\d/);
  const session = await openSession(diver);
  expect(session).toMatchObject({ state: "active", graceMin: 10, locationText: "Kaş, Limanağzı" });

  await control(page, "Extend 15 min").click();
  await expect(shown(page, clock(deadline(session) + 15 * MINUTE), { exact: true })).toBeVisible();
  await inspect(page, "active");
  await page.goto("/");
  await expect(shown(page, "Safe dive running")).toBeVisible();
  await inspect(page, "live-card");
  await shown(page, "Safe dive running").click();

  await control(page, "I surfaced").click();
  await expect(shown(page, "no alert was sent")).toBeVisible();
  await inspect(page, "surfaced");
  await control(page, "Log this dive").click();
  await expect(page).toHaveURL(/dives\/new.*durationMin=\d/);
  await field(page, "Maximum depth").fill("12");
  await control(page, "Save dive").click();
  await expect(page.getByRole("button", { name: /Kaş, Limanağzı.*12.m.*Synced/ })).toBeVisible();

  // Once another diver's alert has gone out, the overdue job has been past this session too.
  await passTime(server, session.id, 120);
  await goOverdue(server, (await runningDive(server)).id);
  expect(await diver.get(`/dive-sessions/${session.id}`)).toMatchObject({
    state: "surfaced",
    alertedAt: null,
  });
  expect(pushesOfKind(server, contact, "alert")).toEqual([]);
  expect((await systemCards(contact)).map(({ kind }) => kind)).not.toContain("alert");
});

test("I surfaced with no signal survives a restart and a forced sign-out, and ends the alert", async ({
  open,
  server,
}) => {
  const { diver, contact, session } = await runningDive(server);
  const page = await open(diver, "/safe-dive");
  await expect(page.getByRole("timer")).toBeVisible();
  await page.route("**/api/**", (route) => route.abort());
  await page.routeWebSocket(/./, (socket) => socket.close());
  await page.reload();

  await control(page, "Extend 15 min").click();
  await expect(shown(page, `the alert time is still ${clock(deadline(session))}`)).toBeVisible();
  await inspect(page, "extend-failed");
  await control(page, "I surfaced").click();
  await expect(shown(page, "“I surfaced” is not sent")).toBeVisible();
  await page.reload();
  await expect(shown(page, `your contacts will be alerted at ${clock(deadline(session))}`)).toBeVisible();
  await expect(shown(page, /^I surfaced at \d\d:\d\d.* and I am safe/)).toBeVisible();
  await inspect(page, "unsent");

  await goOverdue(server, session.id);
  await server.query("delete from sign_ins where user_id = $1", [diver.id]);
  await page.unroute("**/api/**");
  await expect(shown(page, "Sign in to send it")).toBeVisible();
  await inspect(page, "unsent-signed-out");
  await field(page, "Username or e-mail").fill(diver.username);
  await field(page, "Password").fill(PASSWORD);
  await control(page, "Sign in").click();

  await expect.poll(async () => (await contact.get(`/alerts/${session.id}`)).state).toBe("resolved");
  const { surfacedAt, alertedAt } = await contact.get(`/alerts/${session.id}`);
  expect(surfacedAt < alertedAt).toBe(true);
  const watching = await open(contact, `/alerts/${session.id}`);
  await expect(shown(watching, `${diver.username} is safe`)).toBeVisible();
});

test("a lost Start or Cancel says that the timer is in doubt until it knows, and is never sent again", async ({
  open,
  server,
}) => {
  const { diver } = await diverWithContacts(server);
  const page = await open(diver, "/safe-dive");
  await page.routeWebSocket(/./, (socket) => socket.close());
  await page.reload();
  let signal = "good";
  await page.route("**/api/**", async (route) => {
    const isChange = route.request().method() === "POST" && route.request().url().includes("/dive-sessions");
    const answerLost = isChange && signal === "loses the answer";
    if (isChange) signal = "gone";
    if (answerLost) await route.fetch();
    await (isChange || signal === "gone" ? route.abort() : route.continue());
  });

  await field(page, "Location").fill("Datça, Palamutbükü");
  await control(page, "Start").click();
  await expect(shown(page, "Your timer may be running")).toBeVisible();
  await inspect(page, "unconfirmed");
  signal = "loses the answer";
  await expect(shown(page, "The timer did not start")).toBeVisible();
  expect(await openSession(diver)).toBeNull();

  await control(page, "Start").click();
  await expect(shown(page, "Your timer may be running")).toBeVisible();
  await page.reload();
  await expect(shown(page, "Your timer may be running")).toBeVisible();
  await expect(page.getByRole("timer")).toBeHidden();
  signal = "good";
  await expect(page.getByRole("timer")).toBeVisible();

  signal = "loses the answer";
  await control(page, "Cancel").click();
  await control(page, "Cancel the timer").click();
  await expect(shown(page, "The timer may have stopped")).toBeVisible();
  await page.reload();
  await expect(shown(page, "The timer may have stopped")).toBeVisible();
  await inspect(page, "cancel-unconfirmed");
  signal = "good";
  await expect(shown(page, "Timer cancelled")).toBeVisible();
  expect(await server.query("select state from dive_sessions")).toEqual([{ state: "cancelled" }]);
  await shown(page, "Same as last time").click();
  await expect(field(page, "Location")).toHaveValue("Datça, Palamutbükü");
  await control(page, "Past sessions").click();
  await expect(shown(page, "Cancelled", { exact: true })).toBeVisible();
  await inspect(page, "past-sessions");
});

test("a pin from the map, the note and the live location reach the server", async ({ open, server }) => {
  const { diver, contact } = await diverWithContacts(server);
  const geolocation = { latitude: 36.1875, longitude: 29.6425, accuracy: 9 };
  const page = await open(diver, "/safe-dive", { geolocation, permissions: ["geolocation"] });
  await field(page, "Location").fill("Kaş, Limanağzı");
  await control(page, "Pick on the map").click();
  const map = page.getByRole("group", { name: "Map", exact: true });
  await expect(map.getByText("İstanbul")).toBeVisible();
  await inspect(page, "map-country");
  await control(page, "Close").click();

  await control(page, "Use GPS").click();
  await expect(page.getByRole("group", { name: "Map with your pin" })).toBeVisible();
  await control(page, "Pick on the map").click();
  await expect(map.getByText("2 km")).toBeVisible();
  await control(page, "Zoom in").click();
  await expect(map.getByText("1 km")).toBeVisible();
  const { x, y, width, height } = await map.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 80, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await map.click();
  await inspect(page, "map-pick");
  await control(page, "Use this pin").click();

  await page.getByRole("radio", { name: "2 h" }).click();
  await page.getByRole("radio", { name: "5", exact: true }).click();
  await field(page, "Emergency note").fill("With Kaan, along the east wall");
  await page.getByRole("switch", { name: "Share live location" }).click();
  await page.getByRole("switch", { name: "Include blood type" }).click();
  await scrollTo(shown(page, "What your contacts get"));
  await inspect(page, "setup-options");
  await control(page, "Start").click();
  await expect(page.getByRole("timer")).toHaveText(/1:5\d:\d\d/);

  const session = await openSession(diver);
  expect(session).toMatchObject({
    graceMin: 5,
    includeBloodType: true,
    note: "With Kaan, along the east wall",
  });
  expect([session.lat, session.lng]).toEqual([expect.closeTo(36.1875, 2), expect.closeTo(29.625, 2)]);
  const watching = await open(contact, "/safe-dive");
  await shown(watching, "Due back at").click();
  await expect(shown(watching, "36° 11.250′ N, 029° 38.550′ E")).toBeVisible();
  await inspect(watching, "watched-dive");
});

test("the timer runs through refused location and a change of time zone, and reminds the diver at the end", async ({
  open,
  server,
}) => {
  const { diver } = await diverWithContacts(server);
  const page = await open(diver, "/safe-dive", { timezoneId: undefined });
  const device = await page.context().newCDPSession(page);
  const moveTo = (timezoneId) => device.send("Emulation.setTimezoneOverride", { timezoneId });
  await moveTo("Asia/Tokyo");
  const session = await startDive(diver, { shareLocation: true });
  await page.clock.install();
  await page.routeWebSocket(/./, (socket) => socket.close());
  await page.reload();
  await expect(shown(page, "Your location is not being shared")).toBeVisible();
  await expect(shown(page, clockIn("Asia/Tokyo", session.endAt), { exact: true })).toBeVisible();

  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await expect(page.getByRole("timer")).toBeVisible();
  await moveTo("Europe/Athens");
  await page.clock.fastForward(60 * MINUTE);
  await expect(page.getByRole("status").filter({ hasText: "Your dive time is up" })).toBeVisible();
  await expect(page.getByRole("timer")).toHaveText(/Alert in0\d:\d\d/);
  await expect(
    shown(page, `will be alerted at ${clockIn("Europe/Athens", deadline(session))}`),
  ).toBeVisible();
  await expect(shown(page, clockIn("Europe/Athens", session.endAt), { exact: true })).toBeVisible();
  await inspect(page, "grace");
  await page.clock.fastForward(10 * MINUTE);
  await expect(shown(page, "The alert time has passed")).toBeVisible();
});
