import { useColorScheme } from "react-native";

import { useSettingsStore } from "@/store/settings-store";
import { DAY_PALETTE, NIGHT_PALETTE, type Palette } from "@/theme/palette";

export function useNight(): boolean {
  const night = useSettingsStore((settings) => settings.night);
  const system = useColorScheme();
  return night === "auto" ? system === "dark" : night === "on";
}

export function usePalette(): Palette {
  return useNight() ? NIGHT_PALETTE : DAY_PALETTE;
}
