import { z } from "zod";
import { create } from "zustand";

import { DEFAULT_PREFERENCES } from "@/constants/settings";
import { translator } from "@/i18n/translator";
import { phoneLanguage } from "@/services/phone-language";
import { storedValue } from "@/services/storage/stored-value";
import { LANGUAGES, type Preferences } from "@/types/settings";

// Only what the rider chose is stored, so the language follows the phone's until they pick one.
const stored = storedValue<Partial<Preferences>>(
  "settings",
  z
    .object({
      language: z.enum(LANGUAGES),
      night: z.enum(["auto", "on", "off"]),
      units: z.enum(["metric", "imperial"]),
      alertMode: z.enum(["voice", "sound"]),
      offTrackM: z.number().positive(),
    })
    .partial(),
);

export const useSettingsStore = create<Preferences>(() => DEFAULT_PREFERENCES);

function apply(choices: Partial<Preferences>): void {
  const preferences = { ...DEFAULT_PREFERENCES, language: phoneLanguage() ?? DEFAULT_PREFERENCES.language, ...choices };
  void translator.changeLanguage(preferences.language);
  useSettingsStore.setState(preferences);
}

/** Rejects when what is stored can't be read, with the defaults in use. */
export async function loadSettings(): Promise<void> {
  apply({});
  apply((await stored.load()) ?? {});
}

/** Rejects, changing nothing, when the change can't be stored. */
export async function changeSettings(change: Partial<Preferences>): Promise<void> {
  apply(await stored.update((chosen) => ({ ...chosen, ...change })));
}
