import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { MapChip } from "@/components/ui/map-chip";
import { FIXED_COLORS } from "@/theme/palette";

import { useTalkStatus } from "./use-talk-status";

/** Floats over the map's foot row, clear of a thumb and of the rider's arrow, and moves nothing. */
export function TalkerChip(): ReactElement | null {
  const status = useTalkStatus();
  if (!status) return null;
  return (
    <View pointerEvents="none" className="absolute bottom-16 left-0 w-[45%] flex-row">
      <MapChip className="shrink flex-row items-center gap-1.5 px-2 py-1.5">
        <Icon name="radio" size={18} color={FIXED_COLORS.gold} />
        <AppText variant="label" tone="onDark" numberOfLines={2} className="shrink">
          {status}
        </AppText>
      </MapChip>
    </View>
  );
}
