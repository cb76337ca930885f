import { safetyApi } from "@domain/safety/api";
import { HOUR_S } from "@server/http/rateLimits";
import { memberRoute } from "@server/http/route";
import { registerPushToken, removePushToken } from "@server/push/tokens";
import { markAlertOpened, readAlert, respondToAlert } from "@server/safety/alerts";
import * as contacts from "@server/safety/contacts";
import { readRescueDetails, saveRescueDetails } from "@server/safety/rescueDetails";
import { listPastSessions, readSession, readStatus } from "@server/safety/sessionViews";
import { actOnSession, recordPing, startSession } from "@server/safety/timer";

const perHour = (count: number) => ({ limits: [{ count, perS: HOUR_S }] });

// Suspension closes none of these, and nothing that ends a session or answers an alert has a rate limit.
export const safetyRoutes = [
  memberRoute(safetyApi.status, {}, readStatus),

  memberRoute(safetyApi.start, perHour(120), async (context) => {
    await startSession(context, context.body);
    return readSession(context, context.body.id);
  }),
  memberRoute(safetyApi.pastSessions, {}, (context) => listPastSessions(context, context.query.cursor)),
  memberRoute(safetyApi.session, {}, (context) => readSession(context, context.params.id)),
  memberRoute(safetyApi.surface, {}, async (context) => {
    await actOnSession(context, context.params.id, { type: "surface" }, context.body.surfacedAt);
    return readSession(context, context.params.id);
  }),
  memberRoute(safetyApi.cancel, {}, async (context) => {
    await actOnSession(context, context.params.id, { type: "cancel" });
    return readSession(context, context.params.id);
  }),
  memberRoute(safetyApi.extend, {}, async (context) => {
    await actOnSession(context, context.params.id, { type: "extend", endAt: context.body.endAt });
    return readSession(context, context.params.id);
  }),
  memberRoute(safetyApi.ping, perHour(600), (context) =>
    recordPing(context, context.params.id, context.body),
  ),

  memberRoute(safetyApi.alert, {}, (context) => readAlert(context, context.params.sessionId)),
  memberRoute(safetyApi.markOpened, {}, (context) => markAlertOpened(context, context.params.sessionId)),
  memberRoute(safetyApi.respond, {}, (context) =>
    respondToAlert(context, context.params.sessionId, context.body.response),
  ),
  memberRoute(safetyApi.resolve, {}, async (context) => {
    await actOnSession(context, context.params.id, { type: "resolve" });
    return readAlert(context, context.params.id);
  }),

  memberRoute(safetyApi.contacts, {}, async (context) => ({ items: await contacts.listContacts(context) })),
  memberRoute(safetyApi.addContact, perHour(60), async (context) => {
    await contacts.addContact(context, context.params.userId);
    return { items: await contacts.listContacts(context) };
  }),
  memberRoute(safetyApi.removeContact, {}, (context) =>
    contacts.removeContact(context, context.params.userId),
  ),
  memberRoute(safetyApi.sendTest, perHour(6), async (context) => {
    await contacts.sendTestAlert(context);
    return { items: await contacts.listContacts(context) };
  }),

  memberRoute(safetyApi.watchedDivers, {}, async (context) => ({
    items: await contacts.listWatchedDivers(context),
  })),
  memberRoute(safetyApi.stepDown, {}, (context) => contacts.stepDown(context, context.params.userId)),
  memberRoute(safetyApi.answerTest, {}, (context) =>
    contacts.answerTestAlert(context, context.params.userId),
  ),

  memberRoute(safetyApi.rescueDetails, {}, async (context) => {
    return (await readRescueDetails(context, context.member.id)) ?? { fullName: "", phone: "", lookFor: "" };
  }),
  memberRoute(safetyApi.saveRescueDetails, {}, async (context) => {
    await saveRescueDetails(context, context.body);
    return context.body;
  }),

  memberRoute(safetyApi.registerPushToken, { asOwner: true }, ({ db, member, body }) =>
    registerPushToken(db, member, body),
  ),
  memberRoute(safetyApi.removePushToken, { asOwner: true }, ({ db, member }) => removePushToken(db, member)),
];
