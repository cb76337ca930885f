import type { MemberClient } from "@dev/apiClient";
import { uploadPicture } from "@dev/samples/pictures";
import { ruleHints } from "@domain/dives/hints";
import type { DiveFields } from "@domain/dives/schemas";
import { format } from "date-fns/format";
import { subDays } from "date-fns/subDays";
import { randomUUID } from "node:crypto";

type Several<Item> = [Item, ...Item[]];

const SPOTS: Several<Pick<DiveFields, "locationName" | "lat" | "lng">> = [
  { locationName: "Kaş Limanağzı", lat: 36.1752, lng: 29.6391 },
  { locationName: "Çukurbağ Yarımadası", lat: 36.1871, lng: 29.5902 },
  { locationName: "Kalkan Fırnaz Koyu", lat: 36.2395, lng: 29.3705 },
  { locationName: "Kaş Limanağzı", lat: 36.1752, lng: 29.6391 },
  { locationName: "Kaputaş açıkları", lat: 36.2251, lng: 29.4478 },
  { locationName: "Çukurbağ Yarımadası", lat: 36.1871, lng: 29.5902 },
  { locationName: "Finike Gökliman", lat: 36.2662, lng: 30.1368 },
];

const FISH: Several<[species: string, count: number, weightKg: number, lengthCm: number | null]> = [
  ["Sargos", 2, 0.85, 27],
  ["Aslan balığı", 3, 1.2, null],
  ["Çipura", 1, 0.6, 31],
  ["Has kefal", 2, 1.4, 38],
  ["Sokar", 4, 0.9, null],
  ["Levrek", 1, 1.75, 52],
  ["Aslan balığı", 2, 0.7, null],
  ["Baraküda", 1, 1.1, 64],
  ["Sargos", 1, 0.35, 24],
  ["Sinagrit", 1, 2.9, 58],
  ["Sarıkuyruk", 1, 3.4, 68],
];

const NOTES: Several<string> = [
  "Poyraz sabah düştü, su cam gibiydi. Badim Ece. İkinci taşın arkasında agaşonda iyi balık vardı.",
  "Termoklin 14 metrede başlıyor, altı buz gibi.",
  "Akıntı sertti, burnu dönmeden geri geldik.",
  "Yeni paletlerle ilk gün. Kemerden 1 kg çıkardım.",
  "Lodos sonrası bulanık, sığda kaldık.",
];

const WATER_C_BY_MONTH = [17.5, 16.5, 17, 18, 21, 24, 27, 28.5, 27, 24.5, 21, 19];

const inTurn = <Item>(items: Several<Item>, turn: number) => items[turn % items.length] ?? items[0];

/** A sample outing. The same turn on the same day gives the same figures. */
export function sampleDive(turn: number, day: Date): DiveFields & { waterTempC: number } {
  const waterTempC = WATER_C_BY_MONTH[day.getMonth()] ?? 20;
  const date = `${format(day, "yyyy-MM-dd")}T${inTurn(["08:30", "09:15", "08:45", "14:00"], turn)}:00+03:00`;
  const durationMin = 75 + ((turn * 7 + 13) % 24) * 5;
  const maxDepthM = Math.round(waterTempC * 6 + ((turn * 37 + 80) % 85)) / 10;
  const catches = Array.from({ length: inTurn([2, 1, 0, 2, 1, 3], turn) }, (_, row) => {
    const [species, count, weightKg, lengthCm] = inTurn(FISH, turn * 5 + row);
    return { id: randomUUID(), species, count, weightKg, lengthCm };
  });
  return {
    id: randomUUID(),
    date,
    ...inTurn(SPOTS, turn),
    durationMin,
    maxDepthM,
    waterTempC,
    visibilityM: inTurn([25, 18, 15, 20, 6], turn),
    descentCount: Math.round(durationMin / 5),
    longestDescentS: Math.round(45 + maxDepthM * 2.5),
    notes: `${inTurn(NOTES, turn)} (Örnek kayıt · sample entry)`,
    catches: catches.filter((caught) => ruleHints(caught, { date, catches }).length === 0),
  };
}

/** A year of dives around Kaş, more often in warm water. */
export async function addSampleDives({ deniz }: { deniz: MemberClient }): Promise<void> {
  const photoCounts = [3, 1, 0, 2, 0, 1];
  for (let turn = 0, daysAgo = 2; daysAgo < 365; turn += 1) {
    const dive = sampleDive(turn, subDays(new Date(), daysAgo));
    const photos = await Promise.all(
      Array.from({ length: photoCounts[turn] ?? 0 }, (_, shot) => uploadPicture(deniz, turn * 3 + shot)),
    );
    await deniz.post("/dives", { ...dive, mediaIds: photos.map(({ id }) => id) });
    daysAgo += (dive.waterTempC > 22 ? 4 : 9) + ((turn * 3) % 7);
  }
}
