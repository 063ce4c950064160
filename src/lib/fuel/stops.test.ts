import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { buildCourse, placeAt } from "@/lib/follow/course";
import { metresBetween, metresToLeg, moveBy } from "@/lib/geo/sphere";
import type { FuelPlan, FuelStop } from "@/types/plan";
import { HOME, lineThrough, meander } from "@test/support/ride-simulator";

import { chooseStops, placeStations } from "./stops";
import type { Vehicle } from "./vehicle";

const HALF_FULL = { rangeKm: 300, fuelPct: 50, reservePct: 15 };

function station(alongKm: number, offRouteM = 0): FuelStop {
  return { id: `${alongKm}/${offRouteM}`, name: "", source: "", ...HOME, alongM: alongKm * 1000, offRouteM };
}

function outline(lengthKm: number, stations: FuelStop[], vehicle = HALF_FULL) {
  const { fuelStops, fuelOutcome } = chooseStops(lengthKm * 1000, stations, vehicle);
  return [...fuelStops.map(({ alongM }) => alongM / 1000), fuelOutcome];
}

describe("with 105 km in the tank and 255 km after a refill", () => {
  test("a route of 105 km needs no stop, and a longer one does", () => {
    expect(outline(105, [station(50)])).toEqual(["reachesEnd"]);
    expect(outline(105.001, [station(50)])).toEqual([50, "reachesEnd"]);
  });

  test("the ride to the station counts", () => {
    expect(outline(200, [station(102, 3000)])).toEqual([102, "reachesEnd"]);
    expect(outline(200, [station(102, 3001)])).toEqual(["runsOut"]);
  });

  test("the ride back to the route counts", () => {
    expect(outline(352, [station(100, 3000)])).toEqual([100, "reachesEnd"]);
    expect(outline(353, [station(100, 3000)])).toEqual([100, "runsOut"]);
  });

  test("the nearest wins, but within 200 m of the route the furthest along does", () => {
    expect(outline(200, [station(20, 0), station(90, 201)])).toEqual([20, "reachesEnd"]);
    expect(outline(200, [station(20, 0), station(90, 200)])).toEqual([90, "reachesEnd"]);
  });

  test("it repeats with a full tank", () => {
    const stations = [100, 300, 350, 360, 600].map((km) => station(km));
    expect(outline(700, stations)).toEqual([100, 350, 600, "reachesEnd"]);
  });
});

test("a tank under its reserve reaches no station", () => {
  expect(outline(10, [station(1)], { ...HALF_FULL, fuelPct: 10 })).toEqual(["runsOut"]);
});

/** Rides the route with a fuel gauge, and weighs every station at each step. */
function bruteForce(lengthM: number, stations: FuelStop[], { rangeKm, fuelPct, reservePct }: Vehicle): FuelPlan {
  const fullM = (rangeKm * 1000 * (100 - reservePct)) / 100;
  let [atM, leftM] = [0, Math.max(0, (rangeKm * 1000 * (fuelPct - reservePct)) / 100)];
  const fuelStops: FuelStop[] = [];
  while (lengthM - atM > leftM) {
    const open = stations.filter(({ alongM, offRouteM }) => {
      const leftAtTurnM = leftM - (alongM - atM);
      return alongM >= atM && offRouteM <= leftAtTurnM && fullM - offRouteM > leftAtTurnM;
    });
    if (open.length === 0) return { fuelStops, fuelOutcome: "runsOut" };
    const nearestM = Math.min(...open.map(({ offRouteM }) => offRouteM));
    const equals = open.filter(({ offRouteM }) => offRouteM <= Math.max(200, nearestM));
    const stop = equals.find(({ alongM }) => equals.every((other) => other.alongM <= alongM))!;
    fuelStops.push(stop);
    [atM, leftM] = [stop.alongM, fullM - stop.offRouteM];
  }
  return { fuelStops, fuelOutcome: "reachesEnd" };
}

test("the stops are those of a brute-force ride", () => {
  const whole = (min: number, max: number) => fc.integer({ min, max });
  const vehicles = fc.record({ rangeKm: whole(20, 400), fuelPct: whole(0, 100), reservePct: whole(0, 50) });
  const offsets = fc.oneof(whole(0, 400), whole(0, 5000), fc.constantFrom(200, 201, 1000));
  const spots = fc.array(fc.tuple(whole(0, 500), offsets), { maxLength: 80, size: "max" });
  fc.assert(
    fc.property(whole(1, 500), spots, vehicles, (lengthKm, found, vehicle) => {
      const stations = found.filter(([km]) => km <= lengthKm).map(([km, offM]) => station(km, offM));
      expect(chooseStops(lengthKm * 1000, stations, vehicle)).toEqual(bruteForce(lengthKm * 1000, stations, vehicle));
    }),
    { numRuns: 3000 },
  );
});

test("each station within 5 km is placed at its nearest point of the route, as a scan of every leg finds it", () => {
  const spots = fc.tuple(fc.nat(399), fc.integer({ min: -7000, max: 7000 }), fc.integer({ min: -7000, max: 7000 }));
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1000 }), spots, (seed, [index, eastM, northM]) => {
      const line = lineThrough([meander(seed, 400, 100)]);
      const points = Array.from(line.lat, (lat, i) => ({ lat, lon: line.lon[i] }));
      const place = moveBy(points[index], eastM, northM);
      const trueM = Math.min(...points.slice(1).map((point, i) => metresToLeg(place, points[i], point)));
      const slackM = 1 + 0.005 * trueM;
      fc.pre(Math.abs(trueM - 5000) > slackM);
      const placed = placeStations(line, [{ id: "a", name: "", source: "", ...place }]);
      expect(placed).toHaveLength(trueM < 5000 ? 1 : 0);
      for (const { alongM, offRouteM } of placed) {
        expect(Math.abs(offRouteM - trueM)).toBeLessThan(slackM);
        expect(Math.abs(metresBetween(place, placeAt(buildCourse(line, false), alongM)) - trueM)).toBeLessThan(slackM);
      }
    }),
    { numRuns: 300 },
  );
});
