import { mkdtempSync, rmSync } from "node:fs";
import { stat } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";

import { ROUTE_PROFILES, type RouteProfile } from "@/lib/api/route";
import { sketchOsm, type Spot } from "@test/support/osm-sketch";

import type { Tags } from "../region/osm-data";
import { buildGraphs, graphFolder } from "./build-graphs";
import { readNetwork } from "./network";
import { createPlanner, type Planner } from "./planner";
import { loadValhalla } from "./valhalla";

const ROAD = { highway: "secondary" };
const TRACK = { highway: "track" };

/** Each is a short cut of 1 km, with these tags on it or on its middle node, beside an open road of 1.4 km. */
const SHORT_CUTS: [way: Tags, node: Tags, taken: "both ways" | "forward" | "backward" | "never"][] = [
  [{}, {}, "both ways"],
  [{ access: "permissive" }, {}, "both ways"],
  [{ access: "no", motorcar: "yes" }, {}, "both ways"],
  [{ "motor_vehicle:conditional": "no @ (weight>7.5)" }, {}, "both ways"],
  [{}, { barrier: "gate" }, "both ways"],
  [{}, { barrier: "cattle_grid" }, "both ways"],
  [{}, { highway: "crossing", access: "no" }, "both ways"],
  ...["private", "no", "forestry", "agricultural", "permit", "customers", "destination"].map(
    (access) => [{ access }, {}, "never"] as (typeof SHORT_CUTS)[number],
  ),
  [{ vehicle: "no" }, {}, "never"],
  [{ motor_vehicle: "agricultural;forestry" }, {}, "never"],
  [{ access: "yes", motorcar: "private" }, {}, "never"],
  [{ "motor_vehicle:conditional": "no @ (Nov-Apr)" }, {}, "never"],
  [{ "access:conditional": "yes @ dry; no @ wet" }, {}, "never"],
  [{ smoothness: "impassable" }, {}, "never"],
  [{ maxwidth: "1.5" }, {}, "never"],
  [{ highway: "path", access: "yes" }, {}, "never"],
  [{ highway: "construction" }, {}, "never"],
  [{ oneway: "reversible" }, {}, "never"],
  [{}, { barrier: "gate", locked: "yes" }, "never"],
  [{}, { barrier: "gate", locked: "yes", motorcar: "yes" }, "never"],
  [{}, { barrier: "gate", "locked:conditional": "yes @ (sunset-sunrise)" }, "never"],
  [{}, { barrier: "gate", access: "private" }, "never"],
  [{}, { barrier: "gate", access: "destination" }, "never"],
  [{}, { barrier: "lift_gate", motor_vehicle: "no" }, "never"],
  [{}, { barrier: "bollard" }, "never"],
  [{}, { barrier: "chain" }, "never"],
  [{ oneway: "yes" }, {}, "forward"],
  [{ junction: "roundabout" }, {}, "forward"],
  [{ oneway: "-1" }, {}, "backward"],
  [{ "motor_vehicle:forward": "no" }, {}, "backward"],
];

const valhalla = loadValhalla();
const map = sketchOsm();
const folder = mkdtempSync(join(tmpdir(), "off-road-gps-graphs-"));
let planner: Planner;
const plan = (from: Spot, to: Spot, profile: RouteProfile = "fastest") =>
  planner({ from: map.at(from), to: map.at(to), profile });

function drawBypass(y: number) {
  const approach = map.way(ROAD, [-200, y], [0, y]);
  map.way(ROAD, [0, y], [0, y + 200], [1000, y + 200], [1000, y]);
  map.way(ROAD, [1000, y], [1200, y]);
  return approach;
}

SHORT_CUTS.forEach(([way, node], i) => {
  const y = i * 5000;
  drawBypass(y);
  map.way({ ...ROAD, ...way }, [0, y], [500, y], [1000, y]);
  map.node([500, y], node);
});

const TURN = -5000;
map.relation(
  { type: "restriction", restriction: "no_straight_on" },
  { type: "way", id: drawBypass(TURN), role: "from" },
  { type: "node", id: map.node([0, TURN]), role: "via" },
  { type: "way", id: map.way(ROAD, [0, TURN], [1000, TURN]), role: "to" },
);

const CHOICE = -20_000;
map.way(ROAD, [-200, CHOICE], [0, CHOICE], [1000, CHOICE], [2000, CHOICE], [2200, CHOICE]);
map.way(TRACK, [0, CHOICE], [0, CHOICE + 250], [1000, CHOICE + 250], [1000, CHOICE]);
map.way(TRACK, [1000, CHOICE], [1000, CHOICE - 1500], [2000, CHOICE - 1500], [2000, CHOICE]);

const GATED = -30_000;
map.way(TRACK, [0, GATED], [500, GATED], [1000, GATED]);
map.node([500, GATED], { barrier: "gate", locked: "yes" });
map.way({ ...TRACK, access: "destination" }, [0, GATED], [0, GATED - 1000]);

