import { z } from "zod";

import { createQueue } from "@/lib/async/queue";
import { revokeToken } from "@/services/backend/account.service";
import { failedWith } from "@/services/backend/backend-error";
import { removeMember } from "@/services/backend/group.service";

import { secretValue } from "./secret-value";

const RETRY_MS = 30_000;
/** Refusals that leave nothing to undo. */
const ALREADY_DONE = ["signedOut", "notMember", "noSuchMember"];

const farewellSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("leave"), token: z.string(), userId: z.string(), groupId: z.string() }),
  z.object({ kind: z.literal("signOut"), token: z.string() }),
]);

/** A leave or a sign-out that has happened on the phone, and that the server has yet to hear of. */
type Farewell = z.infer<typeof farewellSchema>;

const stored = secretValue("farewells", z.array(farewellSchema));
const inTurn = createQueue();

/** Oldest first, so that a leave goes before the sign-out that ends its token. */
let unsent: Farewell[] = [];
let retry: ReturnType<typeof setTimeout> | undefined;

export async function loadFarewells(): Promise<void> {
  unsent = (await stored.load()) ?? [];
}

export function isSigningOut(token: string): boolean {
  return unsent.some((each) => each.kind === "signOut" && each.token === token);
}

/** The groups that the server may still count this user in. */
export function groupsLeftBy(userId: string): string[] {
  return unsent.flatMap((each) => (each.kind === "leave" && each.userId === userId ? [each.groupId] : []));
}

async function send(farewell: Farewell): Promise<void> {
  try {
    if (farewell.kind === "signOut") await revokeToken(farewell.token);
    else await removeMember(farewell.groupId, farewell.userId, farewell.token);
  } catch (error) {
    if (!ALREADY_DONE.some((code) => failedWith(error, code))) throw error;
  }
}

/** Rejects when the server has not heard them all, and then tries again by itself. */
export function sendFarewells(): Promise<void> {
  return inTurn(async () => {
    clearTimeout(retry);
    try {
      while (unsent.length > 0) {
        await send(unsent[0]);
        unsent = unsent.slice(1);
        await stored.save(unsent);
      }
    } catch (error) {
      retry = setTimeout(nudgeFarewells, RETRY_MS);
      throw error;
    }
  });
}

/** Sends them with nobody waiting on the outcome. */
export function nudgeFarewells(): void {
  sendFarewells().catch(() => {});
}

/** Counts from this call on. Settles once it is stored, without waiting for the server. */
export function addFarewell(farewell: Farewell): Promise<void> {
  unsent = [...unsent, farewell];
  return stored.save(unsent).finally(nudgeFarewells);
}
