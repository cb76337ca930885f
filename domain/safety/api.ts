import { endpoint, type List, type Paged } from "@domain/endpoint";
import type { EmergencyContact, WatchedDiver } from "@domain/safety/contacts";
import { ping, pushToken, rescueDetails, sessionStart, type RescueDetails } from "@domain/safety/schemas";
import type { DiveAlert, DiveSession, WatchedSession } from "@domain/safety/session";
import { byId, byUserId, instant, pageQuery, uuid, z } from "@domain/schema";

/** What the app must know at all times. */
export interface SafetyStatus {
  /** The server's clock. */
  now: string;
  /** My open session. */
  session: DiveSession | null;
  /** Open sessions that I am a contact on, alerts first. */
  watching: WatchedSession[];
  /** Divers whose test alert of the last day I have not answered. */
  unansweredTests: WatchedDiver[];
}

const bySessionId = z.object({ sessionId: uuid });
const alertResponse = z.enum(["onIt", "called112"]);
export type AlertResponse = z.output<typeof alertResponse>;

export const safetyApi = {
  status: endpoint("GET", "/safety").answers<SafetyStatus>(),

  start: endpoint("POST", "/dive-sessions", { body: sessionStart }).answers<DiveSession>(),
  /** Sessions that have ended, newest first. */
  pastSessions: endpoint("GET", "/dive-sessions", { query: pageQuery }).answers<Paged<DiveSession>>(),
  session: endpoint("GET", "/dive-sessions/:id", { params: byId }).answers<DiveSession>(),
  surface: endpoint("POST", "/dive-sessions/:id/surface", {
    params: byId,
    body: z.object({ surfacedAt: instant.nullish() }),
  }).answers<DiveSession>(),
  cancel: endpoint("POST", "/dive-sessions/:id/cancel", { params: byId }).answers<DiveSession>(),
  extend: endpoint("POST", "/dive-sessions/:id/extend", {
    params: byId,
    body: z.object({ endAt: instant }),
  }).answers<DiveSession>(),
  ping: endpoint("POST", "/dive-sessions/:id/pings", { params: byId, body: ping }).answers(),

  /** Answers in every state of a session that I am a contact on. Reading changes nothing. */
  alert: endpoint("GET", "/alerts/:sessionId", { params: bySessionId }).answers<DiveAlert>(),
  /** Stops my repeated pushes. Does nothing unless the alert is open. */
  markOpened: endpoint("POST", "/alerts/:sessionId/opened", { params: bySessionId }).answers(),
  respond: endpoint("POST", "/alerts/:sessionId/responses", {
    params: bySessionId,
    body: z.object({ response: alertResponse }),
  }).answers<DiveAlert>(),
  resolve: endpoint("POST", "/dive-sessions/:id/resolve", { params: byId }).answers<DiveAlert>(),

  contacts: endpoint("GET", "/emergency-contacts").answers<List<EmergencyContact>>(),
  addContact: endpoint("PUT", "/emergency-contacts/:userId", { params: byUserId }).answers<
    List<EmergencyContact>
  >(),
  removeContact: endpoint("DELETE", "/emergency-contacts/:userId", { params: byUserId }).answers(),
  sendTest: endpoint("POST", "/test-alerts").answers<List<EmergencyContact>>(),

  watchedDivers: endpoint("GET", "/watched-divers").answers<List<WatchedDiver>>(),
  /** `staysOn`: the diver is in the water, and I remain their contact until that dive ends. */
  stepDown: endpoint("DELETE", "/watched-divers/:userId", { params: byUserId }).answers<{
    staysOn: boolean;
  }>(),
  answerTest: endpoint("POST", "/watched-divers/:userId/test-answer", { params: byUserId }).answers(),

  rescueDetails: endpoint("GET", "/me/rescue-details").answers<RescueDetails>(),
  saveRescueDetails: endpoint("PUT", "/me/rescue-details", { body: rescueDetails }).answers<RescueDetails>(),

  registerPushToken: endpoint("POST", "/push-tokens", { body: pushToken }).answers(),
  /** Forgets the token of this sign-in, for a phone on which notifications are switched off. */
  removePushToken: endpoint("DELETE", "/push-tokens").answers(),
};
