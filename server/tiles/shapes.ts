import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import type { Feature, Geometry, Polygon, Position } from "geojson";

import { boxAround } from "../region/box";
import type { OsmData, OsmRelation } from "../region/osm-data";
import { areaDrawing, type Drawing, gateDrawing, lineDrawing, pointDrawing } from "./classify";
import { joinRings } from "./rings";

/** Everything that the map draws, as GeoJSON. */
export function mapShapes(osm: OsmData): Feature<Geometry, Drawing>[] {
  const shapes: Feature<Geometry, Drawing>[] = [];
  const add = (drawing: Drawing, geometry: Geometry): void => {
    const properties = Object.fromEntries(
      Object.entries(drawing.properties).filter(([, value]) => value !== undefined),
    );
    shapes.push({ type: "Feature", geometry, properties: { ...drawing, properties } });
  };
  /** The stretches of a way whose nodes the extract holds. */
  const stretchesOf = (nodeIds: number[]): Position[][] => {
    const stretches: Position[][] = [[]];
    for (const place of nodeIds.map((id) => osm.placeOf(id))) {
      if (place) stretches[stretches.length - 1].push([place.lon, place.lat]);
      else stretches.push([]);
    }
    return stretches.filter((stretch) => stretch.length > 1);
  };
  const ringsOf = (ways: number[][]): Position[][] =>
    joinRings(ways)
      .map((ring) => stretchesOf(ring).flat())
      .filter((ring) => ring.length > 2)
      .map((ring) => (`${ring[0]}` === `${ring[ring.length - 1]}` ? ring : [...ring, ring[0]]));

  const nodeIdsOf = new Map(osm.ways.map(({ id, nodeIds }) => [id, nodeIds]));
  const polygonsOf = ({ members }: OsmRelation): Position[][][] => {
    const [outlines, holes] = [false, true].map((inner) =>
      ringsOf(
        members
          .filter(({ type, role, id }) => type === "way" && (role === "inner") === inner && nodeIdsOf.has(id))
          .map(({ id }) => nodeIdsOf.get(id)!),
      ),
    );
    return outlines.map((outline) => {
      const bbox = boxAround(outline.map(([lon, lat]) => ({ lat, lon })))!;
      const polygon: Polygon = { type: "Polygon", coordinates: [outline], bbox };
      return [outline, ...holes.filter((hole) => outlines.length === 1 || booleanPointInPolygon(hole[0], polygon))];
    });
  };

  for (const relation of osm.relations) {
    const drawing = relation.tags.type === "multipolygon" && areaDrawing(relation.tags);
    if (drawing) for (const coordinates of polygonsOf(relation)) add(drawing, { type: "Polygon", coordinates });
  }

  const gates = new Map(osm.nodes.filter(({ tags }) => gateDrawing(tags)).map((node) => [node.id, node]));
  for (const { nodeIds, tags } of osm.ways) {
    const area = areaDrawing(tags);
    if (area) for (const ring of ringsOf([nodeIds])) add(area, { type: "Polygon", coordinates: [ring] });
    const line = lineDrawing(tags);
    if (!line) continue;
    for (const coordinates of stretchesOf(nodeIds)) add(line, { type: "LineString", coordinates });
    if (line.properties.kind !== "dirt" || line.properties.closed) continue;
    for (const { lat, lon, tags: gateTags } of nodeIds.flatMap((id) => gates.get(id) ?? [])) {
      add(gateDrawing(gateTags)!, { type: "Point", coordinates: [lon, lat] });
    }
  }

  for (const { lat, lon, tags } of osm.nodes) {
    const drawing = pointDrawing(tags);
    if (drawing) add(drawing, { type: "Point", coordinates: [lon, lat] });
  }
  return shapes;
}
