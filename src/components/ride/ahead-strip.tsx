import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { MapChip } from "@/components/ui/map-chip";
import { CATEGORY_LOOK } from "@/constants/categories";
import { useUnits } from "@/hooks/use-units";
import { waypointTitle } from "@/lib/alerts/naming";
import { writeQuantity } from "@/lib/units/format";
import { travelLength } from "@/lib/units/quantity";
import { shownRide, useRideStore } from "@/store/ride-store";
import { FIXED_COLORS } from "@/theme/palette";

import { FIGURE_SCALE_LIMIT } from "./figure";

const MOST_SHOWN = 3;

/** The next waypoint along the followed line by name, and those after it by icon. */
export function AheadStrip(): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const ahead = useRideStore((ride) => shownRide(ride).ahead);
  if (ahead.length === 0) return null;
  return (
    <MapChip className="flex-row items-center gap-2.5 py-1 pl-1 pr-2.5">
      {ahead.slice(0, MOST_SHOWN).map(({ waypoint, distanceM }, place) => {
        const { icon, color } = CATEGORY_LOOK[waypoint.category];
        const distance = writeQuantity(travelLength(distanceM, units));
        const next = place === 0;
        return (
          <View
            key={place}
            accessible
            role="group"
            aria-label={t(next ? "ride.ahead.next" : "ride.ahead.then", { name: waypointTitle(waypoint), distance })}
            className={`flex-row items-center gap-1 ${next ? "flex-1" : ""}`}
          >
            <View
              className={`items-center justify-center rounded-full ${next ? "h-7 w-7" : "h-5 w-5"}`}
              style={{ backgroundColor: color }}
            >
              <Icon name={icon} size={next ? 17 : 12} color={FIXED_COLORS.onDark} />
            </View>
            <AppText variant={next ? "strong" : "caption"} tone="onDark" maxFontSizeMultiplier={FIGURE_SCALE_LIMIT}>
              {distance}
            </AppText>
            {next && (
              <AppText variant="small" tone="onDarkMuted" numberOfLines={1} className="flex-1">
                {waypointTitle(waypoint)}
              </AppText>
            )}
          </View>
        );
      })}
    </MapChip>
  );
}
