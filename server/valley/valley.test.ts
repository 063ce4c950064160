import { expect, it } from "vitest";

import { metresBetween } from "@/lib/geo/sphere";
import { sampleLine } from "@/lib/sample/sample-trail";

import { nodeAccess } from "../routing/access";
import { readRoad } from "../routing/road";
import { generateValley } from "./valley";

const { osm, elevation } = generateValley();
const roads = osm.ways.filter(({ tags }) => tags.highway);

it("is the same each time, and 15 by 12 km", () => {
  const again = generateValley().osm;
  expect(JSON.stringify([again.nodes, again.ways])).toBe(JSON.stringify([osm.nodes, osm.ways]));
  const [west, south, east, north] = osm.bounds;
  expect(metresBetween({ lat: 31.2, lon: west }, { lat: 31.2, lon: east })).toBeCloseTo(15_000, -2);
  expect(metresBetween({ lat: south, lon: west }, { lat: north, lon: west })).toBeCloseTo(12_000, -2);
});

it("has the sample trail as a dirt track, on ground of the trail's own heights", () => {
  const trail = sampleLine();
  const track = roads.find(({ tags }) => tags.name === "Plateau Track")!;
  expect(readRoad(track.tags)?.dirt).toBe(true);
  trail.lat.forEach((lat, i) => {
    expect(metresBetween(osm.placeOf(track.nodeIds[i])!, { lat, lon: trail.lon[i] })).toBeLessThan(0.1);
    expect(Math.abs(elevation.heightM(lat, trail.lon[i]) - trail.altM[i])).toBeLessThan(0.5);
  });
});

it("joins every road to one net", () => {
  const reached = new Set(roads[0].nodeIds);
  for (let before = 0; before < reached.size;) {
    before = reached.size;
    for (const { nodeIds } of roads)
      if (nodeIds.some((id) => reached.has(id))) nodeIds.forEach((id) => reached.add(id));
  }
  expect(roads.filter(({ nodeIds }) => !reached.has(nodeIds[0]))).toEqual([]);
});

it("has a private track, a locked gate on a track, fuel, peaks and a name with accents", () => {
  expect(roads.filter(({ tags }) => !readRoad(tags)).map(({ tags }) => tags.access)).toEqual(["private"]);
  const gate = osm.nodes.find(({ tags }) => nodeAccess(tags) === "closed")!;
  expect(roads.filter(({ nodeIds }) => nodeIds.includes(gate.id))).toHaveLength(1);
  const tags = osm.nodes.map((node) => node.tags);
  expect(tags).toContainEqual({ place: "village", name: "Aït Mélèze" });
  expect(tags.filter(({ amenity }) => amenity === "fuel").length).toBeGreaterThan(2);
  expect(tags.filter(({ natural }) => natural === "peak").length).toBeGreaterThan(2);
});
