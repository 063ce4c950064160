import { useState } from "react";

import { nextPose, type Pose } from "@/lib/map/camera";
import { shownRide, useRideStore } from "@/store/ride-store";

/** Renders its component on every fix, so keep that component small. */
export function useRiderPose(): Pose | null {
  const fix = useRideStore((ride) => shownRide(ride).fix);
  const [last, setLast] = useState<Pose | null>(null);
  if (!fix || fix === last?.fix) return fix && last;
  const pose = nextPose(last, fix);
  setLast(pose);
  return pose;
}
