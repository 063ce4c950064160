import type { Preferences } from "@/types/settings";

export const DEFAULT_PREFERENCES: Preferences = {
  language: "en",
  night: "auto",
  units: "metric",
  alertMode: "voice",
  offTrackM: 50,
};
