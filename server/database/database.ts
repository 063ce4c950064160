import { DrizzleQueryError } from "drizzle-orm";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

import { inPackage } from "../package-root";

/** The database, or a transaction in it. The embedded one has one connection: inside a transaction, use only that. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Listener {
  hear(payload: string): void;
  /** Listening has begun again after a gap, in which payloads were lost. */
  resume(): void;
}

export interface Database {
  db: Db;
  /** Hears what every instance sends on CHANNEL, in the order of their commits. */
  listen(listener: Listener): Promise<void>;
  /** Frees the space of deleted rows. */
  vacuum(): Promise<void>;
  close(): Promise<void>;
}

export const CHANNEL = "off_road_gps";
export const MIGRATIONS = { migrationsFolder: inPackage("server", "database", "migrations") };
/** The keys of our advisory locks. */
export const LOCKS = { migration: 0x4f524701, groups: 0x4f524702 };

/** A failed query's error quotes its values: phone numbers, positions and audio. This one is safe to print. */
export function withoutValues(error: unknown): unknown {
  if (!(error instanceof DrizzleQueryError)) return error;
  return new Error(`A query failed: ${error.cause?.message}\n${error.query}`);
}

export function logFault(error: unknown): void {
  console.error(withoutValues(error));
}
