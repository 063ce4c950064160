import { create } from "zustand";

import { EMPTY_TRACE, IDLE_VIEW } from "@/constants/ride";
import type { RecordedTrace, RecordingView, RideView } from "@/types/ride";

export type PreviewSpeed = 1 | 4 | 16;

/** Written by src/tasks alone. Screens read it through narrow selectors, as it changes on every fix. */
export interface RideSnapshot {
  live: RideView;
  /** A simulated ride, shown in place of the live one. */
  preview: { view: RideView; speed: PreviewSpeed } | null;
  recording: RecordingView | null;
  trace: RecordedTrace;
  /** Who started a ride with no track and no recording. */
  alertsOnly: "rider" | "app" | null;
  /** Where fixes come from. "screen" ends when the phone locks; "background" carries on; "failed" is wanted but refused. */
  feed: "off" | "screen" | "background" | "failed";
  /** Waypoints with their alert on. */
  armedCount: number;
  /** The last write failed, as on a full disk. Points wait in memory until one succeeds. */
  storageFailing: boolean;
}

export const useRideStore = create<RideSnapshot>(() => ({
  live: IDLE_VIEW,
  preview: null,
  recording: null,
  trace: EMPTY_TRACE,
  alertsOnly: null,
  feed: "off",
  armedCount: 0,
  storageFailing: false,
}));

export function shownRide({ preview, live }: RideSnapshot): RideView {
  return preview?.view ?? live;
}

/** Location can also run for sharing alone, which is no ride. */
export function hasRide({ live, recording, alertsOnly }: RideSnapshot): boolean {
  return Boolean(live.followed || recording || alertsOnly);
}
