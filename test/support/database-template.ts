import { createHash } from "node:crypto";
import { cpSync, existsSync, mkdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { lock } from "proper-lockfile";

import { inPackage } from "../../server/package-root";

/** Puts an empty embedded database in a data folder. Making one takes seconds, so it is made once and copied. */
export async function copyEmptyDatabase(dataDir: string): Promise<void> {
  const release = readFileSync(inPackage("node_modules/@electric-sql/pglite/package.json"));
  const template = inPackage("node_modules/.cache/database", createHash("sha1").update(release).digest("hex"));
  const made = `${template}.made`;
  if (!existsSync(made)) {
    mkdirSync(template, { recursive: true });
    const unlock = await lock(template, { stale: 60_000, retries: { retries: 400, factor: 1, minTimeout: 250 } });
    if (!existsSync(made)) await (await PGlite.create(template)).close();
    mkdirSync(made, { recursive: true });
    await unlock();
  }
  cpSync(template, join(dataDir, "database"), { recursive: true });
}
