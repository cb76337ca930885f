import { toPlane, toScreen, type Extent, type Sight, type XY } from "@/map/viewport";
import type { LatLng } from "@domain/coordinates";

export interface Town extends LatLng {
  name: string;
  /** Zero where it is not known. */
  population: number;
}

/** A rectangle on the screen, by its centre. */
export type Patch = XY & Extent;

/** A dot with the name under it. No letter of the font is wider on average. */
const LETTER_WIDTH = 7.5;
const LABEL_HEIGHT = 26;
const DOT_TO_CENTRE = 10;
const BREATHING_ROOM = 8;

/** With the whole country in sight only cities are named, and each step closer names smaller towns. */
const smallestNamedAt = (zoom: number) => (zoom >= 8 ? 0 : 50_000 / 4 ** (zoom - 5));

function collide(one: Patch, other: Patch): boolean {
  return (
    Math.abs(one.x - other.x) < (one.width + other.width) / 2 + BREATHING_ROOM &&
    Math.abs(one.y - other.y) < (one.height + other.height) / 2 + BREATHING_ROOM
  );
}

/** Labels as many towns as fit whole, the largest first, clear of each other and of what is `taken`. */
export function labelTowns(towns: Town[], sight: Sight, taken: Patch[]): (Patch & { town: Town })[] {
  const labels: (Patch & { town: Town })[] = [];
  for (const town of towns) {
    if (town.population < smallestNamedAt(sight.zoom)) break;
    const dot = toScreen(sight, toPlane(town));
    const width = (town.name.length + 1) * LETTER_WIDTH;
    const label = { town, x: dot.x, y: dot.y + DOT_TO_CENTRE, width, height: LABEL_HEIGHT };
    const whole =
      Math.abs(label.x - sight.width / 2) <= (sight.width - label.width) / 2 &&
      Math.abs(label.y - sight.height / 2) <= (sight.height - label.height) / 2;
    const hides = (other: Patch) => collide(label, other);
    if (whole && !taken.some(hides) && !labels.some(hides)) labels.push(label);
  }
  return labels;
}
