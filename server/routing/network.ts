import type { LatLon } from "@/types/geo";

import type { OsmData, OsmRelation } from "../region/osm-data";
import { type Access, conditionalValues, nodeAccess } from "./access";
import { readRoad, type Road } from "./road";
import { toGraphWayId } from "./way-id";

interface NetworkWay {
  id: number;
  nodeIds: number[];
  road: Road;
}

interface TurnRestriction {
  /** Such as `no_left_turn`. */
  rule: string;
  members: OsmRelation["members"];
}

/** What is open to cars, with rising ids as Valhalla needs them. A node's id is its index plus one. */
export interface Network {
  nodes: (LatLon & { access: Access })[];
  ways: NetworkWay[];
  restrictions: TurnRestriction[];
}

function turnRule({ tags }: OsmRelation): string | undefined {
  if (!tags.type?.startsWith("restriction") || /motorcar|motor_vehicle/.test(tags.except ?? "")) return undefined;
  if (!/^restriction(:motorcar|:motor_vehicle)?$/.test(tags.type)) return undefined;
  return ["restriction:motorcar", "restriction:motor_vehicle", "restriction"]
    .map((key) => tags[key] ?? conditionalValues(tags[`${key}:conditional`])[0])
    .find(Boolean);
}

/** The stretches of a way between the nodes that the extract cut off. */
function stretchesOf(nodeIds: number[], osm: OsmData): number[][] {
  const stretches: number[][] = [[]];
  for (const id of nodeIds) {
    if (osm.placeOf(id)) stretches[stretches.length - 1].push(id);
    else stretches.push([]);
  }
  return stretches.filter((stretch) => stretch.length > 1);
}

export function readNetwork(osm: OsmData): Network {
  const network: Network = { nodes: [], ways: [], restrictions: [] };
  const nodeTags = new Map(osm.nodes.map(({ id, tags }) => [id, tags]));
  const nodeIdOf = new Map<number, number>();
  const waysOf = new Map<number, NetworkWay[]>();

  const addNode = (osmId: number): number => {
    let id = nodeIdOf.get(osmId);
    if (id === undefined) {
      const { lat, lon } = osm.placeOf(osmId)!;
      const tags = nodeTags.get(osmId);
      id = network.nodes.push({ lat, lon, access: tags ? nodeAccess(tags) : "open" });
      nodeIdOf.set(osmId, id);
    }
    return id;
  };

  for (const way of osm.ways) {
    const road = readRoad(way.tags);
    if (!road) continue;
    const pieces = stretchesOf(way.nodeIds, osm).map((stretch) => {
      const piece = { id: toGraphWayId(network.ways.length + 1, road), nodeIds: stretch.map(addNode), road };
      network.ways.push(piece);
      return piece;
    });
    waysOf.set(way.id, pieces);
  }

  for (const relation of osm.relations) {
    const rule = turnRule(relation);
    if (!rule) continue;
    const parts = relation.members.filter(({ role }) => ["from", "via", "to"].includes(role));
    const viaId = nodeIdOf.get(parts.find(({ type }) => type === "node")?.id ?? NaN);
    const members = parts.map((part) => {
      const piece = waysOf.get(part.id)?.find(({ nodeIds }) => viaId === undefined || nodeIds.includes(viaId));
      return { ...part, id: (part.type === "node" ? viaId : piece?.id) ?? NaN };
    });
    if (members.every(({ id }) => id > 0)) network.restrictions.push({ rule, members });
  }
  return network;
}
