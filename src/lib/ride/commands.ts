import { NO_DELAY } from "@/lib/alerts/delay";
import { markFired } from "@/lib/alerts/proximity";
import { NO_SIGNAL_YET } from "@/lib/alerts/signal";
import { reverseFollow, START_FOLLOWING } from "@/lib/follow/follower";
import { ON_TRACK } from "@/lib/follow/off-track";
import { metresBetween } from "@/lib/geo/sphere";
import { breakRecorder, NEW_RECORDER } from "@/lib/recording/recorder";
import type { Waypoint } from "@/types/library";

import { newestFix } from "./gate";
import type { RideEvent, RideState, RideStep } from "./state";

/** What the rider can do to a ride. */
export type RideCommand =
  | { type: "follow"; trailId: string }
  | { type: "reverse"; lengthM: number }
  | { type: "unfollow" }
  | { type: "record"; id: string; startedAt: number }
  | { type: "pause" | "stop" | "resume" | "endRecording" }
  | { type: "startAlertsOnly" | "stopAlertsOnly" }
  | { type: "markWaypoints"; waypoints: Waypoint[] }
  /** Fixes start to come after a time with location off. */
  | { type: "listen" };

/** What has fired stays fired. Only distances along the old line lose their meaning. */
function withFollowing(state: RideState, following: RideState["following"]): RideState {
  const approaches = state.approaches.map((approach) => ({ ...approach, alongM: null }));
  return { ...state, following, progress: null, approaches, alertsOnly: null };
}

function halt(state: RideState, status: "paused" | "stopped", events: RideEvent[]): RideState {
  if (!state.recording) return state;
  const { recorder, entries } = breakRecorder(state.recording.recorder);
  if (entries.length > 0) events.push({ type: "logged", entries });
  return { ...state, recording: { ...state.recording, status, recorder } };
}

/** A waypoint made where the rider stands waits until they have left and come back. */
function silenceUnderfoot(state: RideState, waypoints: Waypoint[]): RideState {
  const here = newestFix(state.gate);
  if (!here) return state;
  const underfoot = waypoints.filter((it) => metresBetween(here, it) <= it.alertRadiusM + here.accuracyM);
  return { ...state, proximity: markFired(state.proximity, underfoot) };
}

function apply(state: RideState, command: RideCommand, events: RideEvent[]): RideState {
  const { following, recording } = state;
  switch (command.type) {
    case "follow": {
      const { trailId } = command;
      return withFollowing(state, { trailId, reversed: false, follower: START_FOLLOWING, offTrack: ON_TRACK });
    }
    case "reverse": {
      if (!following) return state;
      const follower = reverseFollow(following.follower, command.lengthM);
      return withFollowing(state, { ...following, reversed: !following.reversed, follower });
    }
    case "unfollow":
      return withFollowing(state, null);
    case "record": {
      const { id, startedAt } = command;
      const started = { id, startedAt, status: "recording", interruption: null, recorder: NEW_RECORDER } as const;
      return { ...state, recording: recording ?? started, alertsOnly: null };
    }
    case "pause":
      return halt(state, "paused", events);
    case "stop":
      return halt(state, "stopped", events);
    case "resume":
      return { ...state, recording: recording && { ...recording, status: "recording", interruption: null } };
    case "endRecording":
      return { ...state, recording: null };
    case "startAlertsOnly":
      return { ...state, alertsOnly: following || recording ? null : "rider" };
    case "stopAlertsOnly":
      return { ...state, alertsOnly: "declined" };
    case "markWaypoints":
      return silenceUnderfoot(state, command.waypoints);
    case "listen":
      return { ...state, signal: NO_SIGNAL_YET, delay: NO_DELAY };
  }
}

export function commandRide(state: RideState, command: RideCommand): RideStep {
  const events: RideEvent[] = [];
  return { state: apply(state, command, events), events };
}
