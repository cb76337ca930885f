import { confirmationLink } from "@server/account/confirmation";
import {
  ADMINS,
  ANYONE,
  MEMBERS,
  on,
  orAdmins,
  ownerOnly,
  STAFF,
  unlessSuspended,
} from "@test/server/everyRoute/outcomes";
import { PHOTO, unique, WATCH_FILE } from "@test/server/everyRoute/scene";
import { aCatch, aDive } from "@test/support/dives";
import { newCategory } from "@test/support/forum";
import { formWith } from "@test/support/mediaFiles";
import { inMinutes } from "@test/support/safety";
import { PASSWORD as password } from "@test/support/server";
import { randomUUID } from "node:crypto";

const WRITERS = unlessSuspended(MEMBERS);
const OWNER = ownerOnly();

const anEmail = () => `${unique()}@nefes.example`;
const CATEGORY = { name: "Recipes", nameTr: "Tarifler" };
const onNewCategory = async ({ server }) => ({ params: { id: await newCategory(server) }, body: CATEGORY });

let lastThreshold = 10_000;
const aRank = () => ({ name: "Legend", nameTr: "Efsane", minPoints: ++lastThreshold, invitesPerMonth: 9 });
async function onNewRank({ server }) {
  const insert =
    "insert into ranks (name, name_tr, min_points, invites_per_month) values ($1, $2, $3, $4) returning id";
  return { params: (await server.query(insert, Object.values(aRank())))[0], body: aRank() };
}

/**
 * Every route: who gets what, and how to make a request that works for the scene's owner. Where a stranger's
 * request succeeds but must do nothing, a third entry names what the owner still reads unchanged.
 */
