import { en, tr } from "@/dives/strings";
import { hazardOf, ruleHints } from "@domain/dives/hints";
import { speciesName, speciesNamed, suggestSpecies } from "@domain/dives/species";
import { SPECIES } from "@domain/dives/speciesList";
import { fold } from "@domain/fold";
import { aCatch } from "@test/support/dives";
import { expect, test } from "vitest";

test("every name finds its own species first, in capitals and without Turkish letters too", () => {
  for (const species of SPECIES) {
    for (const name of [species.tr, species.en, species.latin, ...(species.also ?? [])]) {
      expect(speciesNamed(name.toLocaleUpperCase("tr")), name).toBe(species);
      expect(suggestSpecies(fold(name), ["Sarıkulak kefal"], "tr")[0], name).toBe(species.tr);
    }
  }
});

test("recent species come first, once each, with free text among them", () => {
  const offers = suggestSpecies("", ["Levrek", "Zargana"], "en");
  expect(offers.slice(0, 3)).toEqual(["European seabass", "Zargana", "Atlantic bonito"]);
  expect(offers).toHaveLength(SPECIES.length + 1);
  expect(suggestSpecies("ZARG", ["Levrek", "Zargana"], "en")).toEqual(["Zargana"]);
  expect([speciesName("lahos", "en"), speciesName("Zargana", "en")]).toEqual(["White grouper", "Zargana"]);
});

test.each([
  ["2025-01-10", [{ species: "Orfoz" }], ["protected"]],
  ["2024-08-31", [{ species: "Orfoz" }], []],
  ["2025-05-31", [{ species: "Lagos", lengthCm: 50 }], []],
  ["2025-06-01", [{ species: "Lagos", lengthCm: 49.5, count: 2 }], ["closed", "short", "many"]],
  ["2025-08-31", [{ species: "grida" }], ["closed"]],
  ["2025-09-01", [{ species: "Lagos" }, { species: "White grouper" }], ["many"]],
  ["2025-12-01", [{ species: "Ahtapot", weightKg: 0.7 }], ["light"]],
  ["2025-12-01", [{ species: "Ahtapot", weightKg: 0.75 }], []],
  ["2025-12-01", [{ species: "Levrek", count: NaN, lengthCm: NaN }], []],
  ["2025-12-01", [{ species: "Zargana", lengthCm: 5 }], []],
])("on %s, %j gives the hints %j", (day, rows, kinds) => {
  const catches = rows.map((row) => aCatch(row));
  expect(ruleHints(catches[0], { date: `${day}T00:30:00+03:00`, catches }).map(({ kind }) => kind)).toEqual(
    kinds,
  );
});

test("hazards are known by any name", () => {
  expect(["balon baligi", "Lionfish", "Külah balığı"].map(hazardOf)).toEqual([
    "poisonous",
    "venomous",
    undefined,
  ]);
});

test("no text calls a catch legal", () => {
  expect(JSON.stringify([en, tr])).not.toMatch(/legal|lawful|allowed|yasal|serbest/i);
});
