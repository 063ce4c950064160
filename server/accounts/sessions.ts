import { createHash, randomBytes, randomInt } from "node:crypto";
import { eq } from "drizzle-orm";
import type { FastifyInstance, FastifyRequest } from "fastify";

import type { Credentials } from "@/lib/api/account";

import { ApiError } from "../api-error";
import type { Db } from "../database/database";
import { accounts, memberships, sessions } from "../database/tables";
import { publish } from "../live/notices";
import { stopSharing } from "../live/positions";

export interface Session {
  tokenHash: string;
  userId: string;
}

function hashToken(token: string): string {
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
    const token = randomBytes(32).toString("base64url");
    await tx.insert(sessions).values({ tokenHash: hashToken(token), userId });
    return { token, userId };
  });
}

export async function findSession(db: Db, token: unknown): Promise<Session | undefined> {
  if (typeof token !== "string") return undefined;
  const [session] = await db
    .select({ tokenHash: sessions.tokenHash, userId: sessions.userId })
    .from(sessions)
    .where(eq(sessions.tokenHash, hashToken(token)));
  return session;
}

export function endSession(db: Db, { tokenHash, userId }: Session): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    await publish(tx, [{ kind: "signedOut", userId, tokenHash }]);
    await stopSharing(tx, userId);
  });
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
