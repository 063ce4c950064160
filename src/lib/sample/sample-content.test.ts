import { expect, it } from "vitest";

import { measureLine } from "@/lib/geo/polyline";
import { headingBetween, metresBetween, wrapDegrees } from "@/lib/geo/sphere";

import { sampleContent } from "./sample-content";
import { sampleAltitudeM } from "./sample-trail";

const { lines, waypoints } = sampleContent();
const [{ line, name }] = lines;
const points = Array.from(line.lat, (lat, i) => ({ lat, lon: line.lon[i] }));

it("is the same each time, and says that it is made up", () => {
  expect(sampleContent()).toEqual({ lines, waypoints });
  expect(name).toContain("made up");
});

it("climbs for 6 km on its own ground, never too steep to ride", () => {
  const { distanceM, ascentM } = measureLine(line);
  expect(distanceM).toBeCloseTo(6000, -1);
  expect(ascentM).toBeGreaterThan(200);
  expect([...line.altM]).toEqual(points.map(sampleAltitudeM));
  const steepestM = Math.max(...points.slice(1).map((_, i) => Math.abs(line.altM[i + 1] - line.altM[i])));
  expect(steepestM).toBeLessThan(3.5);
});

it("has hairpins", () => {
  const headings = points.slice(1).map((point, i) => headingBetween(points[i], point));
  const turnsBack = headings.slice(7).filter((heading, i) => Math.abs(wrapDegrees(heading - headings[i])) > 155);
  expect(turnsBack).toHaveLength(4);
});

it("meets its first hazard soon, but does not start inside it", () => {
  expect(metresBetween(points[0], waypoints[0])).toBeCloseTo(350, -1);
  expect(new Set(waypoints.map(({ category }) => category)).size).toBe(5);
});
