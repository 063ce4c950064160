import { breakClimb, type Climb, climbTo, NO_CLIMB } from "@/lib/geo/ascent";
import { metresBetween } from "@/lib/geo/sphere";
import type { Fix, LatLon } from "@/types/geo";
import type { RecordingFigures } from "@/types/ride";

import { type Motion, movingSpeedMps, startMotion, stepMotion } from "./motion";

/** The figures that cannot be worked out from the points. */
type Gauges = Pick<RecordingFigures, "elapsedSec" | "movingSec" | "maxSpeedMps" | "altM">;

interface TrackPoint extends Omit<Fix, "headingDeg"> {
  /** Counts from 1. Each point names its own, so that a lost "break" cannot join two segments. */
  segment: number;
}

/** `serial` counts entries from 1, so that one written twice is read once. A "tick" is a fix that adds no point. */
export type LogEntry = { serial: number; gauges: Gauges } & (
  ({ type: "point" } & TrackPoint) | { type: "tick" } | { type: "break" }
);

export interface Recorder {
  figures: RecordingFigures;
  climb: Climb;
  /** That of the last log entry. */
  serial: number;
  /** The time of the last fix, good or not. Null while paused. */
  clockAt: number | null;
  /** Null while no segment is open. */
  motion: Motion | null;
}

interface RecorderStep {
  recorder: Recorder;
  entries: LogEntry[];
}

export const NEW_RECORDER: Recorder = {
  figures: {
    distanceM: 0,
    ascentM: 0,
    elapsedSec: 0,
    movingSec: 0,
    speedMps: 0,
    maxSpeedMps: 0,
    altM: null,
    points: 0,
    segments: 0,
  },
  climb: NO_CLIMB,
  serial: 0,
  clockAt: null,
  motion: null,
};

const POOREST_ACCURACY_M = 30;
/** Less than this since the last point is not worth a last one at a pause. */
const SHORTEST_TAIL_M = 2;

function stamp({
  serial,
  figures: { elapsedSec, movingSec, maxSpeedMps, altM },
}: Recorder): Pick<LogEntry, "serial" | "gauges"> {
  return { serial, gauges: { elapsedSec, movingSec, maxSpeedMps, altM } };
}

function mark(before: Recorder, type: "tick" | "break"): RecorderStep {
  const recorder = { ...before, serial: before.serial + 1 };
  return { recorder, entries: [{ type, ...stamp(recorder) }] };
}

/** `previous` is the last point of the open segment, or null to open one. */
function keep(before: Recorder, previous: LatLon | null, fix: Fix): RecorderStep {
  const { figures } = before;
  const { lat, lon, at, altM, speedMps, accuracyM } = fix;
  const climb = altM === null ? before.climb : climbTo(before.climb, altM);
  const segment = figures.segments + (previous ? 0 : 1);
  const recorder = {
    ...before,
    climb,
    serial: before.serial + 1,
    figures: {
      ...figures,
      distanceM: figures.distanceM + (previous ? metresBetween(previous, fix) : 0),
      ascentM: climb.ascentM,
      points: figures.points + 1,
      segments: segment,
    },
  };
  return {
    recorder,
    entries: [{ type: "point", ...stamp(recorder), segment, lat, lon, at, altM, speedMps, accuracyM }],
  };
}

export function stepRecorder(before: Recorder, fix: Fix): RecorderStep {
  const clockAt = fix.at;
  const elapsedSec = before.figures.elapsedSec + (clockAt - (before.clockAt ?? clockAt)) / 1000;
  if (fix.accuracyM > POOREST_ACCURACY_M) {
    const speedMps = movingSpeedMps(fix.speedMps);
    return mark({ ...before, clockAt, figures: { ...before.figures, elapsedSec, speedMps } }, "tick");
  }

  const last = before.motion;
  const step = last ? stepMotion(last, fix) : { motion: startMotion(fix), keep: true, movingSec: 0 };
  const { speedMps } = step.motion;
  // A speed counts once two readings in a row reach it, so one bad reading is never the maximum.
  const isReading = step.keep || fix.speedMps !== null;
  const heldMps = isReading ? Math.min(speedMps, last?.speedMps ?? 0) : 0;
  const figures = {
    ...before.figures,
    elapsedSec,
    movingSec: before.figures.movingSec + step.movingSec,
    speedMps,
    maxSpeedMps: Math.max(before.figures.maxSpeedMps, heldMps),
    altM: fix.altM ?? before.figures.altM,
  };
  const recorder = { ...before, clockAt, motion: step.motion, figures };
  return step.keep ? keep(recorder, last?.kept ?? null, fix) : mark(recorder, "tick");
}

/** Closes the segment for Pause or Stop, at the place where the rider last was. */
export function breakRecorder(before: Recorder): RecorderStep {
  const { motion } = before;
  if (before.clockAt === null) return { recorder: before, entries: [] };
  const hasTail = motion && motion.speedMps > 0 && metresBetween(motion.kept, motion.seen) >= SHORTEST_TAIL_M;
  const tail = hasTail ? keep(before, motion.kept, motion.seen) : { recorder: before, entries: [] };
  const { climb, figures, serial } = tail.recorder;
  const closed = mark(
    { ...NEW_RECORDER, serial, climb: breakClimb(climb), figures: { ...figures, speedMps: 0 } },
    "break",
  );
  return { recorder: closed.recorder, entries: [...tail.entries, ...closed.entries] };
}
