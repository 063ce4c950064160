import { expect, test } from "vitest";

import type { Trail } from "@/types/library";

import { trailFigures } from "./figures";

const labels = (ascentM: number) =>
  trailFigures({ distanceM: 900, ascentM, pointCount: 2, segmentCount: 1 } as Trail, "metric").map(([label]) => label);

test("a line with no altitudes shows no ascent", () => {
  expect(labels(0)).toEqual(["Distance", "Points", "Segments"]);
  expect(labels(40)).toEqual(["Distance", "Ascent", "Points", "Segments"]);
});
