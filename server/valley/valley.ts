import { heightBetween } from "../region/height-grid";
import type { Elevation, OsmData } from "../region/osm-data";
import { CELL_M, Land, placeAt, type Spot } from "./land";
import { nameGiver } from "./names";
import { drawCover, drawPeaks, drawStreams } from "./nature";
import { drawRoads } from "./roads";
import { Sketch } from "./sketch";
import { riverNorthM, shapeTerrain } from "./terrain";

/** A made-up valley around the sample trail, the same each time: 15 × 12 km, or `areaScale` times that area. */
export function generateValley(areaScale = 1): { osm: OsmData; elevation: Elevation } {
  const land = new Land(areaScale);
  const river = Array.from({ length: land.columns * 2 - 1 }, (_, i): Spot => {
    const [eastM] = land.spotAt(land.columns - 1 - i / 2, 0);
    return [eastM, riverNorthM(eastM)];
  });
  const terrain = shapeTerrain(land, river);
  const sketch = new Sketch();
  const nextName = nameGiver();
  const settled = drawRoads(sketch, land, terrain, river, nextName);
  sketch.line(river, { waterway: "river", name: "River Oumbra" });
  drawStreams(sketch, land, terrain);
  drawPeaks(sketch, land, terrain, nextName);
  drawCover(sketch, land, terrain, settled);

  const { lat: south, lon: west } = placeAt(land.spotOf(0));
  const { lat: north, lon: east } = placeAt(land.spotOf(land.cells - 1));
  const osm = sketch.finish([west, south, east, north]);
  const heightM = (lat: number, lon: number): number =>
    heightBetween(
      terrain.heightsM,
      land.columns,
      ((lon - west) / (east - west)) * (land.columns - 1),
      ((lat - south) / (north - south)) * (land.rows - 1),
    );
  return { osm, elevation: { bounds: osm.bounds, spacingM: CELL_M, heightM } };
}
