import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { CATEGORY_LOOK } from "@/constants/categories";
import { attempt } from "@/hooks/attempt";
import { useMediaUri } from "@/hooks/use-media-uri";
import { useUnits } from "@/hooks/use-units";
import { categoryName, waypointTitle } from "@/lib/alerts/naming";
import { writeParts, writeQuantity } from "@/lib/units/format";
import { limitSpeed, travelLength } from "@/lib/units/quantity";
import { shownRide, useRideStore } from "@/store/ride-store";
import { dismissHazard } from "@/tasks/ride-control";
import { FIXED_COLORS } from "@/theme/palette";

import { FIGURE_SCALE_LIMIT } from "./figure";

const PHOTO = { width: 72, height: 72, borderRadius: 12 };

export function HazardCard(): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const hazard = useRideStore((ride) => shownRide(ride).hazard);
  const photo = useMediaUri(hazard?.waypoint.photoFile ?? null);
  if (!hazard) return null;

  const { waypoint } = hazard;
  const { icon, color } = CATEGORY_LOOK[waypoint.category];
  const distance = travelLength(hazard.distanceM, units);
  const { value, unit } = writeParts(distance);
  const limit =
    waypoint.category === "speedLimit" && waypoint.speedLimitKmh && limitSpeed(waypoint.speedLimitKmh, units);
  const kind = limit ? `${categoryName(waypoint)} ${writeQuantity(limit)}` : categoryName(waypoint);
  return (
    <Pressable
      role="button"
      aria-label={t("ride.hazard.label", {
        what: [kind, waypoint.name].filter(Boolean).join(", "),
        distance: writeQuantity(distance),
      })}
      accessibilityHint={t("ride.hazard.dismiss")}
      onPress={() => attempt(dismissHazard())}
      className="min-h-[88px] flex-row items-center gap-2.5 rounded-2xl border-2 border-white p-2 active:opacity-70"
      style={{ backgroundColor: color }}
    >
      {limit ? (
        <View className="h-16 w-16 items-center justify-center rounded-full border-[6px] border-red-600 bg-white">
          <AppText variant="heading" tone="onGold" allowFontScaling={false} style={{ fontSize: 26 }}>
            {writeParts(limit).value}
          </AppText>
        </View>
      ) : (
        <View className="h-16 w-16 items-center justify-center rounded-full bg-white">
          <Icon name={icon} size={42} color={color} />
        </View>
      )}
      <View className="flex-1">
        <View className="flex-row items-baseline gap-1">
          <AppText variant="figure" tone="onDark" allowFontScaling={false} style={{ fontSize: 40, lineHeight: 42 }}>
            {value}
          </AppText>
          <AppText variant="heading" tone="onDark" allowFontScaling={false}>
            {unit}
          </AppText>
          {waypoint.name !== "" && !photo && (
            <AppText variant="label" tone="onDark" numberOfLines={1} className="flex-1 text-right">
              {categoryName(waypoint)}
            </AppText>
          )}
        </View>
        <AppText variant="heading" tone="onDark" numberOfLines={2} maxFontSizeMultiplier={FIGURE_SCALE_LIMIT}>
          {waypointTitle(waypoint)}
        </AppText>
      </View>
      {photo ? <Image source={photo} style={PHOTO} /> : <Icon name="close" size={20} color={FIXED_COLORS.onDark} />}
    </Pressable>
  );
}
