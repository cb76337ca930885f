export type BodyShape = "bream" | "slender" | "grouper" | "jack" | "spiny" | "flat" | "eel" | "octopus";

export interface Species {
  tr: string;
  en: string;
  latin: string;
  shape: BodyShape;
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
 * angling list. English names, other names, shapes and the hazard and invasive traits are model-labelled.
 */
export const COMMUNIQUE = {
  name: "6/2 (2024/21)",
  from: "2024-09-01",
  until: "2028-08-31",
  amendedTo: "2026-09-16",
};

export const SPECIES: Species[] = [
  {
    tr: "Orfoz",
    en: "Dusky grouper",
    latin: "Epinephelus marginatus",
    shape: "grouper",
    traits: ["protected"],
  },
  {
    tr: "Lagos",
    en: "White grouper",
    latin: "Epinephelus aeneus",
    shape: "grouper",
    also: ["lahos", "grida"],
    leastCm: 50,
    mostFish: 1,
    closed: ["06-01", "08-31"],
  },
  {
    tr: "Züber",
    en: "Goldblotch grouper",
    latin: "Epinephelus costae",
    shape: "grouper",
    also: ["kaya lagosu"],
    mostFish: 1,
    closed: ["06-01", "08-31"],
  },
  {
    tr: "Sinagrit",
    en: "Common dentex",
    latin: "Dentex dentex",
    shape: "bream",
    also: ["sinarit"],
    leastCm: 35,
  },
  { tr: "Çipura", en: "Gilthead seabream", latin: "Sparus aurata", shape: "bream", leastCm: 20 },
  { tr: "Levrek", en: "European seabass", latin: "Dicentrarchus labrax", shape: "slender", leastCm: 25 },
  {
    tr: "Sargos",
    en: "White seabream",
    latin: "Diplodus sargus",
    shape: "bream",
    also: ["sargoz"],
    leastCm: 21,
  },
  { tr: "Karagöz", en: "Two-banded seabream", latin: "Diplodus vulgaris", shape: "bream", leastCm: 18 },
  { tr: "Eşkina", en: "Brown meagre", latin: "Sciaena umbra", shape: "grouper", leastCm: 35, mostFish: 3 },
  { tr: "Minekop", en: "Shi drum", latin: "Umbrina cirrosa", shape: "slender", leastCm: 45 },
  { tr: "Sarıağız", en: "Meagre", latin: "Argyrosomus regius", shape: "slender", leastCm: 25 },
  {
    tr: "Akya",
    en: "Leerfish",
    latin: "Lichia amia",
    shape: "jack",
    leastCm: 40,
    mostFish: 1,
    closed: ["04-15", "05-15"],
  },
  {
    tr: "Sarıkuyruk",
    en: "Greater amberjack",
    latin: "Seriola dumerili",
    shape: "jack",
    also: ["kuzu"],
    leastCm: 30,
    mostFish: 1,
    closed: ["04-15", "05-15"],
  },
  { tr: "Lüfer", en: "Bluefish", latin: "Pomatomus saltatrix", shape: "jack", leastCm: 18 },
  {
    tr: "Palamut",
    en: "Atlantic bonito",
    latin: "Sarda sarda",
    shape: "jack",
    leastCm: 25,
    closed: ["04-01", "08-14"],
  },
  {
    tr: "Yazılı orkinos",
    en: "Little tunny",
    latin: "Euthynnus alletteratus",
    shape: "jack",
    leastCm: 45,
    mostFish: 2,
  },
  {
    tr: "Lambuka",
    en: "Dolphinfish",
    latin: "Coryphaena hippurus",
    shape: "jack",
    leastCm: 50,
    mostFish: 1,
    closed: ["01-01", "08-14"],
  },
  {
    tr: "Has kefal",
    en: "Flathead grey mullet",
    latin: "Mugil cephalus",
    shape: "slender",
    also: ["kefal"],
    leastCm: 30,
  },
  { tr: "Sarıkulak kefal", en: "Golden grey mullet", latin: "Chelon auratus", shape: "slender", leastCm: 30 },
  {
    tr: "Barbunya",
    en: "Red mullet",
    latin: "Mullus barbatus",
    shape: "slender",
    also: ["barbun"],
    leastCm: 12,
  },
  { tr: "Tekir", en: "Striped red mullet", latin: "Mullus surmuletus", shape: "slender", leastCm: 12 },
  { tr: "Kırma mercan", en: "Common pandora", latin: "Pagellus erythrinus", shape: "bream", leastCm: 15 },
  {
    tr: "Lipsöz",
    en: "Red scorpionfish",
    latin: "Scorpaena scrofa",
    shape: "spiny",
    leastCm: 15,
    traits: ["venomous"],
  },
  {
    tr: "Kalkan",
    en: "Turbot",
    latin: "Scophthalmus spp.",
    shape: "flat",
    leastCm: 45,
    mostFish: 1,
    closed: ["04-15", "06-15"],
  },
  {
    tr: "Dil",
    en: "Common sole",
    latin: "Solea solea",
    shape: "flat",
    leastCm: 20,
    closed: ["02-01", "03-14"],
  },
  {
    tr: "Ahtapot",
    en: "Common octopus",
    latin: "Octopus vulgaris",
    shape: "octopus",
    leastKg: 0.75,
    mostFish: 1,
    closed: ["04-15", "10-31"],
  },
  { tr: "Sivriburun karagöz", en: "Sharpsnout seabream", latin: "Diplodus puntazzo", shape: "bream" },
  { tr: "Trança", en: "Pink dentex", latin: "Dentex gibbosus", shape: "bream" },
  { tr: "Mercan", en: "Red porgy", latin: "Pagrus pagrus", shape: "bream", also: ["fangri"] },
  { tr: "Mırmır", en: "Striped seabream", latin: "Lithognathus mormyrus", shape: "bream" },
  { tr: "Melanur", en: "Saddled seabream", latin: "Oblada melanura", shape: "bream" },
  { tr: "Sarpa", en: "Salema", latin: "Sarpa salpa", shape: "bream" },
  { tr: "Baraküda", en: "Yellowmouth barracuda", latin: "Sphyraena viridensis", shape: "slender" },
  {
    tr: "İskorpit",
    en: "Black scorpionfish",
    latin: "Scorpaena porcus",
    shape: "spiny",
    traits: ["venomous"],
  },
  { tr: "Trakonya", en: "Greater weever", latin: "Trachinus draco", shape: "slender", traits: ["venomous"] },
  { tr: "Müren", en: "Mediterranean moray", latin: "Muraena helena", shape: "eel" },
  { tr: "Sübye", en: "Common cuttlefish", latin: "Sepia officinalis", shape: "octopus" },
  {
    tr: "Aslan balığı",
    en: "Lionfish",
    latin: "Pterois miles",
    shape: "spiny",
    traits: ["invasive", "venomous"],
  },
  {
    tr: "Balon balığı",
    en: "Silver-cheeked toadfish",
    latin: "Lagocephalus sceleratus",
    shape: "grouper",
    traits: ["invasive", "poisonous"],
  },
  { tr: "Sokar", en: "Rabbitfish", latin: "Siganus spp.", shape: "bream", traits: ["invasive", "venomous"] },
  {
    tr: "Külah balığı",
    en: "Bluespotted cornetfish",
    latin: "Fistularia commersonii",
    shape: "slender",
    traits: ["invasive"],
  },
];
