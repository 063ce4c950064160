import CheapRuler from "cheap-ruler";
import { describe, expect, it } from "vitest";

import { metresBetween, moveBy } from "@/lib/geo/sphere";
import type { LatLon, Polyline } from "@/types/geo";

import {
  asLogged,
  circuit,
  HOME,
  lineThrough,
  meander,
  seededNoise,
  thereAndBack,
} from "../../../test/support/ride-simulator";
import { buildCourse, type Course, passesNear, placeAt } from "./course";
import { START_FOLLOWING, stepFollow } from "./follower";
import { previewFix } from "./preview-fixes";

function offTrackM(course: Course, point: LatLon) {
  const fix = { ...point, at: 0, accuracyM: 5, speedMps: null, headingDeg: null, altM: null };
  return stepFollow(START_FOLLOWING, fix, course).progress!.offTrackM;
}

function byCheapRuler(line: Polyline, point: LatLon) {
  const points = Array.from(line.lat, (lat, i): [number, number] => [line.lon[i], lat]);
  const [lon, lat] = new CheapRuler(point.lat, "meters").pointOnLine(points, [point.lon, point.lat]).point;
  return metresBetween(point, { lat, lon });
}

const gapped = lineThrough([
  [
    [0, 0],
    [1000, 0],
  ],
  [[1500, 300]],
  [
    [2000, 0],
    [2500, 0],
  ],
]);

describe("the distance off track", () => {
  it.each([
    ["a logged trail", asLogged(meander(1, 3000), 1), HOME, 0.5],
    ["a dense trail", meander(2, 20_000, 0.2), HOME, 0.5],
    ["legs of 9 km", meander(3, 5, 9000), HOME, 0.5],
    ["a trail over the antimeridian", meander(4, 500), { lat: -17, lon: 179.98 }, 0.5],
    ["a trail at 80° north", meander(5, 500), { lat: 80, lon: 20 }, 0.5],
    ["ten logged laps", asLogged(circuit(10), 6), HOME, 0.5],
    ["a hundred logged laps", asLogged(circuit(100), 7), HOME, 2.5],
  ] as const)("agrees with cheap-ruler on %s", (_, path, origin, withinM) => {
    const line = lineThrough([path], origin);
    const course = buildCourse(line, false);
    const noise = seededNoise(9);
    for (let i = 0; i < 200; i++) {
      const asideM = [3, 30, 300, 3000][i % 4];
      const point = moveBy(placeAt(course, (course.lengthM * i) / 200), asideM * noise(), asideM * noise());
      const expectedM = byCheapRuler(line, point);
      expect(Math.abs(offTrackM(course, point) - expectedM)).toBeLessThan(withinM + 0.003 * expectedM);
    }
  });

  it.each([
    { lat: 35, lon: -1 },
    { lat: 26.6, lon: -3.5 },
    { lat: -30, lon: 150 },
  ])("is the great-circle distance from %o", (point) => {
    const line = lineThrough([meander(1, 20_000)]);
    const leastM = Math.min(...line.lat.map((lat, i) => metresBetween(point, { lat, lon: line.lon[i] })));
    expect(offTrackM(buildCourse(line, false), point) / leastM).toBeCloseTo(1, 2);
  });

  it("leaves gaps out and counts a one-point segment", () => {
    const course = buildCourse(gapped, false);
    expect(offTrackM(course, moveBy(HOME, 1200, 0))).toBeCloseTo(200, 0);
    expect(offTrackM(course, moveBy(HOME, 1500, 290))).toBeCloseTo(10, 0);
  });
});

describe("buildCourse", () => {
  it("reverses the segments with the points, and leaves the source alone", () => {
    const course = buildCourse(
      lineThrough([
        [
          [0, 0],
          [100, 0],
          [300, 0],
        ],
        [[900, 0]],
      ]),
      true,
    );
    expect([...course.line.segmentStarts]).toEqual([0, 1]);
    expect(Array.from(course.alongM, Math.round)).toEqual([0, 0, 200, 300]);
    expect(buildCourse(gapped, true).line.lon[0]).toBe(gapped.lon.at(-1));
    expect(gapped.lon[0]).toBe(HOME.lon);
  });
});

describe("placeAt", () => {
  it.each([
    [-5, 0],
    [400, 400],
    [1001, 2001],
    [9999, 2500],
  ])("puts %i m along at %i m east, never in a gap", (atM, eastM) => {
    expect(metresBetween(placeAt(buildCourse(gapped, false), atM), moveBy(HOME, eastM, 0))).toBeLessThan(0.1);
  });
});

describe("passesNear", () => {
  const passes = (line: Polyline, east: number, north: number, reachM: number) =>
    passesNear(buildCourse(line, false), moveBy(HOME, east, north), reachM).map(Math.round);
  const outAndBack = lineThrough([
    thereAndBack([
      [0, 0],
      [3000, 0],
    ]),
  ]);

  it("gives each pass at its nearest", () => expect(passes(outAndBack, 1000, 50, 200)).toEqual([1000, 5000]));
  it("gives one pass where the line stays within reach", () =>
    expect(passes(outAndBack, 2900, 0, 200)).toHaveLength(1));
  it("gives none out of reach", () => expect(passes(outAndBack, 1000, 201, 200)).toEqual([]));
  it("gives none in a gap", () => expect(passes(gapped, 1250, 150, 100)).toEqual([]));
  it("gives one for each lap", () => expect(passes(lineThrough([circuit(30)]), 720, 0, 50)).toHaveLength(30));
});

describe("previewFix", () => {
  const course = buildCourse(
    lineThrough([
      [
        [0, 0],
        [105, 0],
      ],
    ]),
    false,
  );

  it("rides at 40 km/h, facing along the course", () => {
    const fix = previewFix(course, 9, 5000)!;
    expect(metresBetween(HOME, fix)).toBeCloseTo(100, 1);
    expect(fix).toMatchObject({ at: 14_000, headingDeg: expect.closeTo(90) });
  });

  it("reaches the very end, then stops", () => {
    expect(metresBetween(HOME, previewFix(course, 10, 0)!)).toBeCloseTo(105, 1);
    expect(previewFix(course, 11, 0)).toBeNull();
  });
});
