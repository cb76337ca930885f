import { chatRows } from "@/messages/chatRows";
import { threadFrom, withArrival, withMissed } from "@/messages/thread";
import { expect, test } from "@jest/globals";
import fc from "fast-check";

const numbered = (seq, fields = {}) => ({
  id: `m${seq}`,
  seq,
  senderId: "ece",
  sentAt: "2026-07-05T12:00:00",
  system: null,
  ...fields,
});
const ALL = Array.from({ length: 12 }, (_, index) => numbered(index + 1));

test("whatever the socket drops, repeats or reorders, catching up gives each message once, in order", () => {
  fc.assert(
    fc.property(
      fc.nat(ALL.length),
      fc.array(fc.constantFrom(...ALL), { maxLength: 30 }),
      (loaded, arrivals) => {
        const thread = arrivals.reduce(
          withArrival,
          threadFrom({ items: ALL.slice(0, loaded), nextCursor: null }),
        );
        expect(withMissed(thread, ALL.slice(thread.completeTo))).toMatchObject({
          messages: ALL,
          completeTo: ALL.length,
        });
      },
    ),
    { seed: 11 },
  );
});

test("a message from history that is not loaded leaves no hole above the thread", () => {
  const thread = threadFrom({ items: ALL.slice(8), nextCursor: "older" });
  expect(withArrival(thread, ALL[1])).toBe(thread);
});

test("a day starts at local midnight, and an unsent message that has arrived shows once", () => {
  const late = numbered(1, { sentAt: "2026-07-04T23:59:00" });
  const rows = chatRows(
    [late, ALL[1]],
    [ALL[1], ALL[2]].map((message) => ({ ...message, failure: "timeout" })),
  );
  expect(rows.map(({ message, opensDay }) => [message.id, message.failure, opensDay])).toEqual([
    ["m3", "timeout", false],
    ["m2", undefined, true],
    ["m1", undefined, true],
  ]);
});
