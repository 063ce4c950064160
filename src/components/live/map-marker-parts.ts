import type { ReactElement } from "react";

import type { LatLon } from "@/types/geo";

export interface MapMarkerProps extends LatLon {
  /** Stands on the place, and lets touches through to the map. */
  children: ReactElement;
}

/** Puts the middle of the dot at a marker's foot on the place. */
export const FOOT_OFFSET_DP: [number, number] = [0, 6];
