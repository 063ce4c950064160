import type { Tags } from "../region/osm-data";
import { nodeAccess } from "../routing/access";
import { readRoad } from "../routing/road";

/** Where a thing is drawn, and the properties that the styles read. */
export interface Drawing {
  layer: "land" | "water" | "waterway" | "building" | "road" | "gate" | "place" | "peak";
  minZoom: number;
  properties: Record<string, string | number | boolean | undefined>;
}

type Kinds = Map<string, { kind: string; minZoom: number }>;

function kinds(rows: [kind: string, minZoom: number, values: string][]): Kinds {
  return new Map(
    rows.flatMap(([kind, minZoom, values]) => values.split(" ").map((value) => [value, { kind, minZoom }])),
  );
}

const ROADS = kinds([
  ["major", 6, "motorway trunk primary"],
  ["major", 11, "motorway_link trunk_link primary_link"],
  ["middle", 8, "secondary tertiary"],
  ["middle", 11, "secondary_link tertiary_link"],
  ["minor", 11, "unclassified road track"],
  ["minor", 12, "residential living_street"],
  ["service", 13, "service"],
  ["path", 12, "path bridleway cycleway"],
  ["path", 14, "footway pedestrian steps"],
]);
const OPEN_DIRT_ZOOM = 9;
const WATERWAYS = kinds([
  ["river", 8, "river canal"],
  ["stream", 11, "stream"],
  ["stream", 14, "ditch drain"],
]);
const COVERS = kinds([
  ["wood", 7, "wood forest"],
  ["scrub", 9, "scrub heath"],
  ["grass", 10, "grassland grass meadow wetland"],
  ["field", 10, "farmland orchard vineyard"],
  ["rock", 9, "bare_rock scree shingle quarry"],
  ["sand", 8, "sand beach dune"],
  ["ice", 8, "glacier"],
  ["built", 9, "residential industrial commercial retail"],
]);
const PLACES = kinds([
  ["city", 6, "city"],
  ["town", 7, "town"],
  ["village", 10, "village"],
  ["hamlet", 11, "hamlet"],
  ["hamlet", 14, "isolated_dwelling farm locality"],
]);

function roadDrawing(tags: Tags): Drawing | null {
  const known = ROADS.get(tags.highway);
  if (!known || tags.area === "yes") return null;
  const { highway, surface, tracktype, name, ref } = tags;
  const road = readRoad(tags);
  if (known.kind === "path" && !road) return { layer: "road", minZoom: known.minZoom, properties: { kind: "path" } };
  // A closed way's surface is read as if it were open.
  const dirt = (road ?? readRoad({ highway, surface, tracktype }))?.dirt;
  const leadsOn = dirt && road && !road.destinationOnly && known.kind !== "service";
  return {
    layer: "road",
    minZoom: leadsOn ? Math.min(known.minZoom, OPEN_DIRT_ZOOM) : known.minZoom,
    properties: {
      kind: dirt ? "dirt" : known.kind === "path" ? "service" : known.kind,
      closed: road ? undefined : true,
      tunnel: tags.tunnel === "yes" || undefined,
      name: dirt ? (name ?? ref) : (ref ?? name),
    },
  };
}

export function lineDrawing(tags: Tags): Drawing | null {
  const waterway = WATERWAYS.get(tags.waterway);
  if (!waterway) return roadDrawing(tags);
  return { layer: "waterway", minZoom: waterway.minZoom, properties: { kind: waterway.kind, name: tags.name } };
}

export function areaDrawing(tags: Tags): Drawing | null {
  if (tags.natural === "water" || tags.landuse === "reservoir" || tags.waterway === "riverbank") {
    return { layer: "water", minZoom: 6, properties: {} };
  }
  if (tags.building && tags.building !== "no") return { layer: "building", minZoom: 14, properties: {} };
  const cover = COVERS.get(tags.natural) ?? COVERS.get(tags.landuse);
  return cover ? { layer: "land", minZoom: cover.minZoom, properties: { kind: cover.kind } } : null;
}

export function pointDrawing(tags: Tags): Drawing | null {
  const { name } = tags;
  const place = PLACES.get(tags.place);
  if (place && name) {
    return { layer: "place", minZoom: place.minZoom, properties: { kind: place.kind, name, rank: place.minZoom } };
  }
  if (!name || (tags.natural !== "peak" && tags.natural !== "volcano")) return null;
  return { layer: "peak", minZoom: 10, properties: { name, heightM: Math.round(Number(tags.ele)) || undefined } };
}

/** For a node of a road. */
export function gateDrawing(tags: Tags): Drawing | null {
  return tags.barrier && nodeAccess(tags) === "closed" ? { layer: "gate", minZoom: 13, properties: {} } : null;
}
