import { expect, it } from "vitest";

import { hazardAt, TestRide } from "@test/support/test-ride";

import { RideViewer } from "./view";

const road = [
  [0, -600],
  [0, 3000],
];
const named = (it) => it && [it.waypoint.name, Math.round(it.distanceM)];

async function watched(waypoints) {
  const [ride, viewer] = [await TestRide.start(waypoints), new RideViewer()];
  const view = () => viewer.viewOf(ride.session.state, ride.session.world, ride.session.waypoints);
  return { ride, view, dismiss: () => viewer.dismissHazard(ride.session.state, ride.session.world) };
}

it("shows a danger before a nearer camp, with a live distance, until it is dismissed or passed", async () => {
  const { ride, view, dismiss } = await watched([
    hazardAt("Camp", 0, -50, { category: "camp" }),
    hazardAt("Ditch", 0, 0),
  ]);
  await ride.driveTo([0, -150]);
  expect(named(view().hazard)).toEqual(["Ditch", 150]);
  await ride.driveTo([0, -100]);
  expect(named(view().hazard)).toEqual(["Ditch", 100]);
  dismiss();
  expect(named(view().hazard)).toEqual(["Camp", 50]);
  await ride.driveTo([0, 20]);
  expect(view().hazard).toBeNull();
});

it("lists the next waypoint and the next three hazards on the track, in the direction of travel", async () => {
  const onRoad = [400, 800, 1200, 1600].map((northM) => hazardAt(`At ${northM}`, 5, northM));
  const { ride, view } = await watched([
    ...onRoad,
    hazardAt("Aside", 150, 500),
    hazardAt("Gate", 0, 100, { alertOn: false }),
  ]);
  await ride.follow(road);
  await ride.driveTo([0, 0]);
  expect(view().ahead.map(named)).toEqual([
    ["Gate", 100],
    ["At 400", 400],
    ["At 800", 800],
    ["At 1200", 1200],
  ]);
  await ride.driveTo([0, 1000]);
  await ride.driveTo([0, 900]);
  expect(view().ahead.map(({ waypoint }) => waypoint.name)).toEqual(["At 800", "At 400"]);
});

it("keeps the followed line between fixes, and shows no position from before a restart", async () => {
  const { ride, view } = await watched([]);
  await ride.follow(road);
  await ride.driveTo([0, -500]);
  const { followed } = view();
  await ride.driveTo([0, -400]);
  expect(view().followed).toBe(followed);
  await ride.launch();
  await ride.silence(30);
  expect(view()).toMatchObject({ fix: null, signal: "lost" });
});
