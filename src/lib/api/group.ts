import { z } from "zod";

import { shownNameSchema } from "./account";

export const JOIN_CODE_LENGTH = 6;
export const MAX_CLIP_SEC = 30;
export const MAX_CLIP_BYTES = 1024 * 1024;
/** A clip's audio as base64, and room for the JSON around it. */
export const MAX_CLIP_MESSAGE_BYTES = Math.ceil(MAX_CLIP_BYTES / 3) * 4 + 1024;

export const newGroupSchema = z.object({ name: shownNameSchema });

export const joinSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, "").toUpperCase())
    .regex(new RegExp(`^[A-Z\\d]{${JOIN_CODE_LENGTH}}$`), `must be ${JOIN_CODE_LENGTH} letters and digits`),
});

export const newClipSchema = z.object({
  durationSec: z.number().positive().max(MAX_CLIP_SEC),
  audio: z.base64().min(1),
});

export type NewClip = z.infer<typeof newClipSchema>;

export const groupSchema = z.object({ id: z.string(), name: z.string(), code: z.string(), ownerId: z.string() });

export type Group = z.infer<typeof groupSchema>;

/** `at` is in epoch milliseconds on the server's clock, as every time in a reply or an event is. */
export const clipSchema = z.object({
  id: z.string(),
  groupId: z.string(),
  userId: z.string(),
  durationSec: z.number(),
  mediaType: z.string(),
  /** Where a member fetches the audio, from the server's root. */
  audioPath: z.string(),
  at: z.number(),
});

export type Clip = z.infer<typeof clipSchema>;

export interface Member {
  userId: string;
  displayName: string;
  sharing: boolean;
  lastLat: number | null;
  lastLon: number | null;
  lastAt: number | null;
}

/** The reply of GET and PATCH /me. */
export interface Profile {
  userId: string;
  phone: string;
  displayName: string;
  group: Group | null;
}
