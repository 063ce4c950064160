import type { Language, Preferences } from "@/types/settings";

export const DEFAULT_PREFERENCES: Preferences = {
  language: "en",
  night: "auto",
  units: "metric",
  alertMode: "voice",
  offTrackM: 50,
};

/** Each in its own language, so that a rider can find theirs whichever is showing. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  fr: "Français",
  pt: "Português",
  de: "Deutsch",
};
