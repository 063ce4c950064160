import { SAMPLE_STEP_M } from "@/lib/sample/sample-trail";

import type { Tags } from "../region/osm-data";
import { type Land, rollingNoise, seededRandom, type Spot } from "./land";
import { RoadNet } from "./road-net";
import { type Sketch, smoothed } from "./sketch";
import { riverNorthM, type Terrain, TRAIL_SPOTS } from "./terrain";

/** Junctions lie on a rough grid of this many cells. */
const SITE_CELLS = 40;
const MAIN_ROAD: Tags = { highway: "primary", surface: "asphalt", ref: "V 1", name: "Valley Road" };
const DIRT: Tags[] = [
  { highway: "track", surface: "gravel", tracktype: "grade2" },
  { highway: "track", surface: "dirt", tracktype: "grade3" },
  { highway: "unclassified", surface: "compacted" },
  { highway: "track" },
];

const onTrail = (alongM: number): Spot => TRAIL_SPOTS[alongM / SAMPLE_STEP_M];
/** Both spare a rider the hairpins, and neither may be used. */
const PRIVATE_CUT = smoothed([onTrail(1200), [1230, 420], [1480, 640], [1540, 960], onTrail(4200)]);
const GATED_CUT = smoothed([onTrail(2400), [2420, 560], [2620, 900], [2470, 1200], onTrail(5000)]);

/** Keeps roads off the sample trail, out of the water and away from the edge, and makes them wander a little. */
function groundCosts(land: Land, { catchment }: Terrain, river: Spot[]): Float32Array {
  const fromTrailM = land.distancesFrom([...TRAIL_SPOTS.slice(20, -20), ...PRIVATE_CUT, ...GATED_CUT], 100);
  const fromRiverM = land.distancesFrom(river, 50);
  const roughness = rollingNoise(21, 600);
  return catchment.map((drained, cell) => {
    if (fromTrailM[cell] <= 110 || land.cellsFromEdge(cell) < 3) return 200;
    if (fromRiverM[cell] <= 75) return 8;
    return (drained > 100 ? 4 : 1.2) + 0.7 * roughness(land.spotOf(cell));
  });
}

function drawSampleTrail(sketch: Sketch, junction: Spot): void {
  sketch.line([...TRAIL_SPOTS, junction], { ...DIRT[1], name: "Plateau Track" });
  sketch.line(PRIVATE_CUT, { ...DIRT[0], access: "private", name: "Orchard Drive" });
  sketch.line(GATED_CUT, { ...DIRT[0], name: "Quarry Track" });
  sketch.point(GATED_CUT[Math.floor(GATED_CUT.length / 2)], { barrier: "gate", locked: "yes" });
  sketch.point(onTrail(1000), { place: "village", name: "Aït Mélèze" });
  sketch.point([onTrail(1600)[0] + 12, onTrail(1600)[1] - 12], { amenity: "fuel", name: "Mélèze Fuel" });
}

/** Draws the roads with their villages and fuel, and gives the spots where people live. */
export function drawRoads(sketch: Sketch, land: Land, terrain: Terrain, river: Spot[], nextName: () => string): Spot[] {
  const random = seededRandom(5);
  const costs = groundCosts(land, terrain, river);
  const net = new RoadNet(land, terrain.heightsM, costs);
  const settled = [onTrail(1000)];
  const settle = (cell: number, place: string, fuel: boolean): void => {
    const [eastM, northM] = land.spotOf(cell);
    const name = nextName();
    settled.push([eastM, northM]);
    sketch.point([eastM - 40, northM + 60], { place, name });
    if (fuel) sketch.point([eastM + 15, northM - 15], { amenity: "fuel", name: `${name} Fuel` });
  };
  const chain = (cells: number[], tags: Tags): void => cells.slice(1).forEach((to, i) => net.lay(cells[i], to, tags));
  const steps = (count: number): number[] => {
    const sites = Math.round(count / SITE_CELLS);
    return Array.from({ length: sites }, (_, i) => ((i + 0.5) * count) / sites);
  };
  const siteNear = (column: number, row: number): number => {
    let site = land.cellAt(land.spotAt(column + 18 * (random() - 0.5), row + 18 * (random() - 0.5)));
    const badness = (cell: number): number =>
      costs[cell] * 3 +
      Math.abs(terrain.heightsM[cell + 1] - terrain.heightsM[cell - 1]) +
      Math.abs(terrain.heightsM[cell + land.columns] - terrain.heightsM[cell - land.columns]);
    land.around(site, 5, (other) => void (site = badness(other) < badness(site) ? other : site));
    return site;
  };
  const byRiver = (column: number): number => {
    const [eastM] = land.spotAt(column, 0);
    return land.cellAt([eastM, riverNorthM(eastM) + 220]);
  };

  const columns = steps(land.columns);
  const sites = columns.map((column) => steps(land.rows).map((row) => siteNear(column, row)));
  chain([0, ...columns, land.columns - 1].map(byRiver), MAIN_ROAD);
  columns.forEach((column, i) => {
    if (i % 5 !== 1) return;
    const junction = byRiver(column);
    const apart = (cell: number): boolean => Math.abs(cell - junction) > 25 * land.columns;
    const stops = [junction, ...sites[i].filter(apart)].sort((a, b) => a - b);
    chain(stops, { highway: "secondary", surface: "asphalt", ref: `V ${10 + i}` });
    settle(junction, i % 2 ? "town" : "village", true);
    stops.forEach((cell, j) => cell !== junction && j % 2 === 0 && settle(cell, "village", j % 4 === 0));
  });

  const layDirt = (from: number, to: number): void => net.lay(from, to, DIRT[Math.floor(random() * DIRT.length)]);
  const nearest = (cell: number, others: number[]): number[] => {
    const [eastM, northM] = land.spotOf(cell);
    const awayM = (site: number): number => Math.hypot(land.spotOf(site)[0] - eastM, land.spotOf(site)[1] - northM);
    return others.sort((a, b) => awayM(a) - awayM(b));
  };
  const [trailStart, trailEnd] = [onTrail(0), onTrail(6000)].map(([eastM, northM], i) =>
    land.cellAt([eastM + 40 * i, northM + 20 * i]),
  );
  layDirt(trailStart, nearest(trailStart, columns.map(byRiver))[0]);
  for (const end of [trailStart, trailEnd])
    for (const site of nearest(end, sites.flat()).slice(0, 2)) layDirt(end, site);
  sites.forEach((column, i) =>
    column.forEach((site, j) => {
      if (i > 0) layDirt(sites[i - 1][j], site);
      if (j > 0 && i % 5 !== 1 && (i % 5 === 3 || random() < 0.65)) layDirt(column[j - 1], site);
      if (i % 5 !== 1 && (i + 2 * j) % 5 === 0) settle(site, "hamlet", false);
    }),
  );
  net.draw(sketch);
  drawSampleTrail(sketch, land.spotOf(trailEnd));
  return settled;
}
