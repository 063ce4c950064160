import { PNG } from "pngjs";

import { METRES_PER_DEGREE, wrapDegrees } from "@/lib/geo/sphere";
import type { GeoBox } from "@/types/geo";

import { boxCentre, boxHolds } from "../region/box";
import { fillGaps, heightNear } from "../region/height-grid";
import type { Elevation } from "../region/osm-data";
import { latOfRow, lonOfColumn, type Tile } from "./grid";
import { TERRAIN_TILE_PX, TILE_SETS } from "./tile-store";

const BACKDROP_STEP_DEG = 250 / METRES_PER_DEGREE;
/** Wide enough to hold any tile of the closest zoom that touches the region. */
const BACKDROP_MARGIN_DEG = 360 / 2 ** TILE_SETS.terrain.maxzoom;
/** Finer steps would make the tiles larger, and coarser ones would show as terraces. */
const STEPS_PER_METRE = 4;
const TERRARIUM_ZERO_M = 32768;

/** Heights everywhere. Where the data ends, the relief fades into a smooth backdrop, so that no cliff is shaded. */
export function endlessGround(elevation: Elevation, bounds: GeoBox): (lat: number, lon: number) => number {
  const centre = boxCentre(bounds);
  const [halfColumns, halfRows] = [bounds[2] - bounds[0], bounds[3] - bounds[1]].map((spanDeg) =>
    Math.ceil((spanDeg / 2 + BACKDROP_MARGIN_DEG) / BACKDROP_STEP_DEG),
  );
  const columns = 2 * halfColumns + 1;
  const backdropM = new Float32Array(columns * (2 * halfRows + 1)).map((_, i) => {
    const lat = centre.lat + (Math.floor(i / columns) - halfRows) * BACKDROP_STEP_DEG;
    const lon = centre.lon + ((i % columns) - halfColumns) * BACKDROP_STEP_DEG;
    return boxHolds(bounds, { lat, lon }) ? elevation.heightM(lat, lon) : NaN;
  });
  const corners = [-columns - 1, -columns + 1, columns - 1, columns + 1];
  const inland = new Uint8Array(backdropM.length).map((_, i) =>
    Number(corners.every((step) => Number.isFinite(backdropM[i + step]))),
  );
  fillGaps(backdropM, columns);

  return (lat, lon) => {
    const column = halfColumns + wrapDegrees(lon - centre.lon) / BACKDROP_STEP_DEG;
    const row = halfRows + (lat - centre.lat) / BACKDROP_STEP_DEG;
    const trust = heightNear(inland, columns, column, row);
    const trueM = trust > 0 ? elevation.heightM(lat, lon) : NaN;
    if (trust >= 1 && !Number.isNaN(trueM)) return trueM;
    const smoothM = heightNear(backdropM, columns, column, row);
    return Number.isNaN(trueM) ? smoothM : smoothM + trust * (trueM - smoothM);
  };
}

/** Gives each tile as a PNG in the Terrarium encoding. */
export function terrainTileMaker(elevation: Elevation, bounds: GeoBox): (tile: Tile) => Buffer {
  const groundM = endlessGround(elevation, bounds);
  return ({ z, x, y }) => {
    const png = new PNG({ width: TERRAIN_TILE_PX, height: TERRAIN_TILE_PX });
    for (let row = 0, at = 0; row < TERRAIN_TILE_PX; row++) {
      const lat = latOfRow(y + (row + 0.5) / TERRAIN_TILE_PX, z);
      for (let column = 0; column < TERRAIN_TILE_PX; column++, at += 3) {
        const heightM = groundM(lat, lonOfColumn(x + (column + 0.5) / TERRAIN_TILE_PX, z));
        const steps = Math.round((heightM + TERRARIUM_ZERO_M) * STEPS_PER_METRE);
        png.data.writeUIntBE(steps * (256 / STEPS_PER_METRE), at, 3);
      }
    }
    png.data = png.data.subarray(0, 3 * TERRAIN_TILE_PX ** 2);
    const rgb = { colorType: 2, inputColorType: 2, inputHasAlpha: false } as const;
    return PNG.sync.write(png, { ...rgb, filterType: 4, deflateStrategy: 1, deflateLevel: 6 });
  };
}
