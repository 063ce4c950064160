import { toBase64 } from "@exodus/bytes/base64.js";

import { type Clip, clipSchema, type NewClip } from "@/lib/api/group";

import { readReply } from "./backend-error";
import { http } from "./http";

/** The longest clip is about 320 kB to send, which takes a while on one bar of signal. */
const UPLOAD_TIMEOUT_MS = 60_000;

export async function uploadClip(groupId: string, durationSec: number, audio: Uint8Array): Promise<Clip> {
  const clip: NewClip = { durationSec, audio: toBase64(audio) };
  const path = `/groups/${encodeURIComponent(groupId)}/clips`;
  return readReply(clipSchema, await http.post(path, clip, { timeout: UPLOAD_TIMEOUT_MS }));
}

/** React Native's XMLHttpRequest keeps the timeout natively, so this ends on a locked Android too. */
export async function downloadClip({ audioPath }: Clip, signal: AbortSignal): Promise<Uint8Array<ArrayBuffer>> {
  const { data } = await http.get<ArrayBuffer>(audioPath, { responseType: "arraybuffer", signal });
  return new Uint8Array(data);
}
