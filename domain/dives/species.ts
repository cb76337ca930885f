import { SPECIES, type Species } from "@domain/dives/speciesList";
import { fold } from "@domain/fold";
import type { Language } from "@domain/language";

const bare = (name: string) => fold(name).replace(/[\s-]+/g, "");
const namesOf = ({ tr, en, latin, also = [] }: Species) => [tr, en, latin, ...also].map(bare);

const BY_NAME = new Map(
  SPECIES.flatMap((species) => namesOf(species).map((name) => [name, species] as const)),
);

/** The species that has exactly this among its names, with or without Turkish letters. */
export function speciesNamed(name: string): Species | undefined {
  return BY_NAME.get(bare(name));
}

/** A catch's species in the reader's language. Free text stays as it was typed. */
export function speciesName(name: string, language: Language): string {
  return speciesNamed(name)?.[language] ?? name;
}

/** The same for every name and spelling of one species. */
export function speciesKey(name: string): string {
  return speciesNamed(name)?.latin ?? bare(name);
}

/**
 * The names to offer for what has been typed: the member's own `recent` ones first, free text among them, and
 * then the list. A name that is the typed text, or starts with it, comes before one that only contains it.
 */
export function suggestSpecies(typed: string, recent: string[], language: Language): string[] {
  const wanted = bare(typed);
  const listed = SPECIES.map((species) => species[language]).sort(new Intl.Collator(language).compare);
  const offers = [...recent.map((name) => speciesName(name, language)), ...listed];
  const matching = (matches: (name: string) => boolean) =>
    offers.filter((offer) => {
      const species = speciesNamed(offer);
      return (species ? namesOf(species) : [bare(offer)]).some(matches);
    });
  return [
    ...new Set([
      ...matching((name) => name === wanted),
      ...matching((name) => name.startsWith(wanted)),
      ...matching((name) => name.includes(wanted)),
    ]),
  ];
}
