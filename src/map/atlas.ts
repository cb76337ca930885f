import built from "@/assets/map/atlas.json";
import type { TileSet } from "@/map/tiles";
import type { Town } from "@/map/townLabels";

export interface Atlas {
  world: TileSet;
  coast: TileSet;
  /** The largest first. */
  towns: Town[];
}

export const atlas: Atlas = built;
