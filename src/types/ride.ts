import type { Position } from "geojson";

import type { Fix, LatLon, Polyline } from "./geo";
import type { Waypoint } from "./library";

/** Where the rider is on the followed line, in the direction that it is followed. */
export interface FollowProgress {
  doneM: number;
  leftM: number;
  offTrackM: number;
  /** The point of the line that `doneM` names. */
  onLine: LatLon;
  /** True while the rider travels against the followed direction. */
  backwards: boolean;
}

export interface RecordingFigures {
  distanceM: number;
  ascentM: number;
  /** Time spent recording, pauses left out. */
  elapsedSec: number;
  movingSec: number;
  speedMps: number;
  maxSpeedMps: number;
  altM: number | null;
  points: number;
  segments: number;
}

export interface FollowedLine {
  trailId: string;
  reversed: boolean;
  /** The points in the followed direction. */
  line: Polyline;
  /** The distance along the line at each point. A gap between segments adds none. */
  alongM: Float64Array;
}

export interface WaypointAhead {
  waypoint: Waypoint;
  distanceM: number;
}

/** The recording as the map draws it. A fix changes only `tail`; `sealed` gains a piece when the tail is full. */
export interface RecordedTrace {
  sealed: Position[][];
  tail: Position[];
}

export type SignalQuality = "searching" | "good" | "weak" | "lost";

/** What the screen shows of a ride, real or previewed. A part keeps its identity until it changes. */
export interface RideView {
  fix: Fix | null;
  signal: SignalQuality;
  /** Fixes reach the app late or in batches. */
  delayed: boolean;
  followed: FollowedLine | null;
  progress: FollowProgress | null;
  /** The off-track alert has sounded and the rider is not back yet. */
  offTrack: boolean;
  /** The next few waypoints along the followed line, nearest first. */
  ahead: WaypointAhead[];
  /** The most pressing waypoint whose alert has fired and that is not yet passed, with its live distance. */
  hazard: WaypointAhead | null;
}

export interface RecordingView {
  /** "stopped" waits for Save or Discard, and can still be resumed. */
  status: "recording" | "paused" | "stopped";
  startedAt: number;
  /** Why it is paused, when the rider did not pause it. */
  interruption: "killed" | null;
  figures: RecordingFigures;
}
