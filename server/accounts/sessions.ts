import { createHash, randomBytes, randomInt } from "node:crypto";
import { and, desc, eq, gt, inArray, lte, ne, type SQL } from "drizzle-orm";
import type { FastifyInstance, FastifyRequest } from "fastify";

import type { Credentials } from "@/lib/api/account";

import { ApiError } from "../api-error";
import type { Db } from "../database/database";
import { DAY_MS, HOUR_MS } from "../database/limits";
import { accounts, memberships, sessions } from "../database/tables";
import { publish } from "../live/notices";
import { stopSharing } from "../live/positions";

export interface Session {
  tokenHash: string;
  userId: string;
}

/** Longer than a winter off, since signing in again needs a signal that the trailhead may lack. */
const IDLE_LIFE_MS = 270 * DAY_MS;
const SESSIONS_PER_ACCOUNT = 5;

const idleLimit = (): Date => new Date(Date.now() - IDLE_LIFE_MS);

/** Deletes the chosen sessions, and closes their sockets on every instance. */
async function dropSessions(tx: Db, which: SQL): Promise<void> {
  const dropped = await tx.delete(sessions).where(which).returning();
  await publish(
    tx,
    dropped.map(({ userId, tokenHash }) => ({ kind: "signedOut", userId, tokenHash })),
  );
}

export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

/** Signs in a number that has proved itself, making its account if it has none. */
export function openSession(db: Db, phone: string): Promise<Credentials> {
  return db.transaction(async (tx) => {
    const [{ id: userId }] = await tx
      .insert(accounts)
      .values({ phone, displayName: `Rider ${randomInt(1000, 10_000)}` })
      .onConflictDoUpdate({ target: accounts.phone, set: { phone } })
      .returning();
    await tx.insert(memberships).values({ userId }).onConflictDoNothing();

    const leastUsed = tx
      .select({ tokenHash: sessions.tokenHash })
      .from(sessions)
      .where(eq(sessions.userId, userId))
      .orderBy(desc(sessions.usedAt))
      .offset(SESSIONS_PER_ACCOUNT - 1);
    await dropSessions(tx, inArray(sessions.tokenHash, leastUsed));

    const token = randomBytes(32).toString("base64url");
    await tx.insert(sessions).values({ tokenHash: hashToken(token), userId, usedAt: new Date() });
    return { token, userId };
  });
}

/** Finding a session counts as a use of it. */
export async function findSession(db: Db, token: unknown): Promise<Session | undefined> {
  if (typeof token !== "string") return undefined;
  const own = eq(sessions.tokenHash, hashToken(token));
  const [session] = await db
    .select()
    .from(sessions)
    .where(and(own, gt(sessions.usedAt, idleLimit())));
  if (session && Date.now() - session.usedAt.getTime() > HOUR_MS) {
    await db.update(sessions).set({ usedAt: new Date() }).where(own);
  }
  return session;
}

/** Signs out this device or all the account's others. A position goes with the device that sent it. */
export function signOut(db: Db, { tokenHash, userId }: Session, devices: "this" | "others"): Promise<void> {
  const chosen = (devices === "this" ? eq : ne)(sessions.tokenHash, tokenHash);
  return db.transaction(async (tx) => {
    await dropSessions(tx, and(eq(sessions.userId, userId), chosen)!);
    await stopSharing(tx, userId, (from) => (devices === "this" ? from !== tokenHash : from === tokenHash));
  });
}

export function dropIdleSessions(db: Db): Promise<void> {
  return db.transaction((tx) => dropSessions(tx, lte(sessions.usedAt, idleLimit())));
}

/** Makes every route of this plugin refuse a caller who is not signed in, before the body is read. */
export function requireSession(app: FastifyInstance, db: Db): void {
  app.decorateRequest("session", null);
  app.addHook("onRequest", async (request, reply) => {
    void reply.header("cache-control", "no-store");
    const session = await findSession(db, request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]);
    if (!session) throw new ApiError(401, "signedOut", "Sign in first.");
    request.setDecorator("session", session);
  });
}

export function callerOf(request: FastifyRequest): Session {
  return request.getDecorator<Session>("session");
}
