import { and, desc, eq, inArray } from "drizzle-orm";

import { type Clip, MAX_CLIP_BYTES, type NewClip } from "@/lib/api/group";

import { ApiError } from "../api-error";
import type { Db } from "../database/database";
import { countTry, MINUTE_MS } from "../database/limits";
import { clips } from "../database/tables";
import { publish, toGroup } from "../live/notices";
import { requireMember, withGroupsLocked } from "./roster";

const CLIPS_PER_MINUTE = 30;
const KEPT_PER_GROUP = 100;

const SIGNATURES: [RegExp, string][] = [
  [/^.{4}ftyp/s, "audio/mp4"],
  [/^\x1aE\xdf\xa3/, "audio/webm"],
  [/^OggS/, "audio/ogg"],
  [/^RIFF.{4}WAVE/s, "audio/wav"],
];

/** Never the sender's word, so that a clip can't be served as a page. */
export function mediaTypeOf(audio: Buffer): string {
  const head = audio.toString("latin1", 0, 12);
  return SIGNATURES.find(([signature]) => signature.test(head))?.[1] ?? "application/octet-stream";
}

/** Stores a clip from an upload or a socket, and announces it. */
export async function addClip(db: Db, userId: string, groupId: string | null, sent: NewClip): Promise<Clip> {
  const audio = Buffer.from(sent.audio, "base64");
  if (audio.length > MAX_CLIP_BYTES) throw new ApiError(413, "tooLarge", "A clip may hold 1 MiB of audio.");
  await countTry(db, [{ key: `clips ${userId}`, max: CLIPS_PER_MINUTE, windowMs: MINUTE_MS }]);

  const store = async (tx: Db): Promise<Clip> => {
    const group = await requireMember(tx, userId, groupId);
    const facts = { groupId: group.id, userId, durationSec: sent.durationSec };
    const at = Date.now();
    const [{ id }] = await tx
      .insert(clips)
      .values({ ...facts, audio, createdAt: new Date(at) })
      .returning({ id: clips.id });
    const clip = { id, ...facts, mediaType: mediaTypeOf(audio), audioPath: `/groups/${group.id}/clips/${id}`, at };
    await publish(tx, [toGroup(group.id, { type: "clip", ...clip })]);

    const surplus = tx
      .select({ id: clips.id })
      .from(clips)
      .where(eq(clips.groupId, group.id))
      .orderBy(desc(clips.createdAt))
      .offset(KEPT_PER_GROUP);
    await tx.delete(clips).where(inArray(clips.id, surplus));
    return clip;
  };
  return withGroupsLocked(db, store, "shared");
}

export async function readClipAudio(db: Db, groupId: string, clipId: string): Promise<Buffer> {
  const [clip] = await db
    .select({ audio: clips.audio })
    .from(clips)
    .where(and(eq(clips.id, clipId), eq(clips.groupId, groupId)));
  if (!clip) throw new ApiError(404, "noSuchClip", "That clip is no longer stored.");
  return Buffer.from(clip.audio);
}
