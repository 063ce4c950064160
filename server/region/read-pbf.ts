import { createReadStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import type { TransformCallback } from "node:stream";
import { buffer } from "node:stream/consumers";
import { OSMTransform } from "osm-pbf-parser-node";

import type { GeoBox, LatLon } from "@/types/geo";

import { OperatorError } from "../operator-error";
import { boxAround } from "./box";
import type { OsmData, OsmRelation, Tags } from "./osm-data";

/** In billionths of a degree. */
type HeaderBox = Record<"left" | "bottom" | "right" | "top", number>;

type Item =
  | { type: undefined; bbox: HeaderBox | null }
  | { type: "node"; id: number; lat: number; lon: number; tags?: Tags }
  | { type: "way"; id: number; refs: number[]; tags?: Tags }
  | {
      type: "relation";
      id: number;
      members: { type: OsmRelation["members"][number]["type"]; ref: number; role: string }[];
      tags?: Tags;
    };

/** The parser throws on bad bytes, which inside a stream would end the process. */
class Parser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, done: TransformCallback): void {
    try {
      super._transform(chunk, encoding, done);
    } catch (error) {
      done(error as Error);
    }
  }

  override _flush(done: TransformCallback): void {
    try {
      super._flush(done);
    } catch (error) {
      done(error as Error);
    }
  }
}

/** Every node's place, in columns: a country has more nodes than a Map can hold. */
class NodeColumns {
  private readonly ids: number[] = [];
  private readonly lats: number[] = [];
  private readonly lons: number[] = [];
  private byId?: Uint32Array;

  add(id: number, { lat, lon }: LatLon): void {
    this.ids.push(id);
    this.lats.push(lat);
    this.lons.push(lon);
  }

  /** Only once all are added. */
  placeOf(id: number): LatLon | null {
    const { ids } = this;
    const byId = (this.byId ??= Uint32Array.from(ids.keys()).sort((a, b) => ids[a] - ids[b]));
    for (let low = 0, high = ids.length - 1; low <= high;) {
      const middle = (low + high) >>> 1;
      const at = byId[middle];
      if (ids[at] === id) return { lat: this.lats[at], lon: this.lons[at] };
      if (ids[at] < id) low = middle + 1;
      else high = middle - 1;
    }
    return null;
  }

  *places(): Generator<LatLon> {
    for (const [at, lat] of this.lats.entries()) yield { lat, lon: this.lons[at] };
  }
}

/** Ways that cross an extract's edge bring nodes from far outside it, so its own box narrows that of its nodes. */
function narrowed(box: GeoBox, stated: HeaderBox | null): GeoBox {
  if (!stated || box[2] > 180) return box;
  const west = Math.max(box[0], stated.left / 1e9);
  const south = Math.max(box[1], stated.bottom / 1e9);
  const east = Math.min(box[2], stated.right / 1e9);
  const north = Math.min(box[3], stated.top / 1e9);
  return west < east && south < north ? [west, south, east, north] : box;
}

export async function readPbf(file: string): Promise<OsmData> {
  if (!(await buffer(createReadStream(file, { end: 63 }))).includes("OSMHeader")) {
    throw new OperatorError("The file is not an OSM PBF extract. Its name should end in .osm.pbf.");
  }
  const columns = new NodeColumns();
  const found: Pick<OsmData, "nodes" | "ways" | "relations"> = { nodes: [], ways: [], relations: [] };
  let stated: HeaderBox | null = null;

  function take(item: Item): void {
    if (item.type === "node") {
      columns.add(item.id, item);
      if (item.tags) found.nodes.push({ id: item.id, lat: item.lat, lon: item.lon, tags: item.tags });
    } else if (item.type === "way") {
      found.ways.push({ id: item.id, nodeIds: item.refs, tags: item.tags ?? {} });
    } else if (item.type === "relation") {
      const members = item.members.map(({ type, ref, role }) => ({ type, id: ref, role }));
      found.relations.push({ id: item.id, members, tags: item.tags ?? {} });
    } else stated = item.bbox;
  }

  await pipeline(createReadStream(file), new Parser(), async (batches: AsyncIterable<Item[]>) => {
    for await (const batch of batches) batch.forEach(take);
  }).catch((error: Error) => {
    throw new OperatorError(`The extract is damaged or cut short (${error.message}). Download it again.`);
  });

  const box = boxAround(columns.places());
  if (!box) throw new OperatorError("The extract is empty.");
  return { ...found, bounds: narrowed(box, stated), placeOf: (id) => columns.placeOf(id) };
}
