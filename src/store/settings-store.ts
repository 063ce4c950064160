import { z } from "zod";
import { create } from "zustand";

import { translator } from "@/i18n/translator";
import { DEFAULT_PREFERENCES } from "@/constants/settings";
import { storedValue } from "@/services/storage/stored-value";
import { LANGUAGES, type Preferences } from "@/types/settings";

// One unreadable value falls back alone, and the rest are kept.
const stored = storedValue(
  "settings",
  z.object({
    language: z.enum(LANGUAGES).catch(DEFAULT_PREFERENCES.language),
    night: z.enum(["auto", "on", "off"]).catch(DEFAULT_PREFERENCES.night),
    units: z.enum(["metric", "imperial"]).catch(DEFAULT_PREFERENCES.units),
    alertMode: z.enum(["voice", "sound"]).catch(DEFAULT_PREFERENCES.alertMode),
    offTrackM: z.number().positive().catch(DEFAULT_PREFERENCES.offTrackM),
  }),
);

export const useSettingsStore = create<Preferences>(() => DEFAULT_PREFERENCES);

function apply(preferences: Preferences): void {
  void translator.changeLanguage(preferences.language);
  useSettingsStore.setState(preferences);
}

export async function loadSettings(): Promise<void> {
  apply((await stored.load()) ?? DEFAULT_PREFERENCES);
}

/** Rejects, changing nothing, when the change can't be stored. */
export async function changeSettings(change: Partial<Preferences>): Promise<void> {
  await stored.save({ ...useSettingsStore.getState(), ...change });
  apply({ ...useSettingsStore.getState(), ...change });
}
