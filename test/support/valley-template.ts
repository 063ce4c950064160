import { cpSync, mkdirSync, readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import { lock } from "proper-lockfile";

import { hashFiles } from "../../server/hash-files";
import { inPackage } from "../../server/package-root";
import { openRegion } from "../../server/region/build-region";

const SOURCES = ["server", "src/lib/sample", "src/lib/geo", "pnpm-lock.yaml"];

/** Puts the valley in a data folder. It is built once for each state of the code that builds it, and copied. */
export async function copyValley(dataDir: string): Promise<void> {
  const cache = inPackage("node_modules/.cache/valley");
  const version = hashFiles(SOURCES.map((source) => inPackage(source)));
  mkdirSync(cache, { recursive: true });
  const unlock = await lock(cache, { stale: 60_000, retries: { retries: 1000, factor: 1, minTimeout: 100 } });
  try {
    for (const name of readdirSync(cache)) if (name !== version) rmSync(join(cache, name), { recursive: true });
    await openRegion(join(cache, version), () => {});
    cpSync(join(cache, version), dataDir, { recursive: true });
  } finally {
    await unlock();
  }
}
