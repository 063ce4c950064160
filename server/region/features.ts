import type { LatLon } from "@/types/geo";

import { boxAround, boxCentre } from "./box";
import type { OsmData, Tags } from "./osm-data";

export interface Feature extends LatLon {
  /** Such as `way/123`. */
  id: string;
  tags: Tags;
}

/** The nodes, ways and multipolygons whose tags are wanted, each as one point: a line's middle or an area's centre. */
export function findFeatures(osm: OsmData, wanted: (tags: Tags) => boolean): Feature[] {
  const features = osm.nodes
    .filter(({ tags }) => wanted(tags))
    .map(({ id, lat, lon, tags }) => ({ id: `node/${id}`, lat, lon, tags }));

  const add = (id: string, tags: Tags, nodeIds: number[], isArea: boolean): void => {
    const points = nodeIds.flatMap((nodeId) => osm.placeOf(nodeId) ?? []);
    const box = boxAround(points);
    if (!box) return;
    const { lat, lon } = isArea ? boxCentre(box) : points[Math.floor(points.length / 2)];
    features.push({ id, lat, lon, tags });
  };

  for (const { id, tags, nodeIds } of osm.ways) {
    if (wanted(tags)) add(`way/${id}`, tags, nodeIds, nodeIds[0] === nodeIds.at(-1) && !tags.highway);
  }
  const nodeIdsOf = new Map(osm.ways.map(({ id, nodeIds }) => [id, nodeIds]));
  for (const { id, tags, members } of osm.relations) {
    if (!["multipolygon", "boundary"].includes(tags.type) || !wanted(tags)) continue;
    const nodeIds = members.flatMap((member) => (member.type === "way" && nodeIdsOf.get(member.id)) || []);
    add(`relation/${id}`, tags, nodeIds, true);
  }
  return features;
}
