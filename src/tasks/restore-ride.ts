import { EMPTY_TRACE } from "@/constants/ride";
import { buildCourse, type Course } from "@/lib/follow/course";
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

/** Loads the ride as it stood when the process ended. A recording comes back paused; following and alerts carry on. */
export async function restoreRide(disk: Disk, loadLine: (id: string) => Promise<Polyline>): Promise<RestoredRide> {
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
  if (!course && state.following) {
    state.following = null;
    // The rider believes that a ride is on, so alerts carry on without the track.
    state.alertsOnly = "app";
  }

  for (const log of (await orNull("log", RecordingLog.leftBehind(disk))) ?? []) {
    const logged = await orNull("log", log.read());
    if (!logged) continue;
    const { id, startedAt, recorder } = logged;
    const wasKilled = stored?.recordingStatus !== "paused";
    const interruption = wasKilled || stored?.interrupted ? "killed" : null;
    state.recording = { id, startedAt, recorder, status: "paused", interruption };
    return { state, course, log, trace: traceOf(logged.line), wasKilled, unreadable };
  }
  return { state, course, log: null, trace: EMPTY_TRACE, wasKilled: false, unreadable };
}
