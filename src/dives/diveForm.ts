import { readDecimal, writeDecimal } from "@domain/decimal";
import { diveDateOf } from "@domain/dives/localTime";
import { diveFields, enteredDive, type Catch, type DiveFields } from "@domain/dives/schemas";
import type { Language } from "@domain/language";
import { z } from "@domain/schema";
import type { Control } from "react-hook-form";

const DIVE_NUMBERS = [
  "durationMin",
  "maxDepthM",
  "waterTempC",
  "visibilityM",
  "descentCount",
  "longestDescentS",
] as const;
const CATCH_NUMBERS = ["count", "weightKg", "lengthCm"] as const;

export type DiveNumber = (typeof DIVE_NUMBERS)[number];
type AsText<Fields, Name extends keyof Fields> = Omit<Fields, Name> & Record<Name, string>;

/** The editor holds numbers as the text that the member typed. */
export type TypedCatch = AsText<Catch, (typeof CATCH_NUMBERS)[number]>;
export type TypedDive = AsText<Omit<DiveFields, "catches">, DiveNumber | "notes"> & {
  catches: TypedCatch[];
};
export type DiveControl = Control<TypedDive, unknown, DiveFields>;

function eachOf<Name extends string, Value>(names: readonly Name[], valueOf: (name: Name) => Value) {
  return Object.fromEntries(names.map((name) => [name, valueOf(name)])) as Record<Name, Value>;
}

export function readCatch(typed: TypedCatch) {
  return { ...typed, ...eachOf(CATCH_NUMBERS, (name) => readDecimal(typed[name])) };
}

/** Reads the typed numbers, and leaves every rule to the server's own schema. */
export const typedDiveSchema = z.preprocess(
  (typed: TypedDive) => ({
    ...typed,
    ...eachOf(DIVE_NUMBERS, (name) => readDecimal(typed[name])),
    catches: typed.catches.map(readCatch),
  }),
  enteredDive,
);

export function typedDiveOf(fields: DiveFields, language: Language): TypedDive {
  return {
    ...fields,
    ...eachOf(DIVE_NUMBERS, (name) => writeDecimal(fields[name], language)),
    notes: fields.notes ?? "",
    catches: fields.catches.map((caught) => ({
      ...caught,
      ...eachOf(CATCH_NUMBERS, (name) => writeDecimal(caught[name], language)),
    })),
  };
}

/** What the link from a safe-dive session fills in. */
export type DivePrefill = Partial<Record<"date" | "locationName" | "lat" | "lng" | "durationMin", string>>;

export function blankDive(id: string, prefill: DivePrefill): TypedDive {
  const [lat, lng] = (["lat", "lng"] as const).map(
    (name) => diveFields.shape[name].safeParse(readDecimal(prefill[name] ?? "")).data,
  );
  return {
    id,
    date: diveDateOf(new Date(Date.parse(prefill.date ?? "") || Date.now())),
    locationName: prefill.locationName ?? "",
    ...(typeof lat === "number" && typeof lng === "number" ? { lat, lng } : { lat: null, lng: null }),
    ...eachOf(DIVE_NUMBERS, () => ""),
    durationMin: prefill.durationMin ?? "",
    notes: "",
    catches: [],
  };
}
