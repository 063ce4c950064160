import { translator } from "@/i18n/translator";
import { messageCue } from "@/lib/alerts/cue";
import { MAX_CLIP_SEC } from "@/lib/api/group";
import { createQueue } from "@/lib/async/queue";
import { announcer } from "@/services/audio/announcer";
import { type ClipRecording, type RecordedClip, recordClip } from "@/services/audio/clip-recorder";
import { uploadClip } from "@/services/backend/clip.service";
import { dropClipFile, readClipFile } from "@/services/live/clip-file";
import { notifier } from "@/services/notifier";
import { useLiveStore } from "@/store/live-store";
import { useSettingsStore } from "@/store/settings-store";

import type { Membership } from "./group-channel";
import { currentMembership } from "./group-link";

/** Anything shorter is a knock on the button. */
const SHORTEST_SEC = 0.5;

const inTurn = createQueue();
let recording: ClipRecording | null = null;

function countSending(change: 1 | -1): void {
  useLiveStore.setState(({ clipsSending }) => ({ clipsSending: clipsSending + change }));
}

async function record(): Promise<RecordedClip> {
  useLiveStore.setState({ microphone: "opening" });
  recording = recordClip(MAX_CLIP_SEC, () => useLiveStore.setState({ microphone: "listening" }));
  try {
    return await recording.clip;
  } finally {
    recording = null;
    useLiveStore.setState({ microphone: "idle" });
  }
}

async function send({ token, groupId }: Membership, { uri, durationSec }: RecordedClip): Promise<void> {
  countSending(1);
  try {
    if (durationSec < SHORTEST_SEC) return notifier.notify(translator.t("live.talk.tooShort"));
    await inTurn(async () => {
      const audio = await readClipFile(uri);
      // A rider who has left or signed out meanwhile has nothing more to say to that group.
      const now = currentMembership();
      if (now?.token === token && now.groupId === groupId) await uploadClip(groupId, durationSec, audio);
    });
  } finally {
    countSending(-1);
    dropClipFile(uri);
  }
}

/** Records until `stopTalking` or the limit, and sends the clip. Tells of its own failure, and never rejects. */
export async function startTalking(): Promise<void> {
  const membership = currentMembership();
  if (!membership || recording) return;
  try {
    await send(membership, await record());
  } catch (error) {
    const notSent = translator.t("live.talk.notSent");
    notifier.notify(notSent, error instanceof Error ? error.message : undefined);
    // The rider's eyes are on the trail by now.
    announcer.announce([messageCue("info", notSent, useSettingsStore.getState())]);
  }
}

export function stopTalking(): void {
  recording?.stop();
}
