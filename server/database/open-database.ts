import { mkdir } from "node:fs/promises";
import { join } from "node:path";

import type { Config } from "../config";
import type { Database } from "./database";
import { openEmbedded } from "./embedded";
import { openPostgres } from "./postgres";

/** Opens the database and brings its tables up to date. */
export async function openDatabase({
  DATABASE_URL,
  DATA_DIR,
}: Pick<Config, "DATABASE_URL" | "DATA_DIR">): Promise<Database> {
  if (DATABASE_URL) return openPostgres(DATABASE_URL);
  await mkdir(DATA_DIR, { recursive: true });
  return openEmbedded(join(DATA_DIR, "database"));
}
