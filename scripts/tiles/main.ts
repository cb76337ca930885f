// Builds assets/map/atlas.json. It needs GMT with the full GSHHG shore lines; see docs/map.md.
import { writeFileSync } from "node:fs";
import { cutTiles, landIn } from "./land";
import { townsIn } from "./towns";
import type { Region } from "./workshop";

const WORLD: Region = [-179.9, 179.9, -60, 80];
const TURKIYE: Region = [25, 45, 34.4, 42.6];
const EXTENT = 4096;

async function layerOf(region: Region, detail: string, levels: number[]) {
  const [west, east, south, north] = region;
  return {
    northWest: { lat: north, lng: west },
    southEast: { lat: south, lng: east },
    levels,
    extent: EXTENT,
    tiles: cutTiles(await landIn(region, detail), levels, EXTENT),
  };
}

const atlas = {
  world: await layerOf(WORLD, "-Dl -A100/1/1", [0, 2]),
  coast: await layerOf(TURKIYE, "-Df -A0/1/1", [2, 4, 6, 8, 10]),
  towns: townsIn(TURKIYE),
};
writeFileSync("assets/map/atlas.json", `${JSON.stringify(atlas)}\n`);
