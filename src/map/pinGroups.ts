import type { Pin } from "@/map/mapProps";
import { toPlane, worldWidth, type XY } from "@/map/viewport";

/** Pins that are drawn as one disc, at the place of the first. */
export interface PinGroup extends XY {
  pins: [Pin, ...Pin[]];
}

/** No two discs of one tone come closer than this many points. */
export const GROUP_SPACING = 44;
const NEIGHBOURS = [0, -1, 1].flatMap((across) => [0, -1, 1].map((down) => ({ across, down })));

/** Gathers pins that would overlap at this zoom. Pins of different tones mean different things, and stay apart. */
export function groupPins(pins: readonly Pin[], zoom: number): PinGroup[] {
  const reach = GROUP_SPACING / worldWidth(zoom);
  const columns = Math.ceil(1 / reach) + 2;
  const cells = new Map<number, PinGroup[]>();

  for (const pin of pins) {
    const { x, y } = toPlane(pin);
    const cell = Math.floor(y / reach) * columns + Math.floor(x / reach);
    const near = NEIGHBOURS.flatMap(
      ({ across, down }) => cells.get(cell + down * columns + across) ?? [],
    ).find((group) => group.pins[0].tone === pin.tone && Math.hypot(group.x - x, group.y - y) < reach);
    if (near) near.pins.push(pin);
    else cells.set(cell, [...(cells.get(cell) ?? []), { x, y, pins: [pin] }]);
  }
  return [...cells.values()].flat();
}
