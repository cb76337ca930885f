export interface Species {
  tr: string;
  en: string;
  latin: string;
  /** Other Turkish names. */
  also?: string[];
  leastCm?: number;
  leastKg?: number;
  mostFish?: number;
  /** The closed season's first and last day, as MM-dd. */
  closed?: [string, string];
  traits?: ("protected" | "poisonous" | "venomous" | "invasive")[];
}

/**
 * Sizes, numbers, seasons and protection are those of Türkiye's amateur fishing communiqué 6/2 (2024/21), from
 * the transcription in labintatlos/su-urunleri-bot (commit b90f796). Species with no rule come from an unofficial
 * angling list. English names, other names and the hazard and invasive traits are model-labelled.
 */
export const COMMUNIQUE = {
  name: "6/2 (2024/21)",
  from: "2024-09-01",
  until: "2028-08-31",
  amendedTo: "2026-09-16",
};

export const SPECIES: Species[] = [
  { tr: "Orfoz", en: "Dusky grouper", latin: "Epinephelus marginatus", traits: ["protected"] },
  {
    tr: "Lagos",
    en: "White grouper",
    latin: "Epinephelus aeneus",
    also: ["lahos", "grida"],
    leastCm: 50,
    mostFish: 1,
    closed: ["06-01", "08-31"],
  },
  {
    tr: "Züber",
    en: "Goldblotch grouper",
    latin: "Epinephelus costae",
    also: ["kaya lagosu"],
    mostFish: 1,
    closed: ["06-01", "08-31"],
  },
  { tr: "Sinagrit", en: "Common dentex", latin: "Dentex dentex", also: ["sinarit"], leastCm: 35 },
  { tr: "Çipura", en: "Gilthead seabream", latin: "Sparus aurata", leastCm: 20 },
  { tr: "Levrek", en: "European seabass", latin: "Dicentrarchus labrax", leastCm: 25 },
  { tr: "Sargos", en: "White seabream", latin: "Diplodus sargus", also: ["sargoz"], leastCm: 21 },
  { tr: "Karagöz", en: "Two-banded seabream", latin: "Diplodus vulgaris", leastCm: 18 },
  { tr: "Eşkina", en: "Brown meagre", latin: "Sciaena umbra", leastCm: 35, mostFish: 3 },
  { tr: "Minekop", en: "Shi drum", latin: "Umbrina cirrosa", leastCm: 45 },
  { tr: "Sarıağız", en: "Meagre", latin: "Argyrosomus regius", leastCm: 25 },
  { tr: "Akya", en: "Leerfish", latin: "Lichia amia", leastCm: 40, mostFish: 1, closed: ["04-15", "05-15"] },
  {
    tr: "Sarıkuyruk",
    en: "Greater amberjack",
    latin: "Seriola dumerili",
    also: ["kuzu"],
    leastCm: 30,
    mostFish: 1,
    closed: ["04-15", "05-15"],
  },
  { tr: "Lüfer", en: "Bluefish", latin: "Pomatomus saltatrix", leastCm: 18 },
  { tr: "Palamut", en: "Atlantic bonito", latin: "Sarda sarda", leastCm: 25, closed: ["04-01", "08-14"] },
  { tr: "Yazılı orkinos", en: "Little tunny", latin: "Euthynnus alletteratus", leastCm: 45, mostFish: 2 },
  {
    tr: "Lambuka",
    en: "Dolphinfish",
    latin: "Coryphaena hippurus",
    leastCm: 50,
    mostFish: 1,
    closed: ["01-01", "08-14"],
  },
  { tr: "Has kefal", en: "Flathead grey mullet", latin: "Mugil cephalus", also: ["kefal"], leastCm: 30 },
  { tr: "Sarıkulak kefal", en: "Golden grey mullet", latin: "Chelon auratus", leastCm: 30 },
  { tr: "Barbunya", en: "Red mullet", latin: "Mullus barbatus", also: ["barbun"], leastCm: 12 },
  { tr: "Tekir", en: "Striped red mullet", latin: "Mullus surmuletus", leastCm: 12 },
  { tr: "Kırma mercan", en: "Common pandora", latin: "Pagellus erythrinus", leastCm: 15 },
  { tr: "Lipsöz", en: "Red scorpionfish", latin: "Scorpaena scrofa", leastCm: 15, traits: ["venomous"] },
  {
    tr: "Kalkan",
    en: "Turbot",
    latin: "Scophthalmus spp.",
    leastCm: 45,
    mostFish: 1,
    closed: ["04-15", "06-15"],
  },
  { tr: "Dil", en: "Common sole", latin: "Solea solea", leastCm: 20, closed: ["02-01", "03-14"] },
  {
    tr: "Ahtapot",
    en: "Common octopus",
    latin: "Octopus vulgaris",
    leastKg: 0.75,
    mostFish: 1,
    closed: ["04-15", "10-31"],
  },
  { tr: "Sivriburun karagöz", en: "Sharpsnout seabream", latin: "Diplodus puntazzo" },
  { tr: "Trança", en: "Pink dentex", latin: "Dentex gibbosus" },
  { tr: "Mercan", en: "Red porgy", latin: "Pagrus pagrus", also: ["fangri"] },
  { tr: "Mırmır", en: "Striped seabream", latin: "Lithognathus mormyrus" },
  { tr: "Melanur", en: "Saddled seabream", latin: "Oblada melanura" },
  { tr: "Sarpa", en: "Salema", latin: "Sarpa salpa" },
  { tr: "Baraküda", en: "Yellowmouth barracuda", latin: "Sphyraena viridensis" },
  { tr: "İskorpit", en: "Black scorpionfish", latin: "Scorpaena porcus", traits: ["venomous"] },
  { tr: "Trakonya", en: "Greater weever", latin: "Trachinus draco", traits: ["venomous"] },
  { tr: "Müren", en: "Mediterranean moray", latin: "Muraena helena" },
  { tr: "Sübye", en: "Common cuttlefish", latin: "Sepia officinalis" },
  { tr: "Aslan balığı", en: "Lionfish", latin: "Pterois miles", traits: ["invasive", "venomous"] },
  {
    tr: "Balon balığı",
    en: "Silver-cheeked toadfish",
    latin: "Lagocephalus sceleratus",
    traits: ["invasive", "poisonous"],
  },
  { tr: "Sokar", en: "Rabbitfish", latin: "Siganus spp.", traits: ["invasive", "venomous"] },
  { tr: "Külah balığı", en: "Bluespotted cornetfish", latin: "Fistularia commersonii", traits: ["invasive"] },
];
