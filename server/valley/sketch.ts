import simplify from "simplify-js";

import type { GeoBox, LatLon } from "@/types/geo";

import type { OsmData, OsmNode, OsmRelation, OsmWay, Tags } from "../region/osm-data";
import { placeAt, type Spot } from "./land";

/** Rounds off a line that follows cells. Its ends stay where they are. */
export function smoothed(spots: Spot[], toleranceM = 22): Spot[] {
  let line = simplify(
    spots.map(([x, y]) => ({ x, y })),
    toleranceM,
    true,
  ).map(({ x, y }): Spot => [x, y]);
  for (let round = 0; round < 3; round++) {
    const cuts = line.slice(1).flatMap(([eastM, northM], i) => {
      const [fromEastM, fromNorthM] = line[i];
      return [0.25, 0.75].map((share): Spot => [
        fromEastM + share * (eastM - fromEastM),
        fromNorthM + share * (northM - fromNorthM),
      ]);
    });
    line = [line[0], ...cuts.slice(1, -1), line[line.length - 1]];
  }
  return line;
}

/** Collects map data drawn in metres. Lines that pass through the same spot share a node there. */
export class Sketch {
  private readonly places: LatLon[] = [];
  private readonly ids = new Map<string, number>();
  private readonly nodes: OsmNode[] = [];
  private readonly ways: OsmWay[] = [];
  private readonly relations: OsmRelation[] = [];

  private nodeAt(spot: Spot): number {
    const key = `${Math.round(spot[0] * 10)},${Math.round(spot[1] * 10)}`;
    const id = this.ids.get(key) ?? this.places.push(placeAt(spot));
    this.ids.set(key, id);
    return id;
  }

  point(spot: Spot, tags: Tags): void {
    const id = this.nodeAt(spot);
    this.nodes.push({ id, ...this.places[id - 1], tags });
  }

  line(spots: Spot[], tags: Tags): number {
    return this.ways.push({ id: this.ways.length + 1, nodeIds: spots.map((spot) => this.nodeAt(spot)), tags });
  }

  /** The first ring is the outline, and the others are holes. */
  area(rings: Spot[][], tags: Tags): void {
    if (rings.length === 1) return void this.line(rings[0], tags);
    this.relations.push({
      id: this.relations.length + 1,
      members: rings.map((ring, i) => ({ type: "way", id: this.line(ring, {}), role: i === 0 ? "outer" : "inner" })),
      tags: { type: "multipolygon", ...tags },
    });
  }

  finish(bounds: GeoBox): OsmData {
    const { places, ways, relations } = this;
    const nodes = this.nodes.sort((a, b) => a.id - b.id);
    return { bounds, placeOf: (id) => places[id - 1] ?? null, nodes, ways, relations };
  }
}