export const TABLE = {
  "GET /site": [ANYONE],
  "GET /health": [ANYONE],

  "POST /auth/register": [
    ANYONE,
    () => ({ body: { username: unique(), email: anEmail(), password, consent: true } }),
  ],
  "POST /auth/login": [ANYONE, ({ owner }) => ({ body: { login: owner.username, password } })],
  "POST /auth/refresh": [ANYONE, ({ owner }) => ({ body: { refreshToken: owner.refreshToken } })],
  "POST /auth/forgot": [ANYONE, ({ owner }) => ({ body: { email: owner.email } })],
  "POST /auth/reset": [
    ANYONE,
    async ({ owner, resetCode }) => ({ body: { email: owner.email, code: await resetCode(), password } }),
  ],
  "POST /auth/confirm-email": [
    ANYONE,
    ({ server, owner }) => ({
      body: Object.fromEntries(
        new URL(confirmationLink(server.services, owner.id, owner.email)).searchParams,
      ),
    }),
  ],
  "POST /auth/logout": [MEMBERS],
  "POST /me/confirmation": [MEMBERS],
  "GET /me": [MEMBERS],
  "PATCH /me": [WRITERS, () => ({ body: { bio: "Hello." } })],
  "GET /ranks": [MEMBERS],
  "GET /me/points": [MEMBERS],
  "GET /invitations": [MEMBERS],
  "POST /invitations": [WRITERS],

  "POST /media": [MEMBERS, () => ({ body: formWith({ file: PHOTO }) })],
  "GET /media/:id": [OWNER, on("upload")],
  "DELETE /media/:id": [MEMBERS, on("upload"), "/media/:id"],

  "GET /members": [MEMBERS, ({ owner }) => ({ query: { q: owner.username } })],
  "GET /members/:userId": [MEMBERS, on("owner")],
  "GET /friends": [MEMBERS],
  "POST /friends/:userId/request": [MEMBERS, on("stranger")],
  "POST /friends/:userId/accept": [OWNER, on("requester")],
  "DELETE /friends/:userId": [MEMBERS, on("friend"), "/friends"],
  "GET /blocks": [MEMBERS],
  "PUT /blocks/:userId": [MEMBERS, on("friend"), "/friends"],
  "DELETE /blocks/:userId": [MEMBERS, on("blocked"), "/blocks"],

  "GET /conversations": [MEMBERS, on("chat")],
  "POST /conversations": [
    ownerOnly("not_friends"),
    async ({ friend }) => ({ body: { userId: (await friend()).id } }),
  ],
  "GET /conversations/:id": [OWNER, on("chat")],
  "GET /conversations/:id/messages": [OWNER, on("chat")],
  "POST /conversations/:id/messages": [
    unlessSuspended(OWNER),
    on("chat", () => ({ body: { id: randomUUID(), body: "Hi." } })),
  ],
  "POST /conversations/:id/read": [OWNER, on("chat", { body: { upToSeq: 1 } })],
  "GET /messages/unread": [MEMBERS],
  "GET /presence": [MEMBERS],

  "GET /safety": [MEMBERS, on("session")],
  "POST /dive-sessions": [
    ownerOnly("no_contacts"),
    on("contact", ({ sessionPlan }) => ({ body: sessionPlan() })),
  ],
  "GET /dive-sessions": [MEMBERS, on("pastSession")],
  "GET /dive-sessions/:id": [OWNER, on("session")],
  "POST /dive-sessions/:id/surface": [OWNER, on("session")],
  "POST /dive-sessions/:id/cancel": [OWNER, on("session")],
  "POST /dive-sessions/:id/extend": [OWNER, on("session", () => ({ body: { endAt: inMinutes(90) } }))],
  "POST /dive-sessions/:id/pings": [OWNER, on("session", { body: { lat: 36.2, lng: 29.6 } })],
  "POST /dive-sessions/:id/resolve": [OWNER, on("alert")],
  "GET /alerts/:sessionId": [OWNER, on("alert")],
  "POST /alerts/:sessionId/opened": [MEMBERS, on("alert"), "/alerts/:sessionId"],
  "POST /alerts/:sessionId/responses": [OWNER, on("alert", { body: { response: "onIt" } })],
  "GET /emergency-contacts": [MEMBERS],
  "PUT /emergency-contacts/:userId": [ownerOnly("not_friends"), on("friend")],
  "DELETE /emergency-contacts/:userId": [MEMBERS, on("contact"), "/emergency-contacts"],
  "POST /test-alerts": [ownerOnly("no_contacts"), on("contact")],
  "GET /watched-divers": [MEMBERS],
  "DELETE /watched-divers/:userId": [MEMBERS, on("watchedDiver"), "/watched-divers"],
  "POST /watched-divers/:userId/test-answer": [OWNER, on("testingDiver")],
  "GET /me/rescue-details": [MEMBERS, on("rescueDetails")],
  "PUT /me/rescue-details": [
    MEMBERS,
    on("rescueDetails", { body: { fullName: "Deniz" } }),
    "/me/rescue-details",
  ],
  "POST /push-tokens": [MEMBERS, () => ({ body: { token: unique(), platform: "ios" } })],
  "DELETE /push-tokens": [MEMBERS],

  "POST /dives": [MEMBERS, () => ({ body: aDive({ lat: 36.2, lng: 29.6, catches: [aCatch()] }) })],
  "GET /dives": [MEMBERS, on("dive")],
  "GET /dive-changes": [MEMBERS, on("dive")],
  "GET /dives/:id": [OWNER, on("dive")],
  "DELETE /dives/:id": [OWNER, on("dive"), "/dives/:id"],
  "PATCH /dives/:id/media": [OWNER, on("dive")],
  "POST /dives/import": [MEMBERS, () => ({ body: formWith({ file: WATCH_FILE }) })],
  "GET /dives/:id/profile": [OWNER, on("watchDive")],
  "GET /logbook/export": [MEMBERS, on("dive")],

  "GET /forum/statistics": [MEMBERS],
  "GET /categories": [MEMBERS],
  "GET /categories/:id/topics": [MEMBERS, () => ({ params: { id: 1 } })],
  "GET /topics": [MEMBERS, on("topic")],
  "GET /members/:userId/topics": [MEMBERS, on("owner")],
  "GET /topics/:id": [MEMBERS, on("topic")],
  "GET /topics/:id/posts": [MEMBERS, on("topic")],
  "GET /posts/:id": [MEMBERS, on("post")],
  "GET /search": [MEMBERS, on("topic", { query: { q: "opening" } })],
  "POST /topics": [WRITERS, () => ({ body: { categoryId: 1, title: "A new topic", body: "Hello." } })],
  "POST /topics/:id/posts": [WRITERS, on("topic", { body: { body: "Hello." } })],
  "PATCH /posts/:id": [unlessSuspended(ownerOnly("forbidden")), on("post", { body: { body: "Edited." } })],
  "DELETE /posts/:id": [unlessSuspended(ownerOnly("forbidden")), on("post")],
  "PUT /posts/:id/like": [WRITERS, on("strangersPost")],
  "DELETE /posts/:id/like": [WRITERS, on("strangersPost")],
  "PUT /topics/:id/read": [MEMBERS, on("topic", { body: { position: 0 } })],
  "POST /forum/photo-copies": [
    unlessSuspended(ownerOnly("media_unavailable")),
    async ({ upload }) => ({ body: { mediaIds: [(await upload()).id] } }),
  ],

  "POST /support-tickets": [MEMBERS, () => ({ body: { subject: "A question", body: "Hello." } })],
  "GET /support-tickets": [MEMBERS, on("ticket")],
  "GET /support-tickets/:id": [orAdmins(OWNER), on("ticket")],

  "GET /me/privacy": [MEMBERS],
  "POST /me/password": [MEMBERS, () => ({ body: { password, newPassword: "another password" } })],
  "POST /me/email": [MEMBERS, () => ({ body: { password, email: anEmail() } })],
  "GET /me/export": [MEMBERS, on("dive")],
  "GET /me/export/zip": [MEMBERS],
  "POST /me/deletion-request": [MEMBERS, () => ({ body: { password } })],
  "GET /me/deletion-request": [OWNER, on("deletionRequest")],
  "DELETE /me/deletion-request": [MEMBERS, on("deletionRequest"), "/me/deletion-request"],

  "POST /reports": [
    WRITERS,
    async ({ strangersPost }) => ({
      body: { targetType: "post", targetId: (await strangersPost()).id, reason: "spam" },
    }),
  ],
  "GET /moderation/reports": [STAFF, on("reportOnPost")],
  "POST /moderation/reports/:id/dismiss": [STAFF, on("reportOnPost")],
  "POST /moderation/reports/:id/hide": [STAFF, on("reportOnPost")],
  "PATCH /moderation/topics/:id": [STAFF, on("topic", { body: { locked: true } })],
  "PATCH /moderation/posts/:id": [STAFF, on("post", { body: { hidden: true } })],
  "GET /moderation/members": [STAFF, ({ owner }) => ({ query: { q: owner.username } })],
  "GET /moderation/members/:userId": [STAFF, on("owner")],
  "PUT /moderation/members/:userId/suspension": [STAFF, on("owner", { body: { days: 1, reason: "spam" } })],
  "DELETE /moderation/members/:userId/suspension": [STAFF, on("owner")],
  "GET /moderation/log": [STAFF],

  "GET /admin/overview": [ADMINS],
  "GET /admin/alert-system": [ADMINS, on("alert")],
  "POST /admin/categories": [ADMINS, () => ({ body: CATEGORY })],
  "PUT /admin/categories/:id": [ADMINS, onNewCategory],
  "DELETE /admin/categories/:id": [ADMINS, onNewCategory],
  "PUT /admin/category-order": [ADMINS, () => ({ body: { ids: [2, 1] } })],
  "POST /admin/ranks": [ADMINS, () => ({ body: aRank() })],
  "PUT /admin/ranks/:id": [ADMINS, onNewRank],
  "DELETE /admin/ranks/:id": [ADMINS, onNewRank],
  "PUT /admin/members/:userId/role": [ADMINS, on("owner", { body: { role: "admin" } })],
  "GET /admin/tickets": [ADMINS],
  "PUT /admin/tickets/:id/answer": [ADMINS, on("ticket", { body: { answer: "Yes." } })],
  "POST /admin/tickets/:id/close": [ADMINS, on("ticket")],
  "GET /admin/deletion-requests": [ADMINS, on("deletionRequest")],
  "POST /admin/deletion-requests/:id/process": [ADMINS, on("deletionRequest")],
};
