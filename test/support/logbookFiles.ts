import { formWith } from "@test/support/mediaFiles";
import { ZipArchive } from "archiver";
import { FitBaseType, FitEncoder, getFitSportId } from "fit-file-parser";
import { buffer } from "node:stream/consumers";

const SIZES = { Enum: 1, Sint8: 1, Uint8: 1, Uint16: 2, Sint32: 4, Uint32: 4 };
const MESSAGES = { fileId: 0, session: 18, lap: 19, record: 20, activity: 34, diveSummary: 268 };
const REST_S = 180;

const semicircles = (degrees) => (degrees * 2 ** 31) / 180;

function depthsOf(descents) {
  const rest = Array.from({ length: REST_S }, (_, second) => 0.2 + 0.15 * Math.sin(second));
  const down = ({ depthM, lengthS }) =>
    Array.from(
      { length: lengthS },
      (_, second) => 2 + (depthM - 2) * Math.min(1, 1.25 * Math.sin((Math.PI * second) / (lengthS - 1)) ** 2),
    );
  return [...rest, ...descents.flatMap((descent) => [...down(descent), ...rest])];
}

/** A watch's FIT file of one outing. A Garmin also writes a summary of each descent; a Suunto does not. */
export function fitFile({
  start = "2025-07-04T22:30:00Z",
  offsetH = 3,
  sport = "diving",
  position = { lat: 36.1875, lng: 29.6425 },
  descents = [
    { depthM: 12, lengthS: 45 },
    { depthM: 21.4, lengthS: 80 },
    { depthM: 16, lengthS: 95 },
  ],
  summaries = true,
} = {}) {
  const encoder = new FitEncoder();
  const write = (message, fields) =>
    encoder.writeMessage(
      MESSAGES[message],
      fields.map(([number, type, value]) => ({
        number,
        size: SIZES[type],
        baseType: FitBaseType[type],
        value: Math.round(value),
      })),
    );
  const depths = depthsOf(descents);
  const startS = FitEncoder.toFitTimestamp(new Date(start));
  const endS = startS + depths.length;
  const place = position
    ? [
        [3, "Sint32", semicircles(position.lat)],
        [4, "Sint32", semicircles(position.lng)],
      ]
    : [];
  const summary = (of, depthM, lengthS) =>
    write("diveSummary", [
      [0, "Uint16", MESSAGES[of]],
      [3, "Uint32", depthM * 1000],
      [11, "Uint32", lengthS * 1000],
    ]);

  write("fileId", [
    [0, "Enum", 4],
    [4, "Uint32", endS],
  ]);
  depths.forEach((depthM, second) => {
    const [heartRate, temperatureC] = [137, depthM > 1 ? 19 : 39];
    write("record", [
      [253, "Uint32", startS + second],
      [92, "Uint32", depthM * 1000],
      [13, "Sint8", temperatureC],
      [3, "Uint8", heartRate],
    ]);
  });
  if (summaries) {
    for (const { depthM, lengthS } of descents) summary("lap", depthM, lengthS);
    summary("session", Math.max(...depths), depths.filter((depthM) => depthM > 1).length);
  }
  write("session", [
    [253, "Uint32", endS],
    [2, "Uint32", startS],
    [5, "Enum", getFitSportId(sport)],
    [7, "Uint32", depths.length * 1000],
    ...place,
  ]);
  if (offsetH !== null)
    write("activity", [
      [253, "Uint32", endS],
      [5, "Uint32", endS + offsetH * 3600],
    ]);
  return Buffer.from(encoder.close());
}

export function zipOf(files) {
  const zip = new ZipArchive();
  for (const [name, content] of Object.entries(files)) zip.append(content, { name });
  void zip.finalize();
  return buffer(zip);
}

/** As Turkish Excel saves a sheet that has a title. */
export const TURKISH_SHEET = [
  "\ufeffAv Defterim;;;;;;;;",
  ";;;;;;;;",
  "TARİH;YER;SÜRE (DK);DERİNLİK (M);SU SICAKLIĞI;TÜR;ADET;AĞIRLIK (KG);NOTLAR",
  "7.06.2025 06:15;Datça Kargı;150;16,5;22;Levrek;1;1,35;Dip akıntılı, bulanık",
  "7.06.2025 06:15;Datça Kargı;150;16,5;22;Karagöz;2;0,7;Dip akıntılı, bulanık",
  ";;;;;;;;",
  "21.06.2025 18:00;Şile;45;8;;;;;",
  "",
].join("\r\n");

/** Gives `{ status, code, body }`. */
export const tryImport = (member, content, query = "") =>
  member.try.post(`/dives/import${query}`, formWith({ file: { buffer: content } }));

export const withoutIds = (dives) =>
  JSON.parse(JSON.stringify(dives, (key, value) => (/^(id|userId)$/.test(key) ? undefined : value)));
