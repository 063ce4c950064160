import { RADIANS_PER_DEGREE } from "@/lib/geo/sphere";
import type { GeoBox, LatLon } from "@/types/geo";

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export function lonOfColumn(x: number, z: number): number {
  return (x / 2 ** z) * 360 - 180;
}

export function latOfRow(y: number, z: number): number {
  return Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) / RADIANS_PER_DEGREE;
}

/** The first and last columns and rows that a box touches. Columns count on past the antimeridian. */
function rangeOf([west, south, east, north]: GeoBox, z: number): GeoBox {
  const count = 2 ** z;
  const column = (lon: number): number => Math.floor(((lon + 180) / 360) * count);
  const row = (lat: number): number => {
    const share = (1 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI) / 2;
    return Math.min(count - 1, Math.max(0, Math.floor(share * count)));
  };
  return [column(west), row(north), column(east), row(south)];
}

export function tilesOver(box: GeoBox, z: number): Tile[] {
  const [left, top, right, bottom] = rangeOf(box, z);
  const tiles: Tile[] = [];
  for (let x = left; x <= right; x++) for (let y = top; y <= bottom; y++) tiles.push({ z, x: x % 2 ** z, y });
  return tiles;
}

export function tileMeets(box: GeoBox, { z, x, y }: Tile): boolean {
  const [left, top, right, bottom] = rangeOf(box, z);
  return y >= top && y <= bottom && (x < left ? x + 2 ** z : x) <= right;
}

export function tileAt({ lat, lon }: LatLon, z: number): Tile {
  return tilesOver([lon, lat, lon, lat], z)[0];
}
