import { rangeOver, type Tile, tilesOver } from "@/lib/corridor/tile-grid";
import type { GeoBox, LatLon } from "@/types/geo";

// The app plans its offline maps on the same grid.
export { latOfRow, lonOfColumn, type Tile, tilesOver } from "@/lib/corridor/tile-grid";

export function tileMeets(box: GeoBox, { z, x, y }: Tile): boolean {
  const [left, top, right, bottom] = rangeOver(box, z);
  return y >= top && y <= bottom && (x < left ? x + 2 ** z : x) <= right;
}

export function tileAt({ lat, lon }: LatLon, z: number): Tile {
  return tilesOver([lon, lat, lon, lat], z)[0];
}
