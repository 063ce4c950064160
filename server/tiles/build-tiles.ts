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
    const meanBytes: BytesByZoom = {};
    for (let z: number = TILE_SETS[set].minzoom; z <= TILE_SETS[set].maxzoom; z++) {
      const tiles = tilesOver(osm.bounds, z);
      onProgress(`Drawing ${set} tiles at zoom ${z}: ${tiles.length}`);
      let totalBytes = 0;
      for (const tile of tiles) {
        const bytes = make(tile);
        if (!bytes) continue;
        totalBytes += bytes.length;
        await writeTile(folder, set, tile, bytes);
      }
      meanBytes[z] = Math.round(totalBytes / tiles.length);
    }
    return meanBytes;
  };
  await writeTileSizes(folder, {
    vector: await build("vector", vectorTileMaker(osm, elevation)),
    terrain: elevation ? await build("terrain", terrainTileMaker(elevation, osm.bounds)) : undefined,
  });
}
