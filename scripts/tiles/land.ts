import { gmt, loadTool, selectBy, type Region } from "./workshop";

type Ring = [x: number, y: number][];
type Polygon = { properties: { inner: number[] } };
type CutTile = { features: { geometry: Ring[] }[] } | null;

const mapshaper = loadTool("mapshaper");
const { default: TileIndex } = loadTool("geojson-vt");

/** GSHHG comes as loose shore lines. A frame closes them into polygons, of which those on land are kept. */
export async function landIn([west, east, south, north]: Region, detail: string): Promise<Polygon[]> {
  // A little wider than the frame, so that every line that leaves the region crosses it.
  const around = [west - 0.1, east + 0.1, south - 0.1, north + 0.1].map((edge) => edge.toFixed(1));
  const shores = gmt(`coast -R${around.join("/")} ${detail} -M -W`)
    .split(/^>.*\n/m)
    .filter(Boolean)
    .map((line) =>
      line
        .trim()
        .split("\n")
        .map((row) => row.split("\t").map(Number)),
    );
  const frame = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];

  const output = await mapshaper.applyCommands(
    "lines.json -polygons -each inner=[this.innerX,this.innerY] -o polygons.json format=geojson",
    { "lines.json": { type: "MultiLineString", coordinates: [...shores, frame] } },
  );
  const polygons: Polygon[] = JSON.parse(output["polygons.json"]).features;
  return selectBy(`${detail} -Ns/k`, polygons, ({ properties }) => properties.inner);
}

function pathOf(ring: Ring): string {
  const [start, ...steps] = ring.map(([x, y], index) => {
    const [lastX, lastY] = ring[index - 1] ?? [0, 0];
    return `${x - lastX} ${y - lastY}`;
  });
  const moves = steps.slice(0, -1).filter((step) => step !== "0 0");
  return moves.length < 2 ? "" : `M${start}l${moves.join(" ")}z`.replaceAll(" -", "-");
}

/** An SVG path for each tile that has land, by "level/column/row". */
export function cutTiles(features: Polygon[], levels: number[], extent: number): Record<string, string> {
  const index = new TileIndex({ type: "FeatureCollection", features }, { extent, buffer: 32, tolerance: 2 });
  const tiles: Record<string, string> = {};
  for (const level of levels) {
    for (let column = 0; column < 2 ** level; column++) {
      for (let row = 0; row < 2 ** level; row++) {
        const tile: CutTile = index.getTile(level, column, row);
        const path = tile?.features.flatMap(({ geometry }) => geometry.map(pathOf)).join("");
        if (path) tiles[`${level}/${column}/${row}`] = path;
      }
    }
  }
  return tiles;
}
