import type { RouteProfile } from "@/lib/api/route";

import type { Tags } from "../region/osm-data";
import type { Access } from "./access";
import type { Network } from "./network";
import { type Going, type Road, SLOWEST_KMH } from "./road";

/** Valhalla allows dirt but never prefers it, so the off-road graphs tell it that dirt is the faster. */
const GRAPH_SPEED_KMH: Record<RouteProfile, (going: Going) => number> = {
  maxOffroad: ({ dirt }) => (dirt ? 130 : SLOWEST_KMH),
  balanced: ({ dirt }) => (dirt ? 80 : 32),
  fastest: ({ speedKmh }) => speedKmh,
};

const NODE_TAGS: Record<Access, Tags> = {
  open: {},
  // Valhalla's `private` gate is one that it passes only when it must.
  destination: { barrier: "gate", access: "private" },
  closed: { barrier: "gate", access: "no" },
};

/** The way's own class and surface are left out, as they would turn the search away from dirt. */
function wayTags(road: Road, profile: RouteProfile): Tags {
  return {
    // A speed can go no lower, but the search doubles the cost of a service road.
    highway: profile === "maxOffroad" && !road.dirt ? "service" : "tertiary",
    surface: "asphalt",
    maxspeed: String(GRAPH_SPEED_KMH[profile](road)),
    oneway: road.forward === road.backward ? "no" : road.forward ? "yes" : "-1",
    ...(road.destinationOnly && { access: "destination" }),
  };
}

const tagsXml = (tags: Tags): string =>
  Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join("");

/** The network as OSM XML for one profile. It holds no text from the extract but a turn rule's letters. */
export function* graphXml({ nodes, ways, restrictions }: Network, profile: RouteProfile): Generator<string> {
  yield '<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6">\n';
  for (const [index, { lat, lon, access }] of nodes.entries()) {
    yield `<node id="${index + 1}" lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${tagsXml(NODE_TAGS[access])}</node>\n`;
  }
  for (const { id, nodeIds, road } of ways) {
    yield `<way id="${id}">${nodeIds.map((ref) => `<nd ref="${ref}"/>`).join("")}${tagsXml(wayTags(road, profile))}</way>\n`;
  }
  for (const [index, { rule, members }] of restrictions.entries()) {
    const parts = members.map(({ type, id, role }) => `<member type="${type}" ref="${id}" role="${role}"/>`);
    const tags = tagsXml({ type: "restriction", restriction: rule.replace(/\W/g, "") });
    yield `<relation id="${index + 1}">${parts.join("")}${tags}</relation>\n`;
  }
  yield "</osm>\n";
}
