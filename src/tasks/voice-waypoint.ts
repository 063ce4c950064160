import { translator } from "@/i18n/translator";
import { type ClipRecording, recordClip } from "@/services/audio/clip-recorder";
import { writeDate } from "@/services/local-date";
import { notifier } from "@/services/notifier";
import { dropMedia, keepMedia } from "@/services/storage/media";
import { newWaypoint, saveWaypoint, updateWaypoints, useLibraryStore } from "@/store/library-store";
import { useRideStore } from "@/store/ride-store";
import { useVoiceStore } from "@/store/voice-store";
import type { LatLon } from "@/types/geo";

import { trailUnderWay } from "./ride-control";

export const VOICE_NOTE_SEC = 15;

let recording: ClipRecording | null = null;

/** Named by its time, which is all that tells one voice note from the next in a list. */
async function savePosition({ lat, lon }: LatLon): Promise<string> {
  const name = writeDate(Date.now(), { withTime: true });
  const waypoint = newWaypoint({ lat, lon, name, category: "voice", trackId: await trailUnderWay() });
  await saveWaypoint(waypoint);
  return waypoint.id;
}

async function addAudio(waypointId: string): Promise<void> {
  recording = recordClip(VOICE_NOTE_SEC, () => useVoiceStore.setState({ status: "listening" }));
  const { uri, extension } = await recording.clip;
  useVoiceStore.setState({ status: "busy" });
  const audioFile = await keepMedia(uri, extension);
  try {
    await updateWaypoints([waypointId], { audioFile });
  } finally {
    // The save failed, or the waypoint was deleted meanwhile.
    const { waypoints } = useLibraryStore.getState();
    if (!waypoints.some((waypoint) => waypoint.audioFile === audioFile)) await dropMedia(audioFile);
  }
}

/** The position is stored before the microphone opens, so a kill or a refusal costs only the audio. Rejects when it can't be. */
export async function markByVoice(): Promise<void> {
  if (useVoiceStore.getState().status !== "idle") return;
  const { fix, signal } = useRideStore.getState().live;
  if (!fix || signal === "lost") {
    return notifier.notify(translator.t("voice.noFix.title"), translator.t("voice.noFix.body"));
  }
  useVoiceStore.setState({ status: "busy" });
  try {
    await addAudio(await savePosition(fix)).then(
      () => notifier.notify(translator.t("voice.saved")),
      (error: Error) => notifier.notify(translator.t("voice.withoutAudio"), error.message),
    );
  } finally {
    useVoiceStore.setState({ status: "idle" });
  }
}

export function finishVoiceNote(): void {
  recording?.stop();
}
