import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import type { Waypoint } from "@/types/library";
import type { Units } from "@/types/settings";

import { writeRadiusTime } from "./radius-time";
import { waypointEditSchema, type WaypointFields, waypointFields } from "./waypoint-form";

const village: Waypoint = {
  id: "village",
  lat: 31,
  lon: -7,
  name: "Village",
  category: "speedLimit",
  description: "Children",
  photoFile: "sign.jpg",
  audioFile: null,
  alertRadiusM: 200,
  alertOn: true,
  speedLimitKmh: 50,
  trackId: null,
  sourceFile: null,
  visible: true,
};

const edit = (change: Partial<WaypointFields>, units: Units = "metric", original = village) =>
  waypointEditSchema(original, units).safeParse({ ...waypointFields(original, units), ...change });

describe("editing a waypoint", () => {
  test("saving untouched fields changes nothing, in either units", () => {
    const radii = fc.double({ min: 20, max: 2000, noNaN: true });
    const limits = fc.option(fc.double({ min: 1, max: 400, noNaN: true }));
    fc.assert(
      fc.property(radii, limits, fc.constantFrom("metric", "imperial"), (alertRadiusM, speedLimitKmh, units) => {
        const waypoint = { ...village, alertRadiusM, speedLimitKmh };
        expect(edit({}, units, waypoint).data).toEqual({ waypoint, newPhoto: null });
      }),
    );
  });

  test("typed numbers take a decimal comma and the rider's units", () => {
    expect(edit({ radius: "120,5", limit: "30" }).data?.waypoint).toMatchObject({
      alertRadiusM: 120.5,
      speedLimitKmh: 30,
    });
    const imperial = edit({ radius: "1000", limit: "25" }, "imperial").data?.waypoint;
    expect(imperial?.alertRadiusM).toBeCloseTo(304.8);
    expect(imperial?.speedLimitKmh).toBeCloseTo(40.23);
  });

  test("the limits that the error names are accepted, and stay within 20 to 2000 m", () => {
    expect(edit({ radius: "65" }, "imperial").error?.issues[0].message).toBe(
      "Enter a distance from 66\u00a0ft to 6,562\u00a0ft.",
    );
    expect(edit({ radius: "66" }, "imperial").data?.waypoint.alertRadiusM).toBeCloseTo(20.1, 1);
    expect(edit({ radius: "6562" }, "imperial").data?.waypoint.alertRadiusM).toBe(2000);
  });

  test.each(["", "19", "2001", "-200", "far"])("a radius of %j is refused", (radius) => {
    expect(edit({ radius }).error?.issues.map((issue) => issue.path)).toEqual([["radius"]]);
  });

  test("only a speed limit has a limit, and it may be left out", () => {
    expect(edit({ limit: "fast" }).error?.issues.map((issue) => issue.path)).toEqual([["limit"]]);
    expect(edit({ limit: "" }).data?.waypoint.speedLimitKmh).toBeNull();
    expect(edit({ limit: "fast", category: "camp" }).data?.waypoint.speedLimitKmh).toBeNull();
  });

  test("a photo is replaced or removed", () => {
    const photo = { uri: "file:///cache/new.jpg", extension: "jpg" };
    expect(edit({ photo }).data).toMatchObject({ waypoint: { photoFile: null }, newPhoto: photo });
    expect(edit({ photo: null }).data).toMatchObject({ waypoint: { photoFile: null }, newPhoto: null });
  });
});

test("a radius is told as time", () => {
  expect(writeRadiusTime(200, "metric")).toBe("9\u00a0s at 80\u00a0km/h");
  expect(writeRadiusTime(20, "imperial")).toBe("0.9\u00a0s at 50\u00a0mph");
});
