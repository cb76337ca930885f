import type { Language } from "@domain/language";

export interface LatLng {
  lat: number;
  lng: number;
}

const THOUSANDTHS_PER_DEGREE = 60_000;

/** Rounds once, to a thousandth of a minute, so that 59.9999′ carries into the next degree. */
function splitAngle<Side>(angle: number, positive: Side, negative: Side) {
  const total = Math.round(Math.abs(angle) * THOUSANDTHS_PER_DEGREE);
  return {
    degrees: Math.floor(total / THOUSANDTHS_PER_DEGREE),
    minutes: Math.floor((total % THOUSANDTHS_PER_DEGREE) / 1000),
    decimals: String(total % 1000).padStart(3, "0"),
    side: angle < 0 && total > 0 ? negative : positive,
  };
}

function splitPosition({ lat, lng }: LatLng) {
  return [
    { ...splitAngle(lat, "N" as const, "S" as const), degreeDigits: 2 },
    { ...splitAngle(lng, "E" as const, "W" as const), degreeDigits: 3 },
  ];
}

/** As on a sea chart: "36° 11.250′ N, 029° 38.550′ E". */
export function inDegreesAndMinutes(position: LatLng): string {
  return splitPosition(position)
    .map(
      ({ degrees, degreeDigits, minutes, decimals, side }) =>
        `${String(degrees).padStart(degreeDigits, "0")}° ${String(minutes).padStart(2, "0")}.${decimals}′ ${side}`,
    )
    .join(", ");
}

/** As map apps read it, to about a metre: "36.1875, 29.6425". */
export function inDecimalDegrees({ lat, lng }: LatLng): string {
  return [lat, lng].map((angle) => Number(angle.toFixed(5))).join(", ");
}

const SPOKEN = {
  tr: { degrees: "derece", point: "virgül", minutes: "dakika", N: "kuzey", S: "güney", E: "doğu", W: "batı" },
  en: {
    degrees: "degrees",
    point: "point",
    minutes: "minutes",
    N: "north",
    S: "south",
    E: "east",
    W: "west",
  },
};

/** For reading aloud, with the decimals digit by digit: "36 degrees 11 point 2 5 0 minutes north, …". */
export function inSpokenWords(position: LatLng, language: Language): string {
  const say = SPOKEN[language];
  return splitPosition(position)
    .map(({ degrees, minutes, decimals, side }) =>
      [degrees, say.degrees, minutes, say.point, ...decimals, say.minutes, say[side]].join(" "),
    )
    .join(", ");
}

/** Opens the phone's own maps app on "ios" and "android", and a web map anywhere else. */
export function mapsLink(position: LatLng, platform: string): string {
  const pair = inDecimalDegrees(position).replace(" ", "");
  if (platform === "ios") return `maps://?ll=${pair}&q=${pair}`;
  if (platform === "android") return `geo:${pair}?q=${pair}`;
  return `https://www.openstreetmap.org/?mlat=${position.lat}&mlon=${position.lng}&zoom=14`;
}
