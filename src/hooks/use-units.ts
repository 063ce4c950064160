import { useSettingsStore } from "@/store/settings-store";
import type { Units } from "@/types/settings";

export function useUnits(): Units {
  return useSettingsStore((settings) => settings.units);
}
