import { expect, test } from "vitest";

import { measureLine } from "@/lib/geo/polyline";
import { PolylineBuilder } from "@/lib/geo/polyline-builder";

import { sketchOf, sketchPath } from "./sketch-path";

function pathOf(...segments: number[][][]) {
  const builder = new PolylineBuilder();
  for (const points of segments) {
    for (const [lat, lon] of points) builder.add(lat, lon);
    builder.endSegment();
  }
  const line = builder.build();
  return sketchPath(sketchOf(line, measureLine(line).bounds));
}

test("north is up, and a gap between segments is not drawn", () => {
  const north = (...lats: number[]) => lats.map((lat) => [lat, 10]);
  expect(pathOf(north(0, 1), north(3, 4))).toBe("M31 62L31 47 M31 16L31 0");
});

test("a line across the antimeridian stays whole", () => {
  expect(pathOf([179, -180, -179].map((lon) => [0, lon]))).toBe("M0 31L31 31L62 31");
});

test("a single point is a dot in the middle", () => {
  expect(pathOf([[5, 5]])).toBe("M31 31L31 31");
});

test("a long line gives a short path", () => {
  const points = Array.from({ length: 50_000 }, (_, i) => [i / 1e5, Math.sin(i / 500) / 10]);
  expect(pathOf(points).split("L").length).toBeLessThanOrEqual(48);
});
