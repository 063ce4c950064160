import { z } from "zod";

import { routePlanSchema } from "@/lib/plan/plan-schema";
import type { KeyValues } from "@/services/storage/disk";
import type { Trail } from "@/types/library";

const KEY = "trail-index";
const FORMAT_VERSION = 1;
/** Android can't read back a row over 2 MB, and a character takes up to 3 bytes. */
const MAX_CHARACTERS = 600_000;

const summary = z.object({
  id: z.string(),
  name: z.string(),
  notes: z.string(),
  createdAt: z.number(),
  distanceM: z.number(),
  ascentM: z.number(),
  pointCount: z.number(),
  segmentCount: z.number(),
  bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  sketch: z.string(),
  sourceFile: z.object({ id: z.string(), name: z.string() }).nullable(),
  visible: z.boolean(),
});
const indexSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  trails: z.array(
    z.discriminatedUnion("kind", [
      summary.extend({ kind: z.literal("track"), source: z.enum(["imported", "recorded"]) }),
      summary.extend({ kind: z.literal("route"), plan: routePlanSchema.optional() }),
    ]),
  ),
});

/** A copy of the trails' summary files that spares start-up reading each one. It may lack a trail, but is never stale. */
export class TrailIndex {
  constructor(private readonly keyValues: KeyValues) {}

  /** Null when there is no index that can be read. */
  async read(): Promise<Trail[] | null> {
    try {
      return indexSchema.parse(JSON.parse((await this.keyValues.getItem(KEY)) ?? "")).trails;
    } catch {
      return null;
    }
  }

  /** Keeps as many trails as fit in one row. */
  async write(trails: Trail[]): Promise<void> {
    let room = MAX_CHARACTERS;
    const fitting = trails.filter((trail) => {
      const size = JSON.stringify(trail).length + 1;
      if (size > room) return false;
      room -= size;
      return true;
    });
    await this.keyValues.setItem(KEY, JSON.stringify({ version: FORMAT_VERSION, trails: fitting }));
  }

  /** Call before a summary file changes. The next start-up indexes it again. */
  async forget(id: string): Promise<void> {
    const trails = await this.read();
    const others = trails?.filter((trail) => trail.id !== id) ?? [];
    if (others.length !== trails?.length) await this.write(others);
  }
}
