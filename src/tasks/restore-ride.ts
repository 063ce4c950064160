import { EMPTY_TRACE } from "@/constants/ride";
import { buildCourse, type Course } from "@/lib/follow/course";
import type { RestoredRecording } from "@/lib/recording/log";
import { isRiding, NO_RIDE, type RideState } from "@/lib/ride/state";
import { traceOf } from "@/lib/ride/trace";
import { RecordingLog } from "@/services/ride/recording-log";
import { readRideState } from "@/services/ride/ride-state-file";
import type { Disk } from "@/services/storage/disk";
import type { Polyline } from "@/types/geo";
import type { RecordedTrace } from "@/types/ride";

export interface RestoredRide {
  state: RideState;
  course: Course | null;
  log: RecordingLog | null;
  trace: RecordedTrace;
  /** A recording was running when the process ended, and the rider has not been told. */
  wasKilled: boolean;
  /** The parts that could not be read. The rest of the ride goes on without them. */
  unreadable: ("state" | "log" | "trail")[];
}

type LoadLine = (id: string) => Promise<Polyline>;

/** A save deletes the log last, so a kill can leave the recording in both places. */
function isInLibrary({ id, line }: RestoredRecording, loadLine: LoadLine): Promise<boolean> {
  return loadLine(id).then(
    (saved) => saved.lat.length >= line.lat.length,
    () => false,
  );
}

/** Loads the ride as it stood when the process ended. A recording comes back paused; following and alerts carry on. */
export async function restoreRide(disk: Disk, loadLine: LoadLine): Promise<RestoredRide> {
  const unreadable: RestoredRide["unreadable"] = [];
  const orNull = <Value>(part: (typeof unreadable)[number], read: Promise<Value>): Promise<Value | null> =>
    read.catch(() => {
      unreadable.push(part);
      return null;
    });

  const stored = await orNull("state", readRideState(disk));
  const state: RideState = { ...NO_RIDE, ...stored?.ride };
  if (!isRiding(state) && !stored?.recordingStatus) state.delay = NO_RIDE.delay;

  const line = state.following && (await orNull("trail", loadLine(state.following.trailId)));
  const course = line && state.following && buildCourse(line, state.following.reversed);
  if (unreadable.length > 0) {
    state.following = null;
    // The rider may believe that a ride is on, so alerts carry on without the track.
    state.alertsOnly = "app";
  }

  for (const log of (await orNull("log", RecordingLog.leftBehind(disk))) ?? []) {
    const recovery = await orNull("log", log.recover(stored?.logged));
    if (recovery?.damaged) unreadable.push("log");
    const logged = recovery?.recording;
    if (!logged) continue;
    if (stored?.recordingStatus === "stopped" && (await isInLibrary(logged, loadLine))) {
      await orNull("log", log.remove());
      continue;
    }
    const { id, startedAt, recorder } = logged;
    const wasKilled = stored?.recordingStatus !== "paused";
    const interruption = wasKilled || stored?.interrupted ? "killed" : null;
    state.recording = { id, startedAt, recorder, status: "paused", interruption };
    state.alertsOnly = null;
    return { state, course, log, trace: traceOf(logged.line), wasKilled, unreadable };
  }
  return { state, course, log: null, trace: EMPTY_TRACE, wasKilled: false, unreadable };
}
