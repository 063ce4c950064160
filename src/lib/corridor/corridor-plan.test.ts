import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { PolylineBuilder } from "@/lib/geo/polyline-builder";
import { moveBy } from "@/lib/geo/sphere";
import type { GeoBox, LatLon } from "@/types/geo";
import { CORRIDOR_WIDTHS_KM, type CorridorWidthKm } from "@/types/offline";

import { addressOf, packResources, styleLike, tileOf } from "../../../test/support/pack-resources";
import { type CorridorPlan, planCorridor } from "./corridor-plan";
import { needsOf, tileUrlsOf } from "./map-needs";
import { tilesOver } from "./tile-grid";

const HERE = { lat: 31.2, lon: -5.6 };
const TOPO = styleLike("topo");

function plan(segments: LatLon[][], widthKm: CorridorWidthKm, style = TOPO, bounds?: GeoBox) {
  const builder = new PolylineBuilder();
  for (const segment of segments) {
    for (const { lat, lon } of segment) builder.add(lat, lon);
    builder.endSegment();
  }
  const needs = needsOf(style)!;
  return planCorridor(builder.build(), widthKm, { ...needs, bounds: bounds ?? needs.bounds }, async () => {});
}

const planned = (...args: Parameters<typeof plan>) => plan(...args) as Promise<CorridorPlan>;
const fetchedFor = ({ areas }: CorridorPlan, style = TOPO) => areas.flatMap((area) => packResources(style, area).tiles);

/** Each source's tile at each zoom that a map would ask for. */
function tilesAt({ lat, lon }: LatLon, style = TOPO) {
  return Object.values<any>(style.sources).flatMap(({ tiles, minzoom, maxzoom, tileSize }) => {
    const first = Math.max(minzoom, tileSize === 256 ? 1 : 0);
    return Array.from({ length: maxzoom - first + 1 }, (_, i) => addressOf(tiles[0], tileOf(lat, lon, first + i)));
  });
}

const between = (min: number, max: number) =>
  fc.integer({ min: 0, max: 1e6 }).map((n) => min + (n / 1e6) * (max - min));
const anyStart = fc.record({ lat: between(-70, 70), lon: fc.oneof(between(-179, 179), between(179.9, 179.999)) });
const anyLeg = fc.tuple(between(-1, 1), between(-1, 1), fc.constantFrom(20, 300, 8000));
const anySegments = fc
  .tuple(anyStart, fc.array(fc.array(anyLeg, { minLength: 1, maxLength: 12 }), { minLength: 1, maxLength: 3 }))
  .map(([start, segments]) => {
    let at: LatLon = start;
    return segments.map((legs) => legs.map(([east, north, scale]) => (at = moveBy(at, east * scale, north * scale))));
  });
const anyWidth = fc.constantFrom(...CORRIDOR_WIDTHS_KM);
const anyStyle = fc.constantFrom(TOPO, styleLike("satellite"));

/** Points on rings of the full width, around each point and each leg's middle. */
function edgeOf(segments: LatLon[][], widthKm: number) {
  const middles = segments.flatMap((segment) =>
    segment.slice(1).map((to, i) => {
      const turn = Math.abs(to.lon - segment[i].lon) > 180 ? 180 : 0;
      return { lat: (to.lat + segment[i].lat) / 2, lon: (to.lon + segment[i].lon) / 2 + turn };
    }),
  );
  return [...segments.flat(), ...middles].flatMap((point) =>
    Array.from({ length: 24 }, (_, i) => {
      const reachM = i % 8 === 7 ? i * 20 : widthKm * 1000;
      return moveBy(point, reachM * Math.sin(i), reachM * Math.cos(i));
    }),
  );
}

