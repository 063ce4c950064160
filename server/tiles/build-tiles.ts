import type { Elevation, OsmData } from "../region/osm-data";
import { type Tile, tilesOver } from "./grid";
import { terrainTileMaker } from "./terrain-tiles";
import { type BytesByZoom, TILE_SETS, type TileSet, writeTile, writeTileSizes } from "./tile-store";
import { vectorTileMaker } from "./vector-tiles";

/** Writes a region's vector tiles into its folder, and its terrain tiles if it has elevation. */
export async function buildTiles(
  osm: OsmData,
  elevation: Elevation | null,
  folder: string,
  onProgress: (line: string) => void,
): Promise<void> {
  const build = async (set: TileSet, make: (tile: Tile) => Buffer | null): Promise<BytesByZoom> => {
    const typicalBytes: BytesByZoom = {};
    for (let z: number = TILE_SETS[set].minzoom; z <= TILE_SETS[set].maxzoom; z++) {
      const tiles = tilesOver(osm.bounds, z);
      onProgress(`Drawing ${set} tiles at zoom ${z}: ${tiles.length}`);
      let squares = 0;
      for (const tile of tiles) {
        const bytes = make(tile);
        if (!bytes) continue;
        squares += bytes.length ** 2;
        await writeTile(folder, set, tile, bytes);
      }
      // Routes run where there is more to draw, so a plain mean makes corridors look a quarter too small.
      typicalBytes[z] = Math.round(Math.sqrt(squares / tiles.length));
    }
    return typicalBytes;
  };
  await writeTileSizes(folder, {
    vector: await build("vector", vectorTileMaker(osm, elevation)),
    terrain: elevation ? await build("terrain", terrainTileMaker(elevation, osm.bounds)) : undefined,
  });
}
