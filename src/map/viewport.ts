import type { LatLng } from "@domain/coordinates";

/** On the Web Mercator plane, which runs from 0 to 1 both ways, or on the screen, in points. */
export interface XY {
  x: number;
  y: number;
}

export interface Extent {
  width: number;
  height: number;
}

/** The place at the map's centre, and the zoom. At zoom 0 the world is 256 points wide. */
export interface Focus extends XY {
  zoom: number;
}

export type Sight = Focus & Extent;

const WIDEST_ZOOM = 0.5;
/** About 5 km across a phone. The shore line is not exact enough for more. */
export const CLOSEST_ZOOM = 13.25;
const FIT_MARGIN = 48;
const LAST_LATITUDE = 85;
const EQUATOR_M = 40_075_017;

const TURKIYE = [
  { lat: 42.1, lng: 26.6 },
  { lat: 35.8, lng: 41 },
];

export const between = (least: number, value: number, most: number) => Math.min(most, Math.max(least, value));
export const worldWidth = (zoom: number) => 256 * 2 ** zoom;

export function toPlane({ lat, lng }: LatLng): XY {
  const radians = (between(-LAST_LATITUDE, lat, LAST_LATITUDE) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

export function toSpot({ x, y }: XY): LatLng {
  const lat = (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
  const lng = (between(0, x, 1) - 0.5) * 360;
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}

export function toScreen(sight: Sight, { x, y }: XY): XY {
  const scale = worldWidth(sight.zoom);
  return { x: (x - sight.x) * scale + sight.width / 2, y: (y - sight.y) * scale + sight.height / 2 };
}

export function fromScreen(sight: Sight, { x, y }: XY): XY {
  const scale = worldWidth(sight.zoom);
  return { x: sight.x + (x - sight.width / 2) / scale, y: sight.y + (y - sight.height / 2) / scale };
}

export function panned({ x, y, zoom }: Focus, by: XY): Focus {
  const scale = worldWidth(zoom);
  return { x: between(0, x - by.x / scale, 1), y: between(0, y - by.y / scale, 1), zoom };
}

/** The place under `around` stays where it is on the screen. */
export function zoomed(sight: Sight, factor: number, around: XY): Focus {
  const zoom = between(WIDEST_ZOOM, sight.zoom + Math.log2(factor), CLOSEST_ZOOM);
  const offCentre = { x: around.x - sight.width / 2, y: around.y - sight.height / 2 };
  return panned({ ...fromScreen(sight, around), zoom }, offCentre);
}

/** Shows all the spots, no closer than `closest`. With none it shows Türkiye. */
export function fitting(spots: readonly LatLng[], { width, height }: Extent, closest = CLOSEST_ZOOM): Focus {
  const places = (spots.length > 0 ? spots : TURKIYE).map(toPlane);
  const along = (axis: keyof XY, room: number) => {
    const least = places.reduce((found, place) => Math.min(found, place[axis]), 1);
    const most = places.reduce((found, place) => Math.max(found, place[axis]), 0);
    const scale = Math.max(1, room - 2 * FIT_MARGIN) / (most - least);
    return { centre: (least + most) / 2, zoom: Math.log2(scale / worldWidth(0)) };
  };
  const across = along("x", width);
  const down = along("y", height);
  return {
    x: across.centre,
    y: down.centre,
    zoom: between(WIDEST_ZOOM, Math.min(across.zoom, down.zoom), closest),
  };
}

/** The longest round distance that fits into `room` points. */
export function scaleOf({ y, zoom }: Focus, room: number): { metres: number; width: number } {
  const metresPerPoint = EQUATOR_M / Math.cosh((0.5 - y) * 2 * Math.PI) / worldWidth(zoom);
  const most = room * metresPerPoint;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = ([5, 2].find((step) => step * power <= most) ?? 1) * power;
  return { metres, width: metres / metresPerPoint };
}
