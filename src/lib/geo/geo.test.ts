import CheapRuler from "cheap-ruler";
import Flatbush from "flatbush";
import { describe, expect, it } from "vitest";

import type { LatLon } from "@/types/geo";

import { lineThrough, meander, seededNoise } from "../../../test/support/ride-simulator";
import { distancesAlong, measureLine } from "./polyline";
import { PolylineBuilder } from "./polyline-builder";
import { searchAround } from "./search-around";
import { headingBetween, metresBetween, metresToLeg, moveBy, offsetFrom, wrapDegrees } from "./sphere";

const pair = ({ lat, lon }: LatLon): [number, number] => [lon, lat];

// cheap-ruler works on the ellipsoid and we on a sphere, which differ by up to 0.6%.
const expectAgreement = (oursM: number, theirsM: number) =>
  expect(Math.abs(oursM - theirsM)).toBeLessThan(0.007 * theirsM + 0.5);

describe.each([
  { lat: 0, lon: 0 },
  { lat: 46, lon: 7 },
  { lat: -17, lon: 179.999 },
  { lat: 78, lon: -179.99 },
])("around %o", (origin) => {
  const ruler = new CheapRuler(origin.lat, "meters");
  const noise = seededNoise(1);
  const places = Array.from({ length: 100 }, () => moveBy(origin, 500 * noise(), 500 * noise()));

  it("agrees with cheap-ruler on distance, heading and distance to a leg", () => {
    places.slice(1).forEach((place, i) => {
      expectAgreement(metresBetween(origin, place), ruler.distance(pair(origin), pair(place)));
      expect(
        Math.abs(wrapDegrees(headingBetween(origin, place) - ruler.bearing(pair(origin), pair(place)))),
      ).toBeLessThan(0.3);
      expectAgreement(
        metresToLeg(origin, places[i], place),
        ruler.pointToSegmentDistance(pair(origin), pair(places[i]), pair(place)),
      );
    });
  });

  it("agrees with cheap-ruler on a line's length", () => {
    const line = lineThrough([meander(1, 500)], origin);
    expectAgreement(
      measureLine(line).distanceM,
      ruler.lineDistance(Array.from(line.lat, (lat, i) => [line.lon[i], lat])),
    );
  });

  it("undoes moveBy with offsetFrom", () => {
    expect(offsetFrom(origin, moveBy(origin, -700, 250))).toEqual([expect.closeTo(-700), expect.closeTo(250)]);
  });

  it("finds every indexed place within reach", () => {
    const index = new Flatbush(places.length);
    for (const { lat, lon } of places) index.add(lon, lat, lon, lat);
    index.finish();
    const within = places.flatMap((place, i) => (metresBetween(origin, place) <= 600 ? [i] : []));
    const found = searchAround(index, origin, 600);
    expect(found).toEqual(expect.arrayContaining(within));
    expect(found.length).toBeLessThan(places.length);
  });
});

describe("measureLine", () => {
  function ascentOf(...segments: number[][]) {
    const builder = new PolylineBuilder();
    for (const altitudes of segments) {
      for (const altM of altitudes) builder.add(0, 0, altM);
      builder.endSegment();
    }
    return measureLine(builder.build()).ascentM;
  }

  it("counts no distance in a gap", () => {
    const line = lineThrough([
      [
        [0, 0],
        [0, 100],
      ],
      [
        [0, 900],
        [0, 950],
      ],
    ]);
    expect(Array.from(distancesAlong(line), Math.round)).toEqual([0, 100, 100, 150]);
  });

  it("counts only rises of more than 3 m, however slow", () => {
    expect(ascentOf([10, 13, 10, 13, 10])).toBe(0);
    expect(ascentOf([10, 11, 12, NaN, 13, 14, 12, 15])).toBe(5);
    expect(ascentOf([10, 20, 5, 9])).toBe(14);
  });

  it("counts no ascent between segments", () => expect(ascentOf([0, 5], [100, 105])).toBe(10));

  it("bounds a line across the antimeridian the short way", () => {
    const builder = new PolylineBuilder();
    builder.add(1, -179);
    builder.add(2, 179);
    expect(measureLine(builder.build()).bounds).toEqual([179, 1, 181, 2]);
  });
});
