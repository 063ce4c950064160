import * as fc from "fast-check";
import { expect, it } from "vitest";

import { DAWN, hazardAt, TestRide } from "@test/support/test-ride";

/** The oracle is flat and samples the path, so a ride that comes this near to a limit proves nothing. */
const TOO_CLOSE_M = 0.15;

const hazards = fc.array(
  fc.record({
    east: fc.integer({ min: -250, max: 250 }),
    north: fc.integer({ min: -250, max: 250 }),
    radius: fc.oneof(fc.integer({ min: 20, max: 60 }), fc.integer({ min: 20, max: 400 })),
  }),
  { minLength: 1, maxLength: 5 },
);

const moves = fc.array(
  fc.record({
    turn: fc.integer({ min: -90, max: 90 }),
    speed: fc.integer({ min: 2, max: 53 }),
    seconds: fc.constantFrom(1, 1, 1, 1, 1, 2, 5, 8),
    accuracy: fc.constantFrom(4, 4, 4, 10, 28, 45, 120),
    then: fc.constantFrom("deliver", "deliver", "batch", "batch", "batch", "restart", "redeliver", "tower"),
  }),
  { minLength: 30, maxLength: 90 },
);

function walk(steps) {
  let [east, north, heading, second] = [0, 0, 0, 0];
  return steps.map((step) => {
    const far = Math.hypot(east, north) > 450;
    heading = (far ? Math.atan2(-east, -north) : heading) + (step.turn * Math.PI) / (far ? 720 : 180);
    east += step.speed * step.seconds * Math.sin(heading);
    north += step.speed * step.seconds * Math.cos(heading);
    return { ...step, east, north, second: (second += step.seconds) };
  });
}

/** The rule as the rider is promised it, with no index, no state but one flag, and the path sampled finely. */
function secondsOfAlerts(path, { east, north, radius }) {
  const from = (point) => Math.hypot(point.east - east, point.north - north);
  const within = (distance, limit) => (fc.pre(Math.abs(distance - limit) > TOO_CLOSE_M), distance <= limit);
  const good = (point) => point.accuracy <= Math.max(radius, 30);
  const seconds = [];
  let armed = true;
  for (const [i, point] of path.entries()) {
    if (!armed) {
      armed = !within(from(point) - point.accuracy, 1.5 * radius);
    } else if (good(point)) {
      const start = path.slice(0, i).findLast((earlier) => good(earlier) && point.second - earlier.second <= 5);
      let nearest = from(point);
      for (let share = 0; start && !within(from(start), radius) && share < 1; share += 1 / 512) {
        const along = (key) => start[key] + share * (point[key] - start[key]);
        nearest = Math.min(nearest, from({ east: along("east"), north: along("north") }));
      }
      armed = !within(nearest, radius);
      if (!armed) seconds.push(point.second);
    }
  }
  return seconds;
}

it.each([1, 2, 3])("holds the rule over random paths, radii, batches and restarts (seed %i)", async (seed) => {
  let alerts = 0;
  const holds = fc.asyncProperty(hazards, moves, async (places, steps) => {
    const path = walk(steps);
    const expected = places.map((place) => secondsOfAlerts(path, place));
    const waypoints = places.map(({ east, north, radius }, i) =>
      hazardAt(`${i}`, east, north, { alertRadiusM: radius }),
    );
    const ride = await TestRide.start(waypoints);

    const sent = [];
    let batch = [];
    for (const [i, { east, north, second, speed, accuracy, then }] of path.entries()) {
      ride.now = DAWN + 1000 * second;
      batch.unshift(ride.fixAt(east, north, { speedMps: speed, accuracyM: accuracy }));
      if (then === "batch" && i < path.length - 1) continue;
      if (then === "tower")
        batch.push(ride.fixAt(places[0].east, places[0].north, { at: ride.now + 1, accuracyM: 900 }));
      sent.push(...batch);
      await ride.session.deliver(batch, ride.now);
      batch = [];
      if (then === "restart") await ride.launch();
      if (then === "redeliver") await ride.session.deliver(sent.slice(-20), ride.now);
    }

    const heard = (id) => ride.of("entered").filter(({ waypoint }) => waypoint.id === id);
    expect(waypoints.map(({ id }) => heard(id).map(({ at }) => (at - DAWN) / 1000))).toEqual(expected);
    alerts += expected.flat().length;
  });
  await fc.assert(holds, { seed, numRuns: 300 });
  expect(alerts).toBeGreaterThan(500);
});
