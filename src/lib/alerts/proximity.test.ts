import { describe, expect, it } from "vitest";

import { hazardAt, spot, TestRide } from "@test/support/test-ride";

const ditch = hazardAt("Ditch", 0, 0);
const rock = hazardAt("Rock", 15, 0, { alertRadiusM: 20 });

describe("an alert", () => {
  it("fires at the first fix inside the radius, and not before", async () => {
    const ride = await TestRide.start([ditch]);
    await ride.driveTo([0, -201]);
    expect(ride.alerts).toEqual([]);
    await ride.report(0, -199);
    expect(ride.alerts).toEqual(["Ditch"]);
  });

  it.each([
    [295, 1],
    [310, 2],
  ])("after leaving to %i m and coming back has fired %i times", async (leftToM, times) => {
    const ride = await TestRide.start([ditch]);
    await ride.driveTo([0, leftToM]);
    await ride.driveTo([0, 0]);
    expect(ride.alerts).toHaveLength(times);
  });

  it("fires once for a rider who starts inside", async () => {
    const ride = await TestRide.start([ditch], [0, 50]);
    await ride.stand(30);
    expect(ride.alerts).toEqual(["Ditch"]);
  });

  it("catches a 20 m radius that lies between two fixes at 190 km/h", async () => {
    const ride = await TestRide.start([rock], [0, -556.5]);
    await ride.driveTo([0, 556.5], 53);
    expect(ride.alerts).toEqual(["Rock"]);
  });

  it.each([
    [5, ["Rock"]],
    [7, []],
  ])("across a dropout of %i s gives %j", async (gapS, alerts) => {
    const ride = await TestRide.start([rock]);
    await ride.driveTo([0, -10 * gapS], 20);
    ride.now += 1000 * (gapS - 1);
    await ride.report(0, 10 * gapS, { speedMps: 20 });
    expect(ride.alerts).toEqual(alerts);
  });

  it("draws the path past one poor fix between two good ones", async () => {
    const ride = await TestRide.start([rock]);
    await ride.driveTo([0, -30], 30);
    await ride.report(0, 0, { speedMps: 30, accuracyM: 60 });
    expect(ride.alerts).toEqual([]);
    await ride.report(0, 30, { speedMps: 30 });
    expect(ride.alerts).toEqual(["Rock"]);
  });

  it.each([
    [200, 200, 1],
    [200, 201, 0],
    [20, 30, 1],
    [20, 31, 0],
    [2000, 1500, 0],
  ])("with a radius of %i m and an accuracy of %i m fires %i times", async (alertRadiusM, accuracyM, times) => {
    const ride = await TestRide.start([{ ...ditch, alertRadiusM }], [0, 0]);
    await ride.stand(5, { accuracyM });
    expect(ride.alerts).toHaveLength(times);
  });

  it("is not re-armed by a fix that may still be inside the ring", async () => {
    const ride = await TestRide.start([ditch]);
    await ride.driveTo([0, 340], 10, { accuracyM: 45 });
    await ride.driveTo([0, 0], 10, { accuracyM: 45 });
    expect(ride.alerts).toEqual(["Ditch"]);
  });

  it("is not re-armed by the drift of a phone parked beside a small radius", async () => {
    const ride = await TestRide.start([{ ...ditch, alertRadiusM: 20 }], [0, 15]);
    for (const northM of [15, 15, 25, 35, 43, 35, 25, 15]) await ride.report(0, northM, { accuracyM: 8 });
    expect(ride.alerts).toEqual(["Ditch"]);
  });

  it.each([
    ["a cell-tower fix", [900, 0], { accuracyM: 1500 }],
    ["a wild jump", [900, 0], {}],
    ["a fix with no accuracy", [900, 0], { accuracyM: 0 }],
    ["a fix from the past", [900, 0], { at: 1 }],
    ["a fix from next week", [900, 0], { at: Date.UTC(2026, 4, 16) }],
    ["a fix with no position", [NaN, NaN], {}],
  ])("is neither fired nor re-armed by %s, and still works after it", async (_, place, fields) => {
    const ride = await TestRide.start([ditch, hazardAt("Cliff", 900, 0)]);
    await ride.driveTo([0, 0]);
    await ride.report(...place, fields);
    await ride.stand(5);
    expect(ride.alerts).toEqual(["Ditch"]);
    await ride.driveTo([900, 0]);
    expect(ride.alerts).toEqual(["Ditch", "Cliff"]);
  });

  it("is not fired by a short jump of a parked phone that reports no speed", async () => {
    const ride = await TestRide.start([rock], [15, -80]);
    await ride.stand(5, { speedMps: null });
    await ride.report(15, 0);
    await ride.stand(5, { speedMps: null });
    expect(ride.alerts).toEqual([]);
  });

  it("is neither fired nor blinded by a wild first fix", async () => {
    const ride = await TestRide.start([ditch, hazardAt("Cliff", 40_000, 0)], [0, -250]);
    await ride.report(40_000, 0);
    await ride.driveTo([0, -190]);
    expect(ride.alerts).toEqual(["Ditch"]);
  });

  it("still fires after the phone's clock is set back an hour", async () => {
    const ride = await TestRide.start([ditch]);
    await ride.driveTo([0, -400]);
    ride.now -= 3600_000;
    await ride.driveTo([0, 0]);
    expect(ride.alerts).toEqual(["Ditch"]);
  });

  it("counts hidden waypoints, and not those switched off", async () => {
    const ride = await TestRide.start([
      { ...ditch, visible: false },
      { ...rock, alertOn: false },
    ]);
    await ride.driveTo([0, 100]);
    expect(ride.alerts).toEqual(["Ditch"]);
  });
});