const LONG = -40_000;
for (let km = 0; km < 300; km += 5) {
  const spots = Array.from({ length: 501 }, (_, i): Spot => [km * 1000 + i * 10, LONG]);
  map.way(km < 150 ? TRACK : ROAD, ...spots);
}

describe.skipIf(!valhalla)("the route planner", () => {
  beforeAll(async () => {
    const osm = map.data();
    await buildGraphs(valhalla!, readNetwork(osm), folder);
    planner = createPlanner((profile) => valhalla!.actorFor(graphFolder(folder, profile)), osm.bounds);
  }, 120_000);
  afterAll(() => rmSync(folder, { recursive: true }));

  test.each(SHORT_CUTS.map((cut, i) => [...cut, i * 5000] as const))(
    "a way tagged %j with a node tagged %j is taken: %s",
    async (_way, _node, taken, y) => {
      for (const profile of ROUTE_PROFILES) {
        const trips = [await plan([-100, y], [1100, y], profile), await plan([1100, y], [-100, y], profile)];
        expect(trips.map(({ distanceM }) => distanceM < 1400)).toEqual([
          taken === "both ways" || taken === "forward",
          taken === "both ways" || taken === "backward",
        ]);
      }
    },
  );

  test.each(ROUTE_PROFILES)("%s keeps a turn restriction", async (profile) => {
    expect((await plan([-100, TURN], [1100, TURN], profile)).distanceM).toBeGreaterThan(1500);
    expect((await plan([1100, TURN], [-100, TURN], profile)).distanceM).toBeLessThan(1300);
  });

  test("each profile goes further for dirt, and is timed by the real ways", async () => {
    const [maxOffroad, balanced, fastest] = await Promise.all(
      ROUTE_PROFILES.map((profile) => plan([-100, CHOICE], [2100, CHOICE], profile)),
    );
    expect([fastest, balanced, maxOffroad].map(({ dirtPct }) => Math.floor(dirtPct))).toEqual([0, 55, 96]);
    expect(fastest.durationSec).toBeCloseTo((2.2 / 60) * 3600, -1);
    expect(maxOffroad.durationSec).toBeCloseTo((0.2 / 60 + 5.5 / 20) * 3600, -1);
  });

  test("a way for destination traffic reaches a place on it", async () => {
    expect((await plan([200, GATED], [0, GATED - 800])).distanceM).toBeCloseTo(1000, -1);
  });

  test("a route of 300 km and 30,000 points is measured whole", async () => {
    const { distanceM, dirtPct } = await plan([0, LONG], [300_000, LONG], "maxOffroad");
    expect(distanceM / 300_000).toBeCloseTo(1, 1);
    expect(dirtPct).toBeCloseTo(50, 0);
  });

  test("long routes leave the main thread and a worker free for other calls", async () => {
    let finished = 0;
    const routes = Array.from({ length: 8 }, () => plan([0, LONG], [300_000, LONG], "balanced").then(() => finished++));
    // Each needs a turn of the main thread and one of a worker, as a tile does.
    for (let i = 0; i < 5; i++) await stat(folder);
    expect(finished).toBeLessThan(routes.length / 2);
    await Promise.all(routes);
  });

  test("a full queue refuses at once, plans all that it took, and then takes more", async () => {
    const trip = () => plan([-100, 0], [1100, 0], "balanced");
    const answers = Array.from({ length: 300 }, () => trip().catch((error) => error));
    expect(await Promise.race(answers)).toMatchObject({ statusCode: 503, code: "routingBusy" });
    const refused = (await Promise.all(answers)).filter(({ distanceM }) => !distanceM);
    expect(new Set(refused.map(({ code }) => code))).toEqual(new Set(["routingBusy"]));
    expect(answers.length - refused.length).toBeGreaterThanOrEqual(200);
    expect((await trip()).distanceM).toBeCloseTo(1200, -1);
  });

  test.each<[string, Spot, Spot]>([
    ["startOutsideData", [-50_000, 0], [0, 0]],
    ["endOutsideData", [0, 0], [-50_000, 0]],
    ["startOutsideData", [50_000, 0], [0, 0]],
    ["endOutsideData", [0, 0], [50_000, 0]],
    ["noWayThrough", [0, 0], [0, 5000]],
    ["noWayThrough", [100, GATED], [900, GATED]],
    ["samePlace", [0, 0], [0, 0]],
    ["samePlace", [300, -50], [300, -150]],
  ])("refuses with %s from %j to %j", async (code, from, to) => {
    await expect(plan(from, to)).rejects.toMatchObject({ statusCode: 422, code });
  });
});

test("points over 2,000 km apart are refused before any search", async () => {
  const search = vi.fn();
  const request = { from: { lat: 0, lon: 0 }, to: { lat: 0, lon: 18.1 }, profile: "fastest" } as const;
  await expect(createPlanner(search, [-1, -1, 20, 1])(request)).rejects.toMatchObject({
    statusCode: 422,
    code: "routeTooLong",
  });
  expect(search).not.toHaveBeenCalled();
});
