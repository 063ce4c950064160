import { gunzipSync } from "node:zlib";
import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import { PNG } from "pngjs";
import { expect, it } from "vitest";

import type { GeoBox } from "@/types/geo";

import type { Elevation } from "../region/osm-data";
import { ORIGIN, placeAt, type Spot } from "../valley/land";
import { Sketch } from "../valley/sketch";
import { contourLines } from "./contours";
import { tileAt, tileMeets, tilesOver } from "./grid";
import { joinRings } from "./rings";
import { endlessGround, terrainTileMaker } from "./terrain-tiles";
import { vectorTileMaker } from "./vector-tiles";

const BOUNDS: GeoBox = [-5.7, 31.1, -5.5, 31.3];
/** Rises to the north, and ends at the origin's longitude. */
const HALF_SLOPE: Elevation = {
  bounds: BOUNDS,
  spacingM: 90,
  heightM: (lat, lon) => (lon > ORIGIN.lon ? NaN : 2000 + (lat - ORIGIN.lat) * 10_000),
};

function drawn(sketch: Sketch, layerName: string, z = 14) {
  const bytes = vectorTileMaker(sketch.finish(BOUNDS), null)(tileAt(placeAt([20, 20]), z));
  const layer = bytes && new VectorTile(new PbfReader(gunzipSync(bytes))).layers[layerName];
  return layer ? Array.from({ length: layer.length }, (_, i) => layer.feature(i)) : [];
}

const square = (from: number, to: number) =>
  [from, to, to, from, from].map((eastM, i): Spot => [eastM, i === 2 || i === 3 ? to : from]);

it.each([
  [{ highway: "track" }, { kind: "dirt" }],
  [{ highway: "track", tracktype: "grade1" }, { kind: "minor" }],
  [{ highway: "secondary", surface: "gravel" }, { kind: "dirt" }],
  [
    { highway: "primary", ref: "N 1" },
    { kind: "major", name: "N 1" },
  ],
  [
    { highway: "track", motor_vehicle: "no" },
    { kind: "dirt", closed: true },
  ],
  [{ highway: "path" }, { kind: "path" }],
  [{ highway: "path", motor_vehicle: "yes" }, { kind: "dirt" }],
])("draws %o as %o", (tags, properties) => {
  const sketch = new Sketch();
  sketch.line(square(0, 40).slice(0, 3), tags);
  expect(drawn(sketch, "road").map((road) => ({ ...road.properties }))).toEqual([properties]);
});

it("shows open dirt from further out than closed dirt", () => {
  const sketch = new Sketch();
  sketch.line(square(0, 900), { highway: "track" });
  sketch.line(square(10, 800), { highway: "track", access: "private" });
  expect([8, 9, 11].map((z) => drawn(sketch, "road", z).length)).toEqual([0, 1, 2]);
});

it("keeps the clearing in a wood", () => {
  const sketch = new Sketch();
  sketch.area([square(0, 40), square(10, 30)], { landuse: "forest" });
  expect(drawn(sketch, "land").map((wood) => [wood.properties.kind, wood.loadGeometry().length])).toEqual([
    ["wood", 2],
  ]);
});

it("joins a ring's ways in any order and direction, and drops what stays open", () => {
  const ways = ["1 2 3", "7 8 9", "1 5 4", "3 4"].map((way) => way.split(" ").map(Number));
  expect(joinRings(ways)).toEqual([[1, 2, 3, 4, 5, 1]]);
});

it("draws no contour along the edge of a tile or of the data", () => {
  const lines = contourLines(HALF_SLOPE, tileAt(ORIGIN, 13));
  expect(lines.length).toBeGreaterThan(10);
  for (const { geometry, tags } of lines) {
    const rows = (geometry as number[][][]).flat().map(([, y]) => y);
    expect(Math.max(...rows) - Math.min(...rows)).toBeLessThanOrEqual(1);
    expect(tags!.index).toBe(tags!.heightM % 100 === 0);
  }
});

it("has no cliff where the heights end", () => {
  const groundM = endlessGround(HALF_SLOPE, BOUNDS);
  expect(groundM(31.25, -5.65)).toBeCloseTo(2500);
  for (let lon = -6; lon < -5.2; lon += 0.0003) {
    expect(Math.abs(groundM(31.25, lon + 0.0003) - groundM(31.25, lon))).toBeLessThan(5);
  }
});

it("writes heights in the Terrarium encoding", () => {
  const { data } = PNG.sync.read(
    terrainTileMaker({ ...HALF_SLOPE, heightM: () => -12.25 }, BOUNDS)(tileAt(ORIGIN, 11)),
  );
  expect(data[0] * 256 + data[1] + data[2] / 256 - 32768).toBe(-12.25);
});

it("covers a region across the antimeridian", () => {
  const box: GeoBox = [179, -17, 181, -16.9];
  expect(tilesOver(box, 6).map(({ x }) => x)).toEqual([63, 0]);
  expect([63, 0, 1].map((x) => tileMeets(box, { ...tilesOver(box, 6)[0], x }))).toEqual([true, true, false]);
});