describe("for any line, width and style", () => {
  const holds = (check: (segments: LatLon[][], widthKm: CorridorWidthKm, style: any) => Promise<void>) =>
    fc.assert(fc.asyncProperty(anySegments, anyWidth, anyStyle, check), { numRuns: 60 });

  test("the packs hold every tile within the width, on both sides, at every zoom", () =>
    holds(async (segments, widthKm, style) => {
      const held = new Set(fetchedFor(await planned(segments, widthKm, style), style));
      const wanted = edgeOf(segments, widthKm).flatMap((point) => tilesAt(point, style));
      expect(wanted.filter((url) => !held.has(url))).toEqual([]);
    }));

  test("no two packs share a tile, and the browser takes the same tiles as the phone", () =>
    holds(async (segments, widthKm, style) => {
      const corridor = await planned(segments, widthKm, style);
      const fetched = fetchedFor(corridor, style);
      expect(new Set(fetched).size).toBe(fetched.length);
      expect(corridor.tileCount).toBe(fetched.length);
      expect(corridor.areas.flatMap((area) => tileUrlsOf(area, needsOf(style)!.sources))).toEqual(fetched);
      for (const { bounds } of corridor.areas) expect(bounds[0] >= -180 && bounds[2] <= 180).toBe(true);
    }));

  test("cut to the data, they hold all that is on it and ask for nothing beyond it", () =>
    holds(async (segments, widthKm, style) => {
      const [corner] = segments[0];
      const { lat: south, lon: west } = moveBy(corner, -700, -3000);
      const data: GeoBox = [west, south, west + 0.15, south + 0.05];
      const fetched = new Set(fetchedFor(await planned(segments, widthKm, style, data), style));
      const onData = ({ lat, lon }: LatLon) => lat > south && lat < data[3] && (lon - west + 360) % 360 < 0.15;
      const wanted = edgeOf(segments, widthKm).flatMap((point) => (onData(point) ? tilesAt(point, style) : []));
      expect(wanted.filter((url) => !fetched.has(url))).toEqual([]);
      const served = Array.from({ length: 17 }, (_, z) => tilesOver(data, z)).flat();
      const paths = new Set(served.map((tile) => addressOf("{z}/{x}/{y}", tile)));
      expect([...fetched].filter((url) => !paths.has(url.split("/").slice(-3).join("/")))).toEqual([]);
    }));
});

test("the gap between two segments is left out", async () => {
  const far = moveBy(HERE, 60_000, 0);
  const held = fetchedFor(await planned([[HERE], [far]], 1));
  const closest = (point: LatLon) => tilesAt(point)[8];
  expect(held).toContain(closest(far));
  expect(held).not.toContain(closest(moveBy(HERE, 30_000, 0)));
});

test("a leg over the antimeridian takes the short way", async () => {
  const line = [179.95, -179.95].map((lon) => ({ lat: -16.8, lon }));
  expect((await planned([line], 1)).tileCount).toBeLessThan(60);
});

test("it says whether the corridor is on the data, partly or not at all", async () => {
  const data: GeoBox = [-5.7, 31.15, -5.5, 31.25];
  expect(await plan([[HERE]], 5, TOPO, data)).toMatchObject({ leavesData: false });
  expect(await plan([[HERE]], 10, TOPO, data)).toMatchObject({ leavesData: true });
  expect(await plan([[HERE, moveBy(HERE, 0, 9000)]], 1, TOPO, data)).toMatchObject({ leavesData: true });
  expect(await plan([[moveBy(HERE, 0, 9000)]], 10, TOPO, data)).toBe("outside");
});

test("a line that runs round the world is refused, and one at the pole is outside", async () => {
  const line = [0, 120, -120, 0].map((lon) => ({ lat: 0, lon }));
  expect(await plan([line], 10)).toBe("tooLong");
  expect(await plan([[{ lat: 90, lon: 0 }]], 1, TOPO, [0, 0, 1, 1])).toBe("outside");
});

test("the estimate is each tile at its zoom's typical size, and the fonts once", async () => {
  const sizes = (bytes: number) => Object.fromEntries(Array.from({ length: 15 }, (_, z) => [z, bytes]));
  const metadata = { "offroad:tileBytes": { vector: sizes(10), terrain: sizes(10) }, "offroad:fonts": 7 };
  const corridor = await planned([[HERE, moveBy(HERE, 30_000, 30_000)]], 2, { ...TOPO, metadata });
  expect(corridor.estimateBytes).toBe(10 * corridor.tileCount + 7);
});

test("a provider's style gives its fonts and sprites, and one in an archive can't be stored", () => {
  const font = ["step", ["zoom"], ["literal", ["A", "B"]], 10, ["literal", ["C"]]];
  const layers = [{ id: "names", type: "symbol", layout: { "text-field": "x", "text-font": font } }];
  const { sharedUrls } = needsOf({ ...TOPO, layers, sprite: "https://maps.example/icons?key=1" })!;
  expect(sharedUrls).toHaveLength(2 * 256 + 4);
  expect(sharedUrls).toContain("https://maps.example/fonts/A,B/256-511.pbf");
  expect(sharedUrls).toContain("https://maps.example/icons@2x.png?key=1");
  expect(needsOf({ ...TOPO, sources: { all: { type: "vector", url: "pmtiles://world" } } })).toBeNull();
});
