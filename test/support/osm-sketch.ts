import { deflateSync } from "node:zlib";
import { PbfWriter } from "pbf";

import { moveBy } from "@/lib/geo/sphere";
import type { LatLon } from "@/types/geo";

import { boxAround } from "../../server/region/box";
import type { OsmData, OsmNode, OsmRelation, OsmWay, Tags } from "../../server/region/osm-data";

export type Spot = [eastM: number, northM: number];

/** Draws OSM data in metres from an origin. Ways that share a spot share its node. */
export function sketchOsm(origin: LatLon = { lat: 47.1, lon: 11.1 }) {
  const points: OsmNode[] = [];
  const bySpot = new Map<string, OsmNode>();
  const ways: OsmWay[] = [];
  const relations: OsmRelation[] = [];
  const at = (spot: Spot) => moveBy(origin, ...spot);

  function node(spot: Spot, tags: Tags = {}) {
    if (!bySpot.has(`${spot}`)) {
      points.push({ id: points.length + 1, ...at(spot), tags: {} });
      bySpot.set(`${spot}`, points.at(-1)!);
    }
    Object.assign(bySpot.get(`${spot}`)!.tags, tags);
    return bySpot.get(`${spot}`)!.id;
  }

  return {
    at,
    node,
    way: (tags: Tags, ...spots: Spot[]) =>
      ways.push({ id: ways.length + 1, nodeIds: spots.map((spot) => node(spot)), tags }),
    relation: (tags: Tags, ...members: OsmRelation["members"]) =>
      relations.push({ id: relations.length + 1, members, tags }),
    data: (): OsmData => ({
      bounds: boxAround(points)!.map((edge, side) => edge + (side < 2 ? -0.001 : 0.001)) as OsmData["bounds"],
      placeOf: (id) => points[id - 1] ?? null,
      nodes: points.filter(({ tags }) => Object.keys(tags).length > 0),
      ways,
      relations,
    }),
  };
}

function message(write: (pbf: PbfWriter) => void) {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function fileBlock(type: string, content: Uint8Array) {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

const deltas = (values: number[]) => values.map((value, i) => value - (values[i - 1] ?? 0));

/** The data as the bytes of an .osm.pbf file. The field numbers are those of osmformat.proto. */
export function toPbf(osm: OsmData) {
  const strings = new Map([["", 0]]);
  const stringId = (text: string) => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const withTags = (tags: Tags, write: (pbf: PbfWriter) => void) =>
    message((pbf) => {
      pbf.writePackedVarint(2, Object.keys(tags).map(stringId));
      pbf.writePackedVarint(3, Object.values(tags).map(stringId));
      write(pbf);
    });

  const tagged = new Map(osm.nodes.map((node) => [node.id, node]));
  const nodes = [...new Set([...tagged.keys(), ...osm.ways.flatMap(({ nodeIds }) => nodeIds)])].map((id) =>
    withTags(tagged.get(id)?.tags ?? {}, (pbf) => {
      const { lat, lon } = tagged.get(id) ?? osm.placeOf(id)!;
      pbf.writeSVarintField(1, id);
      pbf.writeSVarintField(8, Math.round(lat * 1e7));
      pbf.writeSVarintField(9, Math.round(lon * 1e7));
    }),
  );
  const ways = osm.ways.map(({ id, tags, nodeIds }) =>
    withTags(tags, (pbf) => {
      pbf.writeVarintField(1, id);
      pbf.writePackedSVarint(8, deltas(nodeIds));
    }),
  );
  const groups = [nodes, ways].map((items, kind) =>
    message((pbf) => items.forEach((item) => pbf.writeBytesField(kind === 0 ? 1 : 3, item))),
  );
  const block = message((pbf) => {
    pbf.writeBytesField(
      1,
      message((table) => strings.forEach((_, text) => table.writeStringField(1, text))),
    );
    groups.forEach((group) => pbf.writeBytesField(2, group));
  });
  const header = message((pbf) => pbf.writeStringField(4, "OsmSchema-V0.6"));
  return Buffer.concat([fileBlock("OSMHeader", header), fileBlock("OSMData", block)]);
}
