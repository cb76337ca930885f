import TileMap from "@/map/components/TileMap";
import type { MapProps } from "@/map/mapProps";
import { createContext, createElement, use, type ComponentType } from "react";

/** What draws a map. */
export const MapRenderer = createContext<ComponentType<MapProps>>(TileMap);

export default function MapView(props: MapProps) {
  return createElement(use(MapRenderer), props);
}
