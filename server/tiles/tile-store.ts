import { mkdir, readFile, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import type { Tile } from "./grid";

export const TILE_SETS = {
  vector: { minzoom: 6, maxzoom: 14, extension: "pbf" },
  terrain: { minzoom: 8, maxzoom: 11, extension: "png" },
} as const;
export type TileSet = keyof typeof TILE_SETS;
export const TERRAIN_TILE_PX = 512;

/** The typical size of a tile as it is sent, by zoom. */
export type BytesByZoom = Record<number, number>;
export interface TileSizes {
  vector: BytesByZoom;
  terrain?: BytesByZoom;
}

const sizesFile = (folder: string): string => join(folder, "tiles", "sizes.json");

function tileFile(folder: string, set: TileSet, { z, x, y }: Tile): string {
  return join(folder, "tiles", set, `${z}`, `${x}`, `${y}.${TILE_SETS[set].extension}`);
}

async function write(file: string, content: Uint8Array | string): Promise<void> {
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, content);
}

/** Null for a file that is not there. */
export function readIfThere(file: string): Promise<Buffer | null> {
  return readFile(file).catch((error: NodeJS.ErrnoException) =>
    error.code === "ENOENT" ? null : Promise.reject(error),
  );
}

export function writeTile(folder: string, set: TileSet, tile: Tile, bytes: Uint8Array): Promise<void> {
  return write(tileFile(folder, set, tile), bytes);
}

export function readTile(folder: string, set: TileSet, tile: Tile): Promise<Buffer | null> {
  return readIfThere(tileFile(folder, set, tile));
}

export function writeTileSizes(folder: string, sizes: TileSizes): Promise<void> {
  return write(sizesFile(folder), JSON.stringify(sizes));
}

export async function readTileSizes(folder: string): Promise<TileSizes> {
  return JSON.parse(await readFile(sizesFile(folder), "utf8"));
}
