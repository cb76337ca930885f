import { setOnline } from "@/api/connection";
import { useSafetyWatch } from "@/safety/hooks/useSafetyWatch";
import { afterAction, isOpenState } from "@domain/safety/rules";
import { jest } from "@jest/globals";
import { answerRequests, ME, renderInApp, signInAs } from "@test/support/app";
import { WithFakeMap } from "@test/support/FakeMap";
import { act } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";

export const MINUTE = 60_000;
export const inMinutes = (minutes) => new Date(Date.now() + minutes * MINUTE).toISOString();

/** Moves Jest's fake clock, and lets the app react. */
export async function elapse(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(1));
}

export const sessionWith = (fields = {}) => ({
  id: randomUUID(),
  state: "active",
  startAt: inMinutes(0),
  endAt: inMinutes(60),
  graceMin: 10,
  locationText: "Kaş, Limanağzı",
  lat: null,
  lng: null,
  note: "",
  shareLocation: false,
  alertedAt: null,
  contacts: [{ id: "ece", member: { id: "ece", username: "ece" } }],
  ...fields,
});

/** Signs a new member in, against a stand-in for the server that holds their session. A test may change it. */
export async function diverWith(session, { serverAheadMs = 0 } = {}) {
  const me = { ...ME, id: randomUUID() };
  const server = {
    session: session && { ...session, userId: me.id },
    reachable: true,
    /** The signal goes just after the next change has arrived. */
    losesAnswer: false,
    pingAnswer: undefined,
  };
  const stamped = (answer) => ({ ...answer, now: new Date(Date.now() + serverAheadMs).toISOString() });

  const requests = answerRequests(({ method, path, body }) => {
    if (!server.reachable) throw new TypeError("Network request failed");
    const open = server.session && isOpenState(server.session.state) ? server.session : null;
    if (path === "/safety") return stamped({ session: open, watching: [], unansweredTests: [] });
    if (path.endsWith("/pings")) return server.pingAnswer;
    if (!path.startsWith("/dive-sessions/"))
      return method === "GET" ? { items: [], nextCursor: null } : undefined;
    const type = path.split("/")[3];
    if (type) server.session = { ...afterAction(server.session, { type, ...body }), ...body };
    if (type && server.losesAnswer) {
      Object.assign(server, { losesAnswer: false, reachable: false });
      throw new TypeError("Network request failed");
    }
    return stamped(server.session);
  });

  setOnline(true);
  await signInAs(me);
  return { me, server, sentTo: (end) => requests.filter(({ path }) => path.endsWith(end)) };
}

function SafetyWatch() {
  useSafetyWatch();
  return null;
}

export async function openApp({ me }, screen = null) {
  const app = renderInApp(
    <WithFakeMap>
      {screen}
      <SafetyWatch />
    </WithFakeMap>,
    me,
  );
  await elapse();
  return app;
}
