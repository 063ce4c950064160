import type { RecordedTrace, RideView } from "@/types/ride";

export const IDLE_VIEW: RideView = {
  fix: null,
  signal: "searching",
  delayed: false,
  followed: null,
  progress: null,
  offTrack: false,
  ahead: [],
  hazard: null,
};

export const EMPTY_TRACE: RecordedTrace = { sealed: [], tail: [] };
