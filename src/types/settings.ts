export const LANGUAGES = ["en", "es", "fr", "pt", "de"] as const;
export type Language = (typeof LANGUAGES)[number];
export type Units = "metric" | "imperial";

export const BASE_MAPS = ["topo", "satellite"] as const;
export type BaseMap = (typeof BASE_MAPS)[number];

export interface Preferences {
  language: Language;
  night: "auto" | "on" | "off";
  units: Units;
  alertMode: "voice" | "sound";
  offTrackM: number;
}
