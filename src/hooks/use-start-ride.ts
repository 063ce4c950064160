import { trackRider } from "@/store/map-store";
import { askReadiness, mayLocate, type Readiness, type ReadinessRequest, readReadiness } from "@/store/readiness-store";
import { hasRide, useRideStore } from "@/store/ride-store";
import { followTrail, refreshFeed, resumeRecording, startAlertsOnly, startRecording } from "@/tasks/ride-control";

import { attempt } from "./attempt";

/** Each shows its own failure, and never rejects. */
interface RideStarters {
  follow(trailId: string): Promise<boolean>;
  record(): Promise<boolean>;
  resume(): Promise<boolean>;
  alertsOnly(): Promise<boolean>;
  check(): Promise<boolean>;
  locate(): Promise<boolean>;
}

/** A rider who is under way has seen the ride check, and should not have to read it again. */
function underWay(): boolean {
  // Not whether location runs yet: the ride's buttons show before it does.
  const ride = useRideStore.getState();
  return hasRide(ride) && ride.feed !== "failed";
}

/** Opens the ride check, unless location is allowed and `skipsCheck` holds. */
function begin(request: ReadinessRequest, skipsCheck: (readiness: Readiness) => boolean): Promise<boolean> {
  return attempt(
    readReadiness().then((readiness) =>
      mayLocate(readiness) && readiness.servicesOn && skipsCheck(readiness)
        ? (request.start ?? refreshFeed)()
        : askReadiness(request),
    ),
  );
}

function withCameraOnRider(start: () => Promise<void>): () => Promise<void> {
  return () => {
    trackRider();
    return start();
  };
}

const STARTERS: RideStarters = {
  follow: (trailId) => begin({ purpose: "follow", start: withCameraOnRider(() => followTrail(trailId)) }, underWay),
  record: () =>
    begin(
      { purpose: "record", start: withCameraOnRider(startRecording) },
      ({ level }) => underWay() && level === "always",
    ),
  resume: () => begin({ purpose: "record", start: withCameraOnRider(resumeRecording) }, () => true),
  alertsOnly: () => begin({ purpose: "alertsOnly", start: withCameraOnRider(startAlertsOnly) }, underWay),
  check: () => begin({ purpose: "check" }, () => false),
  locate: () => {
    trackRider();
    return begin({ purpose: "locate" }, () => true);
  },
};

export function useStartRide(): RideStarters {
  return STARTERS;
}
