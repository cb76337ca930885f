import { memberClient } from "@dev/apiClient";
import { befriend } from "@dev/samples/friends";
import { hashSync } from "@node-rs/argon2";
import { RESET_CODE } from "@server/account/resets";
import { startSignIn } from "@server/account/signIns";
import { aCatch, aDive } from "@test/support/dives";
import { openTopic, reply } from "@test/support/forum";
import { fitFile, tryImport } from "@test/support/logbookFiles";
import { photoFile, uploadFile } from "@test/support/mediaFiles";
import { report, writeTicket } from "@test/support/moderation";
import { divePlan, goOverdue, inMinutes } from "@test/support/safety";
import { PASSWORD } from "@test/support/server";
import { randomBytes, randomUUID } from "node:crypto";

export const PHOTO = await photoFile({ width: 32, height: 32 });
export const WATCH_FILE = { buffer: fitFile() };
export const unique = () => `x${randomBytes(7).toString("hex")}`;

// These tests need thousands of members, so they share one cheap hash.
const PASSWORD_HASH = hashSync(PASSWORD, { memoryCost: 8, timeCost: 1 });

export async function quickMember({ services, query, url }, role = "member") {
  const [{ id }] = await query(
    `with member as (
      insert into users (username, username_fold, role, points, rank_id) values ($1, $1, $2, 500, rank_for(500)) returning id
    ), account as (
      insert into accounts (user_id, email, language) select id, $1 || '@nefes.example', 'en' from member
    )
    insert into passwords (user_id, hash) select id, $3 from member returning user_id as id`,
    [unique(), role, PASSWORD_HASH],
  );
  return memberClient(url, await startSignIn(services.pools.owner, services, id));
}

/** Makes a member with `make`, and lets `act` bring them into the scene. */
const someone = (make, act) => async () => {
  const member = await make();
  await act(member);
  return member;
};

/** A new member, and makers of what is theirs. All that is private to them holds `secret`. */
export async function newScene(server) {
  const owner = await quickMember(server);
  const secret = unique();
  const stranger = () => quickMember(server);

  const friend = someone(stranger, (other) => befriend(owner, other));
  const contact = someone(friend, (other) => owner.put(`/emergency-contacts/${other.id}`));
  const watchedDiver = someone(friend, (diver) => diver.put(`/emergency-contacts/${owner.id}`));
  const sessionPlan = () =>
    divePlan({ locationText: secret, note: secret, lat: 36.2, lng: 29.6, shareLocation: true });
  const session = () => contact().then(() => owner.post("/dive-sessions", sessionPlan()));
  const topic = () => openTopic(owner);
  const post = async () => reply(owner, await topic());

  return {
    server,
    owner,
    secret,
    stranger,
    friend,
    contact,
    watchedDiver,
    sessionPlan,
    session,
    topic,
    post,
    requester: someone(stranger, (other) => other.post(`/friends/${owner.id}/request`)),
    blocked: someone(stranger, (other) => owner.put(`/blocks/${other.id}`)),
    testingDiver: someone(watchedDiver, (diver) => diver.post("/test-alerts")),
    pastSession: async () => owner.post(`/dive-sessions/${(await session()).id}/surface`),
    rescueDetails: () => owner.put("/me/rescue-details", { lookFor: secret }),
    strangersPost: async () => reply(await stranger(), await topic()),
    upload: () => uploadFile(owner, PHOTO),
    dive: () => owner.post("/dives", aDive({ locationName: secret, catches: [aCatch()] })),
    watchDive: async () => (await tryImport(owner, WATCH_FILE.buffer)).body.items[0],
    ticket: () => writeTicket(owner, { body: secret }),
    reportOnPost: async () => report(await stranger(), "post", await post()),

    async chat() {
      const other = await friend();
      const chat = await owner.post("/conversations", { userId: other.id });
      await other.post(`/conversations/${chat.id}/messages`, { id: randomUUID(), body: secret });
      return chat;
    },
    /** An open alert on which the owner is the contact. */
    async alert() {
      const { id } = await (await watchedDiver()).post("/dive-sessions", sessionPlan());
      await goOverdue(server, id);
      return { id };
    },
    /** Unlike the route, this leaves the owner's account open. */
    async deletionRequest() {
      const [request] = await server.query(
        "insert into deletion_requests (user_id, erase_posts, erase_at) values ($1, false, $2) returning id",
        [owner.id, inMinutes(600)],
      );
      return request;
    },
    async resetCode() {
      await server.guest.post("/auth/forgot", { email: owner.email });
      const [reset] = await server.query("select code_sealed from password_resets where user_id = $1", [
        owner.id,
      ]);
      return server.services.cipher.open(RESET_CODE, owner.id, reset.code_sealed);
    },
  };
}