describe("a waypoint that changes", () => {
  it("waits, when made where the rider stands, until they have left and come back", async () => {
    const ride = await TestRide.start([], [0, 0]);
    await ride.stand(3);
    await ride.session.setWaypoints([{ ...ditch, sourceFile: null }]);
    await ride.launch();
    await ride.driveTo([0, 400]);
    expect(ride.alerts).toEqual([]);
    await ride.driveTo([0, 0]);
    expect(ride.alerts).toEqual(["Ditch"]);
  });

  it("fires when it is imported around the rider, or pinned ahead of them", async () => {
    const ride = await TestRide.start([], [0, 0]);
    await ride.stand(3);
    await ride.session.setWaypoints([ditch, hazardAt("Pin", 0, 250, { sourceFile: null })]);
    await ride.driveTo([0, 100]);
    expect(ride.alerts).toEqual(["Ditch", "Pin"]);
  });

  it("fires on the next fix when widened over the rider", async () => {
    const ride = await TestRide.start([ditch], [0, -400]);
    await ride.stand(3);
    await ride.session.setWaypoints([{ ...ditch, alertRadiusM: 500 }]);
    await ride.stand(1);
    expect(ride.alerts).toEqual(["Ditch"]);
  });

  it.each([
    [20, 1],
    [250, 2],
  ])("when moved %i m from a rider who has heard it fires %i times in all", async (movedM, times) => {
    const ride = await TestRide.start([ditch]);
    await ride.driveTo([0, 0]);
    await ride.session.setWaypoints([{ ...ditch, ...spot(0, movedM) }]);
    await ride.driveTo([0, movedM]);
    expect(ride.alerts).toHaveLength(times);
  });
});

describe("what has fired", () => {
  const road = [
    [0, -600],
    [0, 600],
  ];

  it("survives a kill, reversing and changing track", async () => {
    const ride = await TestRide.start([ditch]);
    await ride.follow(road);
    await ride.driveTo([0, -100]);
    await ride.launch();
    await ride.stand(3);
    await ride.session.reverse();
    await ride.stand(3);
    await ride.follow(road, "another");
    await ride.driveTo([0, 100]);
    expect(ride.alerts).toEqual(["Ditch"]);
  });

  it.each([
    [2, 1],
    [10, 2],
  ])("after %i hours with the app closed has fired %i times", async (hours, times) => {
    const ride = await TestRide.start([ditch]);
    await ride.driveTo([0, -100]);
    ride.now += hours * 3600_000;
    await ride.launch();
    await ride.stand(3);
    expect(ride.alerts).toHaveLength(times);
  });

  it("stays silent through a night parked inside, and fires once on setting off", async () => {
    const ride = await TestRide.start([ditch]);
    await ride.driveTo([0, -100]);
    for (let minute = 0; minute < 9 * 60; minute++) {
      ride.now += 58_000;
      await ride.stand(1);
    }
    expect(ride.alerts).toHaveLength(1);
    await ride.driveTo([0, 100]);
    expect(ride.alerts).toHaveLength(2);
  });
});
