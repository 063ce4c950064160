import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import { gzip } from "node:zlib";

import { readIfThere } from "./tile-store";

const GLYPHS_PER_RANGE = 256;
const RANGES = 256;

/** Every range, gzipped, by its name such as `0-255`. An offline pack asks for all, so one that we lack is null. */
export async function loadGlyphs(): Promise<Map<string, Buffer | null>> {
  const root = dirname(createRequire(import.meta.url).resolve("smp-noto-glyphs/package.json"));
  const ranges = Array.from({ length: RANGES }, async (_, i) => {
    const name = `${i * GLYPHS_PER_RANGE}-${(i + 1) * GLYPHS_PER_RANGE - 1}`;
    const glyphs = await readIfThere(join(root, "fixtures", "glyphs", `${name}.pbf`));
    return [name, glyphs && (await promisify(gzip)(glyphs))] as const;
  });
  return new Map(await Promise.all(ranges));
}
