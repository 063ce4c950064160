import { normalizeIP } from "@fastify/rate-limit";
import { and, eq, gt, lte, sql } from "drizzle-orm";

import { ApiError } from "../api-error";
import type { Db } from "./database";
import { tallies } from "./tables";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Limit {
  /** What is counted, and for whom. */
  key: string;
  max: number;
  windowMs: number;
}

/** An IPv6 network counts as one address, since one subscriber holds all of it. */
export function hourlyByAddress(what: string, ip: string, max: number): Limit {
  return { key: `${what} ${normalizeIP(ip)}`, max, windowMs: HOUR_MS };
}

/** Counts a try against each limit in turn, each in one statement, and throws at the first that is used up. */
export async function countTry(db: Db, limits: Limit[]): Promise<void> {
  const now = new Date();
  const lapsed = lte(tallies.expiresAt, now);
  for (const { key, max, windowMs } of limits) {
    const [{ count, expiresAt }] = await db
      .insert(tallies)
      .values({ key, count: 1, expiresAt: new Date(now.getTime() + windowMs) })
      .onConflictDoUpdate({
        target: tallies.key,
        set: {
          count: sql`case when ${lapsed} then 1 else least(${tallies.count}, ${max}) + 1 end`,
          expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${tallies.expiresAt} end`,
        },
      })
      .returning();
    if (count > max) {
      const waitMin = Math.ceil((expiresAt.getTime() - now.getTime()) / MINUTE_MS);
      throw new ApiError(429, "tooManyTries", `Too many tries. Try again in ${waitMin} min.`);
    }
  }
}

/** Takes back a try that turned out not to count. One row at a time, so that two of these can't deadlock. */
export async function forgiveTry(db: Db, limits: Limit[]): Promise<void> {
  for (const { key } of limits) {
    await db
      .update(tallies)
      .set({ count: sql`${tallies.count} - 1` })
      .where(and(eq(tallies.key, key), gt(tallies.count, 0)));
  }
}
