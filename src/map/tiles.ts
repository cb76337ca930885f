import { between, fromScreen, toPlane, toScreen, worldWidth, type Sight } from "@/map/viewport";
import type { LatLng } from "@domain/coordinates";

/** The land of one region, cut at several zoom levels. */
export interface TileSet {
  northWest: LatLng;
  southEast: LatLng;
  levels: number[];
  /** The width of a tile in its own units. */
  extent: number;
  /** SVG paths by "level/column/row". Open sea has none. */
  tiles: Record<string, string>;
}

/** A tile is drawn at up to eight times its nominal 256 points, where its corners begin to show. */
const MOST_OVERZOOM = 3;

export function covers({ northWest, southEast }: TileSet, { lat, lng }: LatLng): boolean {
  return lat <= northWest.lat && lat >= southEast.lat && lng >= northWest.lng && lng <= southEast.lng;
}

/** The part of the screen that the set's region takes, or null if it is out of sight. */
export function frameOf({ northWest, southEast }: TileSet, sight: Sight) {
  const start = toScreen(sight, toPlane(northWest));
  const end = toScreen(sight, toPlane(southEast));
  const left = Math.ceil(between(0, start.x, sight.width));
  const top = Math.ceil(between(0, start.y, sight.height));
  const width = between(0, Math.floor(end.x), sight.width) - left;
  const height = between(0, Math.floor(end.y), sight.height) - top;
  return width > 0 && height > 0 ? { left, top, width, height } : null;
}

export function tilesInSight({ levels, extent, tiles }: TileSet, sight: Sight) {
  const level = levels.find((each) => sight.zoom < each + MOST_OVERZOOM) ?? Math.max(...levels);
  const count = 2 ** level;
  const scale = worldWidth(sight.zoom) / count / extent;
  const first = fromScreen(sight, { x: 0, y: 0 });
  const last = fromScreen(sight, { x: sight.width, y: sight.height });

  const found = [];
  for (let column = Math.floor(first.x * count); column < last.x * count; column++) {
    for (let row = Math.floor(first.y * count); row < last.y * count; row++) {
      const key = `${level}/${column}/${row}`;
      const path = tiles[key];
      if (path) found.push({ key, path, scale, ...toScreen(sight, { x: column / count, y: row / count }) });
    }
  }
  return found;
}
