import { RADIANS_PER_DEGREE } from "@/lib/geo/sphere";
import type { GeoBox } from "@/types/geo";

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Both ends count. */
export type TileRange = [left: number, top: number, right: number, bottom: number];

export function lonOfColumn(x: number, z: number): number {
  return (x / 2 ** z) * 360 - 180;
}

export function latOfRow(y: number, z: number): number {
  return Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) / RADIANS_PER_DEGREE;
}

/** With its fraction. */
export function columnOfLon(lon: number, z: number): number {
  return ((lon + 180) / 360) * 2 ** z;
}

/** With its fraction. */
export function rowOfLat(lat: number, z: number): number {
  return ((1 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI) / 2) * 2 ** z;
}

/** The first and last columns and rows that a box touches. Columns count on past the antimeridian. */
export function rangeOver([west, south, east, north]: GeoBox, z: number): TileRange {
  const column = (lon: number): number => Math.floor(columnOfLon(lon, z));
  const row = (lat: number): number => Math.min(2 ** z - 1, Math.max(0, Math.floor(rowOfLat(lat, z))));
  return [column(west), row(north), column(east), row(south)];
}

export function countIn([left, top, right, bottom]: TileRange): number {
  return (right - left + 1) * (bottom - top + 1);
}

export function tilesOver(box: GeoBox, z: number): Tile[] {
  const [left, top, right, bottom] = rangeOver(box, z);
  const tiles: Tile[] = [];
  for (let x = left; x <= right; x++) for (let y = top; y <= bottom; y++) tiles.push({ z, x: x % 2 ** z, y });
  return tiles;
}
