import { describe, expect, test } from "vitest";

import { distancesAlong, measureLine } from "@/lib/geo/polyline";
import { PolylineBuilder } from "@/lib/geo/polyline-builder";
import { metresBetween, moveBy } from "@/lib/geo/sphere";
import type { LatLon } from "@/types/geo";

import { cutFollowed, pieceAt, writeFollowed, writeRestOfPiece } from "./followed-shapes";
import { drawTrails, nearestTrails, planTrails } from "./trail-shapes";
import { ringChooser, writeRings } from "./waypoint-shapes";

const HOME = { lat: 38.5, lon: -109.6 };
const north = (metres: number) => moveBy(HOME, 0, metres);
const carryOn = async () => true;

function lineOf(...segments: LatLon[][]) {
  const builder = new PolylineBuilder();
  for (const segment of segments) {
    for (const { lat, lon } of segment) builder.add(lat, lon);
    builder.endSegment();
  }
  return builder.build();
}

/** No point of it can be dropped without a loss of 20 m. */
const zigzag = (points: number, from = HOME) =>
  lineOf(Array.from({ length: points }, (_, i) => moveBy(from, (i % 2) * 20, i * 5)));
const followedOf = (line) => ({ trailId: "a", reversed: false, line, alongM: distancesAlong(line) });
const linesIn = (text: string): number[][][] =>
  JSON.parse(text).features.flatMap(({ geometry }) => (geometry.type === "LineString" ? [geometry.coordinates] : []));
const drawnM = (text: string) =>
  linesIn(text).reduce((sum, line) => sum + measureLine(lineOf(line.map(([lon, lat]) => ({ lat, lon })))).distanceM, 0);

describe("the followed line", () => {
  const gapped = followedOf(lineOf([0, 600, 1200, 1500].map(north), [north(1800)], [2000, 2500].map(north)));
  const pieces = cutFollowed(gapped);

  test("is drawn whole, but not across its gaps", async () => {
    expect(drawnM(await writeFollowed(gapped, pieces, carryOn))).toBeCloseTo(2000, 0);
  });

  test("is gold from the rider to the end of their piece", () => {
    const rest = (doneM: number, atM: number) =>
      drawnM(writeRestOfPiece(gapped, pieces, { doneM, onLine: north(atM) }));
    expect([100, 1300, 1700, 2000].map((doneM) => pieceAt(gapped, pieces, doneM))).toEqual([0, 1, 2, 2]);
    expect(rest(100, 100)).toBeCloseTo(1100, 0);
    expect(rest(gapped.alongM[3], 1500)).toBeCloseTo(500, 0);
    expect(rest(2001, 2500)).toBe(0);
  });

  test("of 200,000 points sends the map about 200 of them on a fix", () => {
    const long = followedOf(zigzag(200_000));
    const onLine = { lat: long.line.lat[100_001], lon: long.line.lon[100_001] };
    const [rest] = linesIn(writeRestOfPiece(long, cutFollowed(long), { doneM: long.alongM[100_001], onLine }));
    expect(rest.length).toBeLessThanOrEqual(202);
  });

  test("does not run round the globe at the antimeridian", async () => {
    const crossing = followedOf(
      lineOf([
        { lat: -17, lon: 179.999 },
        { lat: -17, lon: -179.999 },
      ]),
    );
    const [line] = linesIn(await writeFollowed(crossing, cutFollowed(crossing), carryOn));
    expect(line.map(([lon]) => lon)).toEqual([179.999, 180.001]);
  });
});

describe("the visible trails", () => {
  async function draw(lines, texts = new Map(), breathe = carryOn) {
    const trails = lines.map((line, i) => ({ id: String(i), ...measureLine(line ?? zigzag(2)) }));
    const shown: string[] = [];
    const loaded: string[] = [];
    const loadLine = async (id: string) => (loaded.push(id), lines[id] ?? Promise.reject(new Error("Unreadable")));
    const plan = planTrails(trails, nearestTrails(trails, HOME));
    const unread = await drawTrails(plan, { texts, loadLine, breathe, show: (text) => shown.push(text) });
    return { shown, loaded, unread };
  }

  test("a thousand fill in over a few showings, the nearest first and in full, within the budget of points", async () => {
    const far = zigzag(1000, moveBy(HOME, 50_000, 0));
    const { shown } = await draw([...Array(999).fill(far), zigzag(1000)]);
    const all = linesIn(shown.at(-1));
    expect(shown.length).toBeLessThanOrEqual(11);
    expect(all).toHaveLength(1000);
    expect(all.slice(0, 12).map((line) => line.length)).toEqual(Array(12).fill(1000));
    expect(all.flat().length).toBeLessThan(280_000);
  });

  test("showing one more loads only that one, and hiding one loads none", async () => {
    const texts = new Map();
    await draw([zigzag(9), zigzag(9)], texts);
    expect((await draw([zigzag(9), zigzag(9), zigzag(9)], texts)).loaded).toEqual(["2"]);
    const { loaded, shown } = await draw([zigzag(9)], texts);
    expect([loaded, linesIn(shown.at(-1)).length]).toEqual([[], 1]);
  });

  test("one that can't be read is named, and the rest are drawn", async () => {
    const { unread, shown } = await draw([null, zigzag(9)]);
    expect([unread, linesIn(shown.at(-1)).length]).toEqual([["0"], 1]);
  });

  test("a drawing that is called off shows nothing", async () => {
    expect((await draw([zigzag(9000)], new Map(), async () => false)).shown).toEqual([]);
  });
});

describe("rings", () => {
  const waypoint = (northM: number, alertOn = true) => ({
    ...north(northM),
    alertOn,
    alertRadiusM: 200,
    category: "danger",
  });

  test("have the alert's radius, and only armed waypoints have one", () => {
    const { features } = JSON.parse(writeRings(ringChooser([waypoint(0), waypoint(900, false)])(HOME)));
    expect(features).toHaveLength(1);
    for (const [lon, lat] of features[0].geometry.coordinates[0])
      expect(metresBetween(HOME, { lat, lon })).toBeCloseTo(200, 0);
  });

  test("of 10,000 waypoints are drawn only near the view", () => {
    const chosen = ringChooser(Array.from({ length: 10_000 }, (_, i) => waypoint(i * 100)))(north(500_000));
    expect(chosen).toHaveLength(250);
    expect(Math.max(...chosen.map((ringed) => metresBetween(ringed, north(500_000))))).toBeLessThan(13_000);
  });
});
