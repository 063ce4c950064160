import { expect, test } from "vitest";

import { moveBy } from "@/lib/geo/sphere";

import { boxAround, moveToRider, moveToTarget, nextPose } from "./camera";

const HOME = { lat: 38.5, lon: -109.6 };
const CLEAR = { top: 100, height: 240, bottom: 300 };
const fix = (eastM: number, speedMps: number | null, headingDeg: number | null) => ({
  ...moveBy(HOME, eastM, 0),
  at: 0,
  accuracyM: 5,
  altM: null,
  speedMps,
  headingDeg,
});

test("the heading holds at a standstill", () => {
  const riding = nextPose(null, fix(0, 10, 45));
  expect(nextPose(riding, fix(3, 0.2, 300)).headingDeg).toBe(45);
});

test("with no heading from the phone, it comes from the path once that is long enough", () => {
  const poses = [0, 4, 8, 12].reduce(
    (all, eastM) => [...all, nextPose(all.at(-1) ?? null, fix(eastM, null, null))],
    [],
  );
  expect(poses.map((pose) => pose.headingDeg)).toEqual([null, null, null, expect.closeTo(90)]);
});

test("the rider is in the middle of the clear part north up, and low in it course up", () => {
  const pose = nextPose(null, fix(0, 10, 45));
  expect(moveToRider(pose, 14, false, CLEAR)).toMatchObject({ bearing: 0, padding: { top: 100, bottom: 300 } });
  expect(moveToRider(pose, 14, true, CLEAR)).toMatchObject({ bearing: 45, padding: { top: 220, bottom: 300 } });
});

test("a track of one point is given some ground around it, and margins never use up a small clear part", () => {
  const move = moveToTarget({ bounds: [10, 50, 10, 50] }, { top: 300, height: 56, bottom: 284 });
  expect(move.bounds[2] - move.bounds[0]).toBeCloseTo(0.004);
  expect(move.padding.top + move.padding.bottom).toBeLessThan(640);
});

test("boxes on both sides of the antimeridian are joined the short way", () => {
  expect(
    boxAround([
      [178, -18, 179, -17],
      [-179, -19, -178, -18],
    ]),
  ).toEqual([178, -19, 182, -17]);
});
