import type { Atlas } from "@/map/atlas";
import LandLayer from "@/map/components/LandLayer";
import MapLegend from "@/map/components/MapLegend";
import PinDisc from "@/map/components/PinDisc";
import TownNames from "@/map/components/TownNames";
import Trail from "@/map/components/Trail";
import ZoomRocker from "@/map/components/ZoomRocker";
import type { MapProps, Pin } from "@/map/mapProps";
import { groupPins, type PinGroup } from "@/map/pinGroups";
import { covers, frameOf } from "@/map/tiles";
import { CLOSEST_ZOOM, fitting, fromScreen, panned, toScreen, toSpot, zoomed } from "@/map/viewport";
import type { Extent, Focus, Sight, XY } from "@/map/viewport";
import PanPinch from "@/ui/PanPinch";
import { TAP_SIZE } from "@/ui/theme";
import type { LatLng } from "@domain/coordinates";
import { useMemo, useState } from "react";

type Props = Omit<MapProps, "label" | "style"> & { atlas: Atlas; size: Extent };

/** A lone pin shows its bay where the shore is exact, and its country elsewhere. */
const OPENING_ZOOM = { coast: 11.5, world: 5 };

function openingFocus(
  atlas: Atlas,
  size: Extent,
  pins: readonly Pin[],
  track: readonly LatLng[] = [],
): Focus {
  const spots = [...pins, ...track];
  const detailed = spots.every((spot) => covers(atlas.coast, spot));
  return fitting(spots, size, detailed ? OPENING_ZOOM.coast : OPENING_ZOOM.world);
}

export default function MapScene({ atlas, size, pins, track, interactive, onPick, onPinPress }: Props) {
  const [chosen, setChosen] = useState<Focus>();
  // These two go through every pin, so they must not run on each frame of a pan.
  const opening = useMemo(() => openingFocus(atlas, size, pins, track), [atlas, size, pins, track]);
  const level = Math.floor((chosen ?? opening).zoom);
  const groups = useMemo(() => groupPins(pins, level), [pins, level]);

  const sight = { ...(chosen ?? opening), ...size };
  const discs = groups
    .map((group) => ({ group, ...toScreen(sight, group) }))
    .filter(({ x, y }) => Math.min(x, y, size.width - x, size.height - y) > -TAP_SIZE);
  const coastFrame = frameOf(atlas.coast, sight);
  const onlyCoast = coastFrame?.width === size.width && coastFrame.height === size.height;

  const move = (change: (from: Sight) => Focus) =>
    setChosen((current) => change({ ...(current ?? opening), ...size }));
  const zoom = (factor: number, around: XY) => move((from) => zoomed(from, factor, around));

  function open(group: PinGroup): void {
    const wouldSplit = groupPins(group.pins, Math.floor(CLOSEST_ZOOM)).length > 1;
    if (!wouldSplit) return onPinPress?.(group.pins.map((pin) => pin.id));
    const closer = fitting(group.pins, size);
    setChosen({ ...closer, zoom: Math.max(closer.zoom, level + 1) });
  }

  function tap(at: XY): void {
    const hit = onPinPress && discs.find(({ x, y }) => Math.hypot(x - at.x, y - at.y) <= TAP_SIZE / 2);
    if (hit) return open(hit.group);
    // The map would otherwise jump to fit the new pin.
    setChosen(chosen ?? opening);
    onPick?.(toSpot(fromScreen(sight, at)));
  }

  return (
    <>
      {!onlyCoast && <LandLayer tileSet={atlas.world} sight={sight} />}
      <LandLayer tileSet={atlas.coast} sight={sight} />
      <TownNames towns={atlas.towns} sight={sight} discs={discs} besideButtons={interactive} />
      {track && <Trail track={track} sight={sight} />}
      {discs.map(({ group, x, y }) => (
        <PinDisc key={group.pins[0].id} group={group} at={{ x, y }} onPress={onPinPress && open} />
      ))}
      <MapLegend focus={sight} />
      {interactive && (
        <>
          {/* Over the pins, so that a drag may start on one. A double tap would delay each single one. */}
          <PanPinch
            onPan={(by) => move((from) => panned(from, by))}
            onPinch={zoom}
            {...(onPick || onPinPress ? { onTap: tap } : { onDoubleTap: (at) => zoom(2, at) })}
          />
          <ZoomRocker onZoom={(factor) => zoom(factor, { x: size.width / 2, y: size.height / 2 })} />
        </>
      )}
    </>
  );
}
