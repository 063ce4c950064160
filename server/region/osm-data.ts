import type { GeoBox, LatLon } from "@/types/geo";

export type Tags = Record<string, string>;

export interface OsmNode extends LatLon {
  id: number;
  tags: Tags;
}

export interface OsmWay {
  id: number;
  nodeIds: number[];
  tags: Tags;
}

export interface OsmRelation {
  id: number;
  members: { type: "node" | "way" | "relation"; id: number; role: string }[];
  tags: Tags;
}

/** What a region is built from, whether read from an extract or generated. */
export interface OsmData {
  bounds: GeoBox;
  /** Null for a node that the extract cut off. */
  placeOf(nodeId: number): LatLon | null;
  /** Only those that have tags. */
  nodes: OsmNode[];
  ways: OsmWay[];
  relations: OsmRelation[];
}

/** Heights above sea level, with voids filled. */
export interface Elevation {
  bounds: GeoBox;
  /** The distance between samples. */
  spacingM: number;
  /** NaN where there is no data. */
  heightM(lat: number, lon: number): number;
}
