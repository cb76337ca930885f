/** Someone else changed what `GET /me` answers: a role, a suspension, a confirmed address. */
export type AccountEvents = { type: "me.changed" };
