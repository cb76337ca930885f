import { diveFields } from "@domain/dives/schemas";
import { diveDevice, NETWORKS } from "@test/support/diveDevice";
import { aCatch, aDive } from "@test/support/dives";
import { serverForFile } from "@test/support/serverForFile";
import fc from "fast-check";
import { expect, test } from "vitest";

const server = await serverForFile();

const steps = fc.array(
  fc.record({
    on: fc.constantFrom(0, 1),
    action: fc.constantFrom(
      ...["add", "edit", "edit", "edit", "remove", "choose", "restart", "deliverLate"],
      ...Array(5).fill("sync"),
    ),
    pick: fc.nat(5),
    keepsMine: fc.boolean(),
    fates: fc.array(fc.constantFrom("good", "offline", "losesAnswers", "late", "editsMeanwhile"), {
      maxLength: 3,
    }),
  }),
  { minLength: 30, maxLength: 50 },
);

/**
 * Every edit adds a word to the notes. A word may go only where the member, looking at it, deleted its dive or
 * chose the other side.
 */
function twoDevices(member) {
  const devices = [diveDevice(member), diveDevice(member)];
  // The second one keeps what it gets from the server in memory only.
  Object.assign(devices[1], { room: 0 }).restart();
  const [written, givenUp, late] = [[], new Set(), []];
  const newWord = () => written[written.push(`w${written.length}`) - 1];
  const wordsOf = (dive) => dive?.fields.notes.split(" ") ?? [];
  const among = (dives, pick) => dives[pick % dives.length];

  async function choose(device, dive, keepsMine) {
    const [mine, theirs] = [dive.deleted ? [] : wordsOf(dive), wordsOf(dive.conflict.theirs)];
    const [kept, dropped] = keepsMine ? [mine, theirs] : [theirs, mine];
    for (const word of dropped) if (!kept.includes(word)) givenUp.add(word);
    await device.log[keepsMine ? "keepMine" : "keepTheirs"](dive.fields.id);
  }

  const actions = {
    // The dates differ so that the order, and with it the run, follows from the seed alone.
    add: (device) =>
      device.add(
        aDive({
          date: `${1950 + written.length}-07-05T01:30:00+03:00`,
          notes: newWord(),
          catches: [aCatch()],
        }),
      ),
    async edit(device, { pick }) {
      const fields = among(device.dives(), pick)?.fields;
      if (fields) await device.edit(fields.id, { notes: `${fields.notes} ${newWord()}` });
    },
    async remove(device, { pick }) {
      const dive = among(device.dives(), pick);
      for (const word of wordsOf(dive)) givenUp.add(word);
      if (dive) await device.log.remove(dive.fields.id);
    },
    async choose(device, { keepsMine }) {
      for (const dive of device.dives()) if (dive.conflict) await choose(device, dive, keepsMine);
    },
    restart(device) {
      device.restart();
      return actions.sync(device, { fates: ["offline"] });
    },
    deliverLate: () =>
      late
        .pop()?.()
        .catch(() => undefined),
    sync(device, step) {
      const fates = [...step.fates];
      const networks = {
        ...NETWORKS,
        late: (send) => NETWORKS.offline(late.push(send)),
        editsMeanwhile: (send) => send().finally(() => actions.edit(device, step)),
      };
      device.network = (send) => networks[fates.shift() ?? "good"](send);
      return device.sync();
    },
  };
  return { devices, actions, late, owed: () => written.filter((word) => !givenUp.has(word)) };
}

test(
  "two devices with random edits, deletions and lost or late requests converge with nothing lost",
  { timeout: 240_000 },
  async () => {
    const converges = fc.asyncProperty(steps, async (plan) => {
      const member = await server.register();
      const { devices, actions, late, owed } = twoDevices(member);
      await actions.add(devices[0]);
      for (const device of devices) await device.sync();
      for (const step of plan) await actions[step.action](devices[step.on], step);

      while (late.length > 0) await actions.deliverLate();
      for (const device of [...devices, ...devices]) {
        await actions.sync(device, { fates: [] });
        await actions.choose(device, plan[0]);
        await device.log.sync();
      }

      const stored = (await member.get("/dives")).items.map((dive) => diveFields.parse(dive));
      for (const device of devices) {
        expect(device.dives().map(({ fields }) => fields)).toEqual(stored);
        expect(device.log.state.unsyncedCount).toBe(0);
      }
      expect(stored.flatMap(({ notes }) => notes.split(" "))).toEqual(expect.arrayContaining(owed()));
    });
    await fc.assert(converges, { seed: 4, numRuns: 30, endOnFailure: true });
  },
);
