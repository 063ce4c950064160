import { translator } from "@/i18n/translator";
import { messageCue } from "@/lib/alerts/cue";
import { announcer } from "@/services/audio/announcer";
import { readLocationAccess } from "@/services/location/access";
import { mayLocate } from "@/store/readiness-store";
import { useSettingsStore } from "@/store/settings-store";

let told = false;

/**
 * iOS reports that location was taken away with one empty delivery, and may then suspend the app.
 * So it is said at once: the silence that means "GPS lost" would never be noticed.
 */
export async function sayIfLocationStopped(fixCount: number): Promise<void> {
  if (fixCount > 0) told = false;
  const access = fixCount > 0 ? null : await readLocationAccess().catch(() => null);
  if (told || !access || (mayLocate(access) && access.servicesOn)) return;
  told = true;
  const aloud = { ...useSettingsStore.getState(), alertMode: "voice" } as const;
  announcer.announce([messageCue("info", translator.t("ride.banner.refused"), aloud)]);
}
