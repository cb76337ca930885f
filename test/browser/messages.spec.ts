import { befriend } from "@dev/samples/friends";
import { attachFiles } from "@test/support/attach";
import { control, expect, field, inspect, shown, test } from "@test/support/browser";
import { cardFor, postCards, startChat } from "@test/support/chat";
import { photoFile, videoFile } from "@test/support/mediaFiles";
import { randomUUID } from "node:crypto";

const LONG_NAME = "mavi_derinlik_avcısı";

const mark = (page, name) => page.getByRole("img", { name, exact: true });
const chatOfTwo = (server) => startChat(server, { username: "deniz" }, { username: LONG_NAME });

async function write(page, text) {
  await field(page, "Write a message").fill(text);
  await control(page, "Send").click();
}

/** Puts the page's socket on a line that can fall silent without closing, or be cut. */
async function tapSocket(page) {
  const line = { silent: false };
  await page.routeWebSocket(/socket$/, (near) => {
    const far = near.connectToServer();
    near.onMessage((frame) => line.silent || far.send(frame));
    far.onMessage((frame) => line.silent || near.send(frame));
    line.cut = () => near.close();
  });
  await page.reload();
  return line;
}

test("Acceptance 11: Online status", async ({ open, server }) => {
  const { one: a, other: b, id } = await chatOfTwo(server);
  const pageOfA = await open(a, `/chat/${id}`);
  const status = (words) => shown(pageOfA, words, { exact: true });
  await expect(status("Offline")).toBeVisible();
  await inspect(pageOfA, "chat-empty");

  await test.step("B closes the app", async () => {
    const pageOfB = await open(b, `/chat/${id}`);
    await write(pageOfB, "See you on the boat");
    await expect(shown(pageOfA, "See you on the boat")).toBeVisible();
    await expect(status("Online")).toBeVisible();
    await pageOfB.close();
    await expect(status("Offline")).toBeVisible();
  });

  await test.step("B's connection goes silent", async () => {
    const pageOfB = await open(b, "/legal/rules");
    const line = await tapSocket(pageOfB);
    await pageOfB.goto(`/chat/${id}`);
    await expect(status("Online")).toBeVisible();
    line.silent = true;
    // The last heartbeat was 50 seconds ago, which leaves the server 10.
    await server.query("update presences set seen_at = now() - interval '50 seconds' where user_id = $1", [
      b.id,
    ]);
    await expect(status("Offline")).toBeVisible();
  });
});

test("two friends chat live, with typing, read marks, the badge, a photo and a video", async ({
  open,
  server,
}) => {
  const [deniz, friend, kaan, mert] = await Promise.all(
    ["deniz", LONG_NAME, "kaan", "mert"].map((username) => server.register({ username })),
  );
  const page = await open(deniz, "/messages");
  await expect(shown(page, "No messages yet")).toBeVisible();
  await inspect(page, "messages-empty");
  await control(page, "Start a chat").click();
  await expect(control(page, "Find friends")).toBeVisible();
  await befriend(deniz, friend, kaan);
  await mert.post(`/friends/${deniz.id}/request`);
  const theirs = await open(friend, "/messages");
  await expect(mark(page, "Online")).toBeVisible();
  await inspect(page, "chat-new");
  await field(page, "Search your friends").fill("AVCISI");
  await expect(shown(page, "kaan")).toHaveCount(0);
  await shown(page, LONG_NAME).click();

  await write(page, "Limanağzı on Saturday? The wind picks up after noon, so let's go in early.");
  await expect(mark(page, "Sent")).toBeVisible();
  await expect(control(theirs, "Messages, 1 unread")).toBeVisible();
  await shown(theirs, "Limanağzı on Saturday?").click();
  await expect(mark(page, "Read")).toBeVisible();

  await field(theirs, "Write a message").fill("I'm in");
  await expect(shown(page, "typing…")).toBeVisible();
  await field(theirs, "Write a message").press("Enter");
  await expect(shown(page, "I'm in")).toBeVisible();
  await expect(shown(page, "typing…")).toHaveCount(0);

  await attachFiles(theirs, [photoFile()]);
  await write(theirs, "This morning");
  await attachFiles(page, [videoFile()]);
  await field(page, "Write a message").fill("And this is from last week,\nat 14 metres");
  await expect(control(page, "Send")).toBeEnabled();
  await inspect(page, "chat");
  await control(page, "Send").click();
  for (const name of ["Open: Photo 1", "Open: Video 1"]) await expect(control(theirs, name)).toBeVisible();
  await inspect(theirs, "chat-media");
  await control(theirs, "Back").click();
  await expect(control(theirs, "Messages")).toBeVisible();

  const { id } = await kaan.post("/conversations", { userId: deniz.id });
  await kaan.post(`/conversations/${id}/messages`, { id: randomUUID(), body: "Your speargun is ready" });
  await postCards(server, cardFor(deniz, { title: "kaan is overdue" }));
  await control(page, "Back").click();
  await expect(control(page, "Messages, 2 unread")).toBeVisible();
  await inspect(page, "messages");
});

