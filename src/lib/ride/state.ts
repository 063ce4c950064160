import { z } from "zod";

import { approachSchema } from "@/lib/alerts/approach";
import type { ArmedWaypoints } from "@/lib/alerts/armed-waypoints";
import { delaySchema, NO_DELAY } from "@/lib/alerts/delay";
import { NOTHING_FIRED, proximitySchema } from "@/lib/alerts/proximity";
import { NO_SIGNAL_YET, type Signal } from "@/lib/alerts/signal";
import type { Course } from "@/lib/follow/course";
import { followStateSchema } from "@/lib/follow/follower";
import { offTrackStateSchema } from "@/lib/follow/off-track";
import type { LogEntry } from "@/lib/recording/log";
import type { Recorder } from "@/lib/recording/recorder";
import type { Waypoint } from "@/types/library";
import type { FollowProgress, RecordingView } from "@/types/ride";

import { gateSchema, OPEN_GATE } from "./gate";
import { motionSchema, NO_MOTION } from "./motion";

/** The part of a ride that is stored after each fix and outlives the process. */
export const lastingRideSchema = z.object({
  gate: gateSchema,
  proximity: proximitySchema,
  approaches: z.array(approachSchema),
  delay: delaySchema,
  motion: motionSchema,
  following: z
    .object({ trailId: z.string(), reversed: z.boolean(), follower: followStateSchema, offTrack: offTrackStateSchema })
    .nullable(),
  /** Who started "Alerts only". "declined" means that the rider stopped it, so the app does not start it again. */
  alertsOnly: z.enum(["rider", "app", "declined"]).nullable(),
});
export type LastingRide = z.infer<typeof lastingRideSchema>;

export interface Recording extends Omit<RecordingView, "figures"> {
  id: string;
  recorder: Recorder;
}

export interface RideState extends LastingRide {
  signal: Signal;
  progress: FollowProgress | null;
  /** Restored from its log. */
  recording: Recording | null;
}

export const NO_RIDE: RideState = {
  gate: OPEN_GATE,
  proximity: NOTHING_FIRED,
  approaches: [],
  delay: NO_DELAY,
  motion: NO_MOTION,
  following: null,
  alertsOnly: null,
  signal: NO_SIGNAL_YET,
  progress: null,
  recording: null,
};

/** What a ride is measured against. */
export interface RideWorld {
  armed: ArmedWaypoints;
  course: Course | null;
  offTrackM: number;
}

export type RideEvent =
  | { type: "progressed"; at: number; progress: FollowProgress }
  | { type: "entered"; at: number; waypoint: Waypoint }
  | { type: "leftTrack"; at: number }
  | { type: "returnedToTrack"; at: number }
  | { type: "logged"; entries: LogEntry[] }
  | { type: "signalChanged"; quality: Signal["told"] }
  | { type: "fixesDelayed" }
  | { type: "alertsEnded" }
  | { type: "recordingInterrupted" }
  | { type: "waypointsUnreadable" }
  | { type: "storageFailed" };

export interface RideStep {
  state: RideState;
  events: RideEvent[];
}

/** A ride keeps fixes coming with the phone locked. */
export function isRiding({ following, recording, alertsOnly }: RideState): boolean {
  return following !== null || recording !== null || alertsOnly === "rider" || alertsOnly === "app";
}
