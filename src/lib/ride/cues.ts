import { translator } from "@/i18n/translator";
import { type Approach, mayStillBeAhead } from "@/lib/alerts/approach";
import { messageCue, waypointCue } from "@/lib/alerts/cue";
import { onFixClock } from "@/lib/alerts/delay";
import type { Cue } from "@/types/cue";
import type { Preferences } from "@/types/settings";

import type { RideEvent, RideState } from "./state";

/** Read again when a cue's turn comes, which can be many fixes after its event. */
export interface RideNow {
  state: () => RideState;
  now: () => number;
}

function enteredCue(event: RideEvent & { type: "entered" }, ride: RideNow, preferences: Preferences): Cue {
  const approach = (): Approach | undefined =>
    ride.state().approaches.find(({ id, firedAt }) => id === event.waypoint.id && firedAt === event.at);
  const isDue = (): boolean => {
    const { gate, delay } = ride.state();
    const current = approach();
    if (!current || !gate.trusted) return false;
    return mayStillBeAhead(current, gate.trusted.at, gate.paceMps, onFixClock(delay, ride.now()));
  };
  return waypointCue(event.waypoint, preferences, () => approach()?.distanceM ?? 0, isDue);
}

function cueOf(event: RideEvent, ride: RideNow, preferences: Preferences): Cue | null {
  const { t } = translator;
  const isOffTrack = (): boolean => ride.state().following?.offTrack.alerted === true;
  // No tone can say that the app has stopped protecting the rider, so these are spoken in sound mode too.
  const aloud: Preferences = { ...preferences, alertMode: "voice" };
  switch (event.type) {
    case "entered":
      return enteredCue(event, ride, preferences);
    case "leftTrack":
      return messageCue("offTrack", t("speech.offTrack"), preferences, isOffTrack);
    case "returnedToTrack":
      return messageCue("info", t("speech.backOnTrack"), preferences, () => !isOffTrack());
    case "signalChanged":
      return messageCue("info", t(`speech.signal.${event.quality}`), aloud);
    case "fixesDelayed":
      return messageCue("info", t("speech.delayed"), aloud);
    case "alertsEnded":
      return messageCue("info", t("speech.alertsOff"), aloud);
    case "recordingInterrupted":
      return messageCue("info", t("speech.recordingInterrupted"), aloud);
    case "waypointsUnreadable":
      return messageCue("info", t("speech.problem.waypoints"), aloud);
    case "storageFailed":
      return messageCue("info", t("speech.storageFailing"), aloud);
    case "progressed":
    case "logged":
      return null;
  }
}

/** What the rider should hear of these events. */
export function cuesFor(events: RideEvent[], ride: RideNow, preferences: Preferences): Cue[] {
  return events.flatMap((event) => cueOf(event, ride, preferences) ?? []);
}
