import type { MemberClient } from "@dev/apiClient";
import type { SampleMembers } from "@dev/samples/members";
import type { DiveSession } from "@domain/safety/session";
import { sql, type Db } from "@server/db/queries";
import type { Services } from "@server/services";
import { randomUUID } from "node:crypto";

export const inMinutes = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();

/** A session that began a minute ago and ends in an hour, unless `fields` say otherwise. */
export function divePlan(fields: object = {}) {
  const times = { startAt: inMinutes(-1), endAt: inMinutes(60) };
  return { id: randomUUID(), ...times, locationText: "Kaş, Limanağzı", ...fields };
}

export function startDive(diver: MemberClient, fields: object = {}): Promise<DiveSession> {
  return diver.post("/dive-sessions", divePlan(fields));
}

/** Moves all of a session's stored times back, as if these minutes had passed. */
export async function ageSession(db: Db, sessionId: string, minutes: number): Promise<void> {
  const span = sql`make_interval(secs => ${minutes * 60})`;
  await db.run(sql`
    with pings as (update location_pings set at = at - ${span} where session_id = ${sessionId}),
    contacts as (
      update session_contacts set alerted_at = alerted_at - ${span}, repeat_at = repeat_at - ${span}
      where session_id = ${sessionId}
    )
    update dive_sessions
    set start_at = start_at - ${span}, end_at = end_at - ${span}, alerted_at = alerted_at - ${span},
      surfaced_at = surfaced_at - ${span}, ended_at = ended_at - ${span}, created_at = created_at - ${span}
    where id = ${sessionId}`);
}

export async function chooseContacts(diver: MemberClient, ...friends: MemberClient[]): Promise<void> {
  for (const friend of friends) await diver.put(`/emergency-contacts/${friend.id}`);
}

async function addPastSession(diver: MemberClient, db: Db): Promise<void> {
  const { id } = await startDive(diver, {
    startAt: inMinutes(-110),
    endAt: inMinutes(10),
    lat: 36.1875,
    lng: 29.6425,
    note: "Kıyıdan giriyorum, araba patikanın başında. (Örnek dalış · sample dive)",
    announceStart: false,
  });
  await diver.post(`/dive-sessions/${id}/surface`);
  await ageSession(db, id, 3 * 24 * 60);
}

/** It goes overdue in four minutes, so that a newcomer sees an alert arrive. */
async function addDiveAboutToGoOverdue(diver: MemberClient): Promise<void> {
  await diver.put("/me/rescue-details", {
    fullName: "Kaan Örnek",
    phone: "0000 000 00 00",
    lookFor: "Turuncu şamandıra, yeşil kamuflaj elbise. Beyaz kamyonet koyun girişinde.",
  });
  await diver.patch("/me", { bloodType: "A+", healthConsent: true });
  const pin = { lat: 38.2235, lng: 26.3105 };
  const { id } = await startDive(diver, {
    ...pin,
    startAt: inMinutes(-91),
    endAt: inMinutes(-1),
    graceMin: 5,
    locationText: "Çeşme, Delikli Koy",
    note: "Burnun batısında, 12–15 metrede avlanacağım. (Örnek dalış · sample dive)",
    shareLocation: true,
    includeBloodType: true,
  });
  for (const step of [0, 1, 2, 3]) {
    const fix = { lat: pin.lat - step * 0.0007, lng: pin.lng - step * 0.0012, accuracyM: 8 };
    await diver.post(`/dive-sessions/${id}/pings`, { ...fix, at: inMinutes(2 * step - 8) });
  }
}

export async function addSampleSafety(
  { deniz, ece, kaan }: SampleMembers,
  { pools }: Services,
): Promise<void> {
  await chooseContacts(deniz, ece, kaan);
  await chooseContacts(kaan, deniz, ece);
  await addPastSession(deniz, pools.owner);
  await addDiveAboutToGoOverdue(kaan);
}
