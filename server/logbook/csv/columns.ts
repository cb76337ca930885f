import type { Language } from "@domain/language";
import * as unit from "@server/logbook/csv/units";

/** The export writes the `tr` or `en` title. The import also knows the other names, each with any of the units. */
interface Column extends Record<Language, string> {
  also: string[];
  units?: unit.Units;
}

const column = (en: string, tr: string, also: string, units?: unit.Units): Column => ({
  en,
  tr,
  also: also ? also.split(", ") : [],
  units,
});

export const DIVE_COLUMNS = {
  date: column(
    "Date",
    "Tarih",
    "date time, date and time, dive date, tarih saat, tarih ve saat, dalış tarihi",
  ),
  time: column("Time", "Saat", "start time, time in, başlangıç saati, giriş saati"),
  offset: column("Time zone", "Saat dilimi", "utc offset, offset"),
  locationName: column(
    "Location",
    "Yer",
    "location name, place, site, dive site, spot, konum, mevki, bölge, mera, dalış yeri, dalış noktası, lokasyon",
  ),
  lat: column("Latitude", "Enlem", "lat", unit.PLAIN),
  lng: column("Longitude", "Boylam", "lng, lon, long", unit.PLAIN),
  durationMin: column("Duration (min)", "Süre (dk)", "dive time, dalış süresi, toplam süre", unit.MINUTES),
  maxDepthM: column(
    "Max depth (m)",
    "Derinlik (m)",
    "depth, maximum depth, maks derinlik, max derinlik, maksimum derinlik, en derin",
    unit.METRES,
  ),
  waterTempC: column(
    "Water temperature (°C)",
    "Su sıcaklığı (°C)",
    "water temp, temperature, temp, sıcaklık, su ısısı",
    unit.CELSIUS,
  ),
  visibilityM: column("Visibility (m)", "Görüş (m)", "vis, viz, görüş mesafesi", unit.METRES),
  descentCount: column("Descents", "İniş sayısı", "descent count, iniş", unit.PIECES),
  longestDescentS: column("Longest descent (s)", "En uzun iniş (sn)", "", unit.SECONDS),
  notes: column("Notes", "Notlar", "note, comment, comments, not, açıklama"),
  /** Keeps two exported dives apart when they agree in everything else. */
  entry: column("Log entry", "Defter kaydı", ""),
};

export const CATCH_COLUMNS = {
  species: column("Species", "Tür", "fish, catch, balık, balık türü, av"),
  count: column("Count", "Adet", "quantity, qty, fish count, sayı, balık sayısı", unit.PIECES),
  weightKg: column("Weight (kg)", "Ağırlık (kg)", "total weight, toplam ağırlık, kilo, kg", unit.KILOGRAMS),
  lengthCm: column("Length (cm)", "Boy (cm)", "uzunluk", unit.CENTIMETRES),
};

export const COLUMNS = { ...DIVE_COLUMNS, ...CATCH_COLUMNS };
export type ColumnName = keyof typeof COLUMNS;

export const namesIn = <Columns extends object>(columns: Columns) =>
  Object.keys(columns) as (keyof Columns)[];

export interface Meaning {
  name: ColumnName;
  unit: string;
  /** Of two columns with one meaning, the lower rank is read. */
  rank: number;
}

const MEANINGS = new Map<string, Meaning>();
for (const name of namesIn(COLUMNS)) {
  const { en, tr, also, units = unit.PLAIN } = COLUMNS[name];
  for (const [rank, title] of [en, tr, ...also].entries()) {
    const stem = unit.lettersOf(title.replace(/\(.*\)/, ""));
    for (const written of units.keys()) MEANINGS.set(stem + written, { name, unit: written, rank });
  }
}

/** Undefined also for a known name with an unknown unit, which must not pass for the usual one. */
export function meaningOf(title: string): Meaning | undefined {
  return MEANINGS.get(unit.lettersOf(title));
}
