import { describe, expect, test } from "vitest";

import { OPEN_GATE } from "@/lib/ride/gate";

import { emergencyNumberOf, toDialled } from "./emergency-number";
import { sosMessage } from "./message";
import { likeliestFix } from "./position";

const NOW = Date.UTC(2026, 5, 1, 9, 30);
const fix = (ageSec: number, accuracyM = 7.2) => ({
  lat: -24.123456,
  lon: 15.5,
  at: NOW - ageSec * 1000,
  accuracyM,
  speedMps: null,
  headingDeg: null,
  altM: null,
});

describe("the message", () => {
  test("gives position, accuracy, time and a map link", () => {
    expect(sosMessage(fix(0), NOW)).toBe(
      "SOS – need help at -24.12346,15.50000 (±8 m) 2026-06-01 09:30 UTC https://www.openstreetmap.org/?mlat=-24.12346&mlon=15.50000",
    );
  });

  test.each([
    [40, "09:29 UTC (last known, 40 sec old)"],
    [5400, "08:00 UTC (last known, 90 min old)"],
    [5 * 3600, "04:30 UTC (last known, 5 h old)"],
    [3 * 86_400, "05-29 09:30 UTC (last known, 3 d old)"],
  ])("says that a position %i s old is the last known", (ageSec, time) => {
    expect(sosMessage(fix(ageSec), NOW)).toContain(`${time} https://`);
  });

  test("says so when there never was a position", () => {
    expect(sosMessage(null, NOW)).toBe("SOS – need help at unknown position (no GPS fix) 2026-06-01 09:30 UTC");
  });
});

test.each([
  ["nothing when nothing is known", null, null, null, null],
  ["a coarse position over none", null, null, fix(0, 3000), fix(0, 3000)],
  ["a coarse position over one an hour old", fix(3600), null, fix(0, 3000), fix(0, 3000)],
  ["a recent satellite fix over a cell tower's", fix(20), null, fix(0, 3000), fix(20)],
  ["the first fix after a gap", fix(600), fix(1), null, fix(1)],
  ["a confirmed fix over a sudden jump", fix(1), fix(0), fix(0), fix(1)],
])("the position sent is %s", (_, trusted, suspect, lastKnown, chosen) => {
  expect(likeliestFix({ ...OPEN_GATE, trusted, suspect }, lastKnown, NOW)).toEqual(chosen);
});

test("the emergency number is the region's, else 112", () => {
  expect(["US", "AU", "GB", "DE", "419", null].map(emergencyNumberOf).join(" ")).toBe("911 000 999 112 112 112");
  expect(["MA", "NA", "MN", "UZ"].map(emergencyNumberOf).join(" ")).toBe("177 10111 102 02");
});

test("a typed emergency number keeps its leading zeros and holds nothing but digits", () => {
  expect(["000", " +1 (202) 555-0123", "1", "112#", "help"].map(toDialled)).toEqual([
    "000",
    "+12025550123",
    null,
    null,
    null,
  ]);
});
