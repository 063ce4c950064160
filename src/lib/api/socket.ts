import { z } from "zod";

import { clipSchema, groupSchema, newClipSchema } from "./group";

/** Why the server closed a socket. After any other code, reconnect with backoff. */
export const CLOSE_CODES = {
  /** The token is unknown or was signed out. Do not reconnect. */
  signedOut: 4401,
  /** The account opened too many newer sockets. */
  replaced: 4409,
  flooding: 4429,
} as const;

/** The server keeps a position's `at` only if it lies this close before its own clock. */
export const TRUSTED_AGE_MS = 30_000;

const place = { lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) };
const userId = z.string();

export const clientMessageSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("pos"),
    ...place,
    at: z.union([z.number(), z.iso.datetime({ offset: true }).transform(Date.parse)]),
  }),
  newClipSchema.extend({ type: z.literal("clip") }),
  z.object({ type: z.literal("stop_sharing") }),
  z.object({ type: z.literal("ping") }),
]);

export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const serverEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("member_pos"), userId, ...place, at: z.number() }),
  z.object({ type: z.literal("member_hidden"), userId }),
  z.object({ type: z.literal("member_joined"), userId, displayName: z.string() }),
  z.object({ type: z.literal("member_renamed"), userId, displayName: z.string() }),
  z.object({ type: z.literal("member_left"), userId, removed: z.boolean() }),
  z.object({ type: z.literal("group_changed"), group: groupSchema }),
  z.object({ type: z.literal("group_closed"), groupId: z.string() }),
  clipSchema.extend({ type: z.literal("clip") }),
  z.object({ type: z.literal("resync") }),
  z.object({ type: z.literal("pong"), now: z.number() }),
  z.object({ type: z.literal("error"), error: z.string(), message: z.string() }),
]);

export type ServerEvent = z.infer<typeof serverEventSchema>;