test("a failed message and a draft survive a restart, and a retry never doubles", async ({
  open,
  server,
}) => {
  const { one, other, id, path } = await chatOfTwo(server);
  const page = await open(one, `/chat/${id}`);
  await expect(shown(page, "starts here")).toBeVisible();
  await page.context().setOffline(true);
  await write(page, "Running late");
  await expect(mark(page, "Not sent")).toBeVisible();
  await field(page, "Write a message").fill("Half a thought");
  await inspect(page, "chat-failed");

  await page.context().setOffline(false);
  const line = await tapSocket(page);
  await expect(field(page, "Write a message")).toHaveValue("Half a thought");
  await expect(mark(page, "Not sent")).toBeVisible();

  // The server stores this try, but neither its answer nor its event gets back.
  line.silent = true;
  await page.route(`**${path}?after=*`, (route) => route.abort());
  await page.route(`**${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await control(page, "Try again").click();
  await expect.poll(async () => (await other.get(path)).items).toHaveLength(1);
  await control(page, "Try again").click();
  await expect(mark(page, "Sent")).toBeVisible();
  await expect(shown(page, "Running late")).toHaveCount(1);
  expect((await other.get(path)).items).toHaveLength(1);
});

test("older messages load on scroll, and missed ones after a reconnect", async ({ open, server }) => {
  const { one, other, id, say } = await chatOfTwo(server);
  for (let count = 1; count <= 70; count++) await say(count % 3 ? other : one, `Descent ${count}.`);
  await server.query("update messages set sent_at = sent_at - interval '1 day' where seq <= 3");
  const page = await open(one, `/chat/${id}`);
  const line = await tapSocket(page);
  await say(other, "Live");
  await expect(shown(page, "Live", { exact: true })).toBeVisible();

  line.silent = true;
  for (const body of ["Missed one", "Missed two"]) await say(other, body);
  const catchUp = page.waitForRequest(/\/messages\?after=/);
  await line.cut();
  line.silent = false;
  await catchUp;
  await expect(shown(page, /^Missed/)).toHaveCount(2);

  await shown(page, "Descent 70.").hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(shown(page, "Yesterday")).toBeInViewport({ timeout: 300 });
  }).toPass();
  await inspect(page, "chat-history");
  await control(page, "Go to the newest message").click();
  await expect(shown(page, "Missed two")).toBeInViewport();
});

test("system messages are cards that open their screen, and an all-clear calms the alert", async ({
  open,
  server,
}) => {
  const member = await server.register();
  const sessionId = randomUUID();
  await postCards(server, cardFor(member, { sessionId, url: "/legal/rules" }));
  const page = await open(member, "/messages");
  await shown(page, "deniz is overdue").click();
  await expect(shown(page, "Only Nefes writes here")).toBeVisible();
  await inspect(page, "chat-alert");
  await control(page, "Open alert").click();
  await expect(page).toHaveURL("/legal/rules");
  await control(page, "Back").click();

  await postCards(
    server,
    cardFor(member, { sessionId, kind: "allClear", title: "deniz is safe", body: "deniz surfaced." }),
  );
  await expect(shown(page, "Alert, now resolved")).toBeVisible();
  await inspect(page, "chat-all-clear");
});

test("a chat says who can read it, offers a report, and closes on suspension or unfriending", async ({
  open,
  server,
}) => {
  const { one, other, id, say } = await chatOfTwo(server);
  const message = await say(other, "Want to buy a grouper?");
  const page = await open(one, `/chat/${id}`);
  await expect(shown(page, "encrypted on the server, not end to end")).toBeVisible();
  await control(page, "Who can read this chat").click();
  await inspect(page, "chat-encryption");
  await control(page, "Close").click();

  await shown(page, message.body).click();
  await control(page, "Report message").click();
  await expect(page).toHaveURL(`/report?targetType=message&targetId=${message.id}`);
  await control(page, "Back").click();

  await server.suspend(one);
  await write(page, "No");
  await expect(field(page, "Write a message")).toHaveCount(0);
  await inspect(page, "chat-suspended");
  await mark(page, "Not sent").click();
  await control(page, "Delete message").click();
  await control(page, "Delete").click();
  await expect(mark(page, "Not sent")).toHaveCount(0);

  await say(other, "Suit yourself");
  await server.query("update messages set hidden = true where id = $1", [message.id]);
  await other.delete(`/friends/${one.id}`);
  for (const words of ["no longer friends", "Suit yourself", "removed by moderators"])
    await expect(shown(page, words)).toBeVisible();
  await inspect(page, "chat-closed");
});
