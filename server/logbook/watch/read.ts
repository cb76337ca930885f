import { tzOffset } from "@date-fns/tz";
import { diveFields } from "@domain/dives/schemas";
import { FileRefusal, roundTo, type FoundDive } from "@server/logbook/findings";
import { writeOffset } from "@server/logbook/offset";
import type decodeFit from "@server/logbook/watch/fit.worker";
import { profileOf } from "@server/logbook/watch/profile";
import { runInWorker } from "@server/media/workers";
import { randomUUID } from "node:crypto";

type Recording = NonNullable<Awaited<ReturnType<typeof decodeFit>>>;

/** A watch with no apnea mode records a dive under one of the others. */
const WATER_SPORTS = ["diving", "snorkeling", "swimming", "fishing", "generic"];

function extreme(pick: typeof Math.max, values: (number | undefined)[], decimals: number): number | null {
  const known = values.filter((value) => typeof value === "number");
  return known.length > 0
    ? roundTo(
        decimals,
        known.reduce((best, value) => pick(best, value)),
      )
    : null;
}

function localStart(startS: number, { offsetS }: Recording, timeZone: string): string {
  const isStated = Math.abs(offsetS) <= 14 * 3600;
  // The watch's two clocks can differ by a second, and every zone is a multiple of 15 minutes.
  const offsetMin = isStated ? Math.round(offsetS / 900) * 15 : tzOffset(timeZone, new Date(startS * 1000));
  return new Date((startS + offsetMin * 60) * 1000).toISOString().slice(0, 19) + writeOffset(offsetMin);
}

function entryOf(recording: Recording, timeZone: string): FoundDive {
  const sessions = recording.sessions.filter(({ sport }) => WATER_SPORTS.includes(sport));
  const [first, last] = [sessions[0], sessions.at(-1)];
  if (!first || !last) {
    const sport = recording.sessions[0]?.sport;
    throw new FileRefusal(sport ? "import_not_a_dive" : "import_no_depth", { value: sport });
  }
  const lengthS = last.startS + last.lengthS - first.startS;
  if (Number.isNaN(lengthS)) throw new FileRefusal("import_damaged");

  const bySecond = new Map(
    recording.depths.map(({ atS, depthM }) => [atS - first.startS, roundTo(2, depthM)]),
  );
  const samples = [...bySecond]
    .filter(([atS]) => atS >= 0 && atS <= lengthS + 1)
    .sort(([one], [other]) => one - other);
  const depths = [
    ...recording.summaries.map(({ maxDepthM }) => maxDepthM),
    ...samples.map(([, depthM]) => depthM),
  ];
  const maxDepthM = extreme(Math.max, depths, 1);
  if (!maxDepthM) throw new FileRefusal("import_no_depth");

  const stated = recording.summaries.filter(({ isOfOneDescent }) => isOfOneDescent);
  const profile = profileOf(samples, stated);
  const lengths = (stated.length > 0 ? stated : profile.descents).map((descent) => descent.lengthS);
  const { data: dive } = diveFields.safeParse({
    id: randomUUID(),
    date: localStart(first.startS, recording, timeZone),
    locationName: "",
    ...(first.lat && first.lng && { lat: roundTo(6, first.lat), lng: roundTo(6, first.lng) }),
    durationMin: Math.max(1, Math.round(lengthS / 60)),
    maxDepthM,
    // The lowest, since a watch in the sun reads far above the water.
    waterTempC: extreme(
      Math.min,
      [...sessions.map(({ coldestC }) => coldestC), ...recording.temperaturesC],
      1,
    ),
    descentCount: lengths.length || null,
    // A dive on air is longer than any breath hold, and is logged without this figure.
    longestDescentS: diveFields.shape.longestDescentS.safeParse(extreme(Math.max, lengths, 0)).data,
  });
  if (!dive) throw new FileRefusal("import_damaged");
  return { ...dive, profile: profile.descents.length > 0 ? profile : undefined };
}

/** One FIT file is one outing, so one entry. */
export async function readWatchFile(bytes: Buffer, timeZone: string): Promise<FoundDive> {
  const recording = await runInWorker<Recording>("server/logbook/watch/fit.worker.js", { bytes });
  if (!recording) throw new FileRefusal("import_damaged");
  return entryOf(recording, timeZone);
}
