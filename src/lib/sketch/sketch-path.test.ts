import { expect, test } from "vitest";

import { measureLine } from "@/lib/geo/polyline";
import { PolylineBuilder } from "@/lib/geo/polyline-builder";

import { sketchPath } from "./sketch-path";

function sketchOf(...segments: number[][][]) {
  const builder = new PolylineBuilder();
  for (const points of segments) {
    for (const [lat, lon] of points) builder.add(lat, lon);
    builder.endSegment();
  }
  const line = builder.build();
  return sketchPath(line, measureLine(line).bounds);
}

test("north is up, and a gap between segments is not drawn", () => {
  const north = (...lats: number[]) => lats.map((lat) => [lat, 10]);
  expect(sketchOf(north(0, 1), north(3, 4))).toBe("M50.0 100.0L50.0 75.0M50.0 25.0L50.0 0.0");
});

test("a line across the antimeridian stays whole", () => {
  expect(sketchOf([179, -180, -179].map((lon) => [0, lon]))).toBe("M0.0 50.0L50.0 50.0L100.0 50.0");
});

test("a single point is a dot in the middle", () => {
  expect(sketchOf([[5, 5]])).toBe("M50.0 50.0L50.0 50.0");
});

test("a long line gives a short path", () => {
  const points = Array.from({ length: 50_000 }, (_, i) => [i / 1e5, Math.sin(i / 500) / 10]);
  expect(sketchOf(points).split("L").length).toBeLessThan(200);
});
