import { z } from "zod";

import { isFinished } from "@/lib/corridor/corridor-state";
import { sealJson, unsealJson } from "@/lib/library/sealed-file";
import { appDisk } from "@/services/storage/app-disk";
import { DRAFT_SUFFIX, readWhole, writeWhole } from "@/services/storage/whole-file";
import { type Corridor, CORRIDOR_GAPS, CORRIDOR_WIDTHS_KM, type CorridorOrder, type PackArea } from "@/types/offline";
import { BASE_MAPS } from "@/types/settings";

import { mapPacks } from "./map-packs";
import type { PackTag } from "./types";

const FOLDER = "corridors";

const boxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
const orderSchema = z.object({
  id: z.string(),
  trailId: z.string(),
  name: z.string(),
  widthKm: z.literal(CORRIDOR_WIDTHS_KM),
  style: z.enum(BASE_MAPS),
  createdAt: z.number(),
  dataBounds: boxSchema,
  estimateBytes: z.number(),
  gap: z.enum(CORRIDOR_GAPS).nullable(),
  tileTemplates: z.array(z.string()).optional(),
});
const tagSchema = z.object({
  version: z.literal(1),
  order: orderSchema,
  area: z.object({ bounds: boxSchema, minZoom: z.number(), maxZoom: z.number() }),
  index: z.number(),
  count: z.number(),
});

const fileOf = (id: string): string => `${FOLDER}/${id}`;

export function queuedCorridor(order: CorridorOrder, areas: Corridor["areas"]): Corridor {
  return { ...order, areas, state: "queued", fault: null, progress: 0, sizeBytes: 0 };
}

export function tagFor(corridor: Corridor, area: PackArea, index: number): PackTag {
  return { version: 1, order: orderSchema.parse(corridor), area, index, count: corridor.areas.length };
}

export function writeCorridor(corridor: Corridor): Promise<void> {
  return writeWhole(appDisk, fileOf(corridor.id), sealJson(corridor));
}

/** The file goes first, which needs no room. After a kill, the packs that are left are listed again. */
export async function eraseCorridor(id: string): Promise<void> {
  await appDisk.remove(fileOf(id) + DRAFT_SUFFIX);
  await appDisk.remove(fileOf(id));
  await mapPacks.remove(id);
}

async function readFiles(): Promise<Corridor[]> {
  const ids = new Set((await appDisk.list(FOLDER)).map((name) => name.replace(DRAFT_SUFFIX, "")));
  const reads = [...ids].map((id) => readWhole(appDisk, fileOf(id), unsealJson<Corridor>).catch(() => null));
  return (await Promise.all(reads)).filter((corridor) => corridor !== null);
}

async function tagsByCorridor(): Promise<Map<string, PackTag[]>> {
  const byId = new Map<string, PackTag[]>();
  for (const stored of await mapPacks.tags()) {
    const tag = tagSchema.safeParse(stored).data;
    if (tag && !byId.get(tag.order.id)?.push(tag)) byId.set(tag.order.id, [tag]);
  }
  return byId;
}

function rebuilt(tags: PackTag[]): Corridor {
  const [{ order, count }] = tags;
  const areas: Corridor["areas"] = Array.from({ length: count }, () => null);
  for (const { index, area } of tags) areas[index] = area;
  return queuedCorridor({ ...order, gap: areas.includes(null) ? "holes" : order.gap }, areas);
}

/**
 * Every corridor, newest first, held against the packs. One whose file is lost is put together from its packs, and one
 * whose packs are lost, as after a restore from a backup, is queued again.
 */
export async function readCorridors(): Promise<Corridor[]> {
  const [filed, packed] = await Promise.all([readFiles(), tagsByCorridor()]);
  const corridors = filed.map((corridor) => {
    const packCount = packed.get(corridor.id)?.length ?? 0;
    packed.delete(corridor.id);
    const finished = isFinished(corridor.state);
    if (finished && packCount < corridor.areas.filter(Boolean).length) return queuedCorridor(corridor, corridor.areas);
    return corridor.state === "downloading" ? { ...corridor, state: "queued" as const } : corridor;
  });
  return [...corridors, ...[...packed.values()].map(rebuilt)].sort((a, b) => b.createdAt - a.createdAt);
}
