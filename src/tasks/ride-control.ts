import { translator } from "@/i18n/translator";
import type { RideCommand } from "@/lib/ride/commands";
import { newId } from "@/services/new-id";
import { pacedWhileOnScreen } from "@/services/screen-pacer";
import { addRecording, loadLine } from "@/store/library-store";
import type { Track } from "@/types/library";

import { liveRide } from "./live-ride";
import { dismissPreviewHazard, stopPreview } from "./preview-ride";
import type { RideSession } from "./ride-session";

/** Resolves once location is running, or has stopped, as the change needs. */
async function change(work: (session: RideSession) => Promise<void>): Promise<void> {
  const { session, feed } = await liveRide();
  await work(session);
  await feed.keepUp();
}

/** Starting anything real ends a preview, which would hide it. */
function start(work: (session: RideSession) => Promise<void>): Promise<void> {
  stopPreview();
  return change(work);
}

const send = (command: RideCommand): Promise<void> => change((session) => session.command(command));

export async function bootRide(): Promise<void> {
  await liveRide();
}

export async function refreshFeed(): Promise<void> {
  await (await liveRide()).feed.refresh();
}

export async function setMapWatched(on: boolean): Promise<void> {
  const { feed } = await liveRide();
  feed.mapWatched = on;
  await feed.keepUp();
}

/** The track that a waypoint made now belongs to, and is exported with. */
export async function trailUnderWay(): Promise<string | null> {
  const { recording, following } = (await liveRide()).session.state;
  return recording?.id ?? following?.trailId ?? null;
}

export async function dismissHazard(): Promise<void> {
  if (!dismissPreviewHazard()) (await liveRide()).dismissHazard();
}

export const followTrail = (trailId: string): Promise<void> =>
  start(async (session) => {
    const line = await loadLine(trailId);
    await pacedWhileOnScreen((pause) => session.follow(trailId, line, pause));
  });
export const reverseTrail = (): Promise<void> => change((session) => session.reverse());
export const stopFollowing = (): Promise<void> => change((session) => session.unfollow());

export const startAlertsOnly = (): Promise<void> => start((session) => session.command({ type: "startAlertsOnly" }));
export const stopAlertsOnly = (): Promise<void> => send({ type: "stopAlertsOnly" });

export const startRecording = (): Promise<void> => start((session) => session.record(newId(), Date.now()));
export const pauseRecording = (): Promise<void> => send({ type: "pause" });
export const resumeRecording = (): Promise<void> => send({ type: "resume" });
export const stopRecording = (): Promise<void> => send({ type: "stop" });
export const discardRecording = (): Promise<void> => change((session) => session.endRecording());

/** The log is deleted only after the track is stored, so a kill in between brings the recording back. */
export async function saveRecording({ name, notes }: { name: string; notes: string }): Promise<Track> {
  await stopRecording();
  const logged = await (await liveRide()).session.readRecording();
  if (!logged || logged.line.lat.length === 0) throw new Error(translator.t("speech.problem.emptyRecording"));
  const track = await addRecording({ id: logged.id, name, notes, createdAt: logged.startedAt, line: logged.line });
  await discardRecording();
  return track;
}
