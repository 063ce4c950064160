import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { useBaseStyle } from "@/hooks/queries/use-base-style";
import { useMapReach } from "@/hooks/use-map-reach";
import { boxHolds } from "@/lib/corridor/boxes";
import { creditsOf } from "@/lib/map/base-style";
import { useMapStore } from "@/store/map-store";

/** One small line, which also marks the generated valley as made up. The Layers sheet has the whole text. */
export function MapCredits(): ReactElement | null {
  const { t } = useTranslation();
  const { style } = useBaseStyle();
  const credits = style && creditsOf(style);
  const reach = useMapReach(style);
  const beyond = useMapStore(({ focus: { lat, lon } }) => reach !== null && !boxHolds(reach, [lon, lat, lon, lat]));
  if (!credits) return null;
  return (
    <View pointerEvents="none" className="shrink rounded-md bg-chip px-1.5">
      <AppText variant="caption" tone="onDark" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {beyond ? `${t("offline.beyondMap")} · ${credits}` : credits}
      </AppText>
    </View>
  );
}
