import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Pressable, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { MapChip } from "@/components/ui/map-chip";
import { useStartRide } from "@/hooks/use-start-ride";
import { useReadinessStore } from "@/store/readiness-store";
import { type RideSnapshot, useRideStore } from "@/store/ride-store";
import { FIXED_COLORS } from "@/theme/palette";

import { FIGURE_SCALE_LIMIT } from "./figure";

const STATES = {
  locked: { icon: "shield-checkmark", fill: "bg-green-700" },
  screen: { icon: "phone-portrait", fill: "bg-amber-700" },
  noFix: { icon: "hourglass", fill: "bg-amber-700" },
  off: { icon: "notifications-off", fill: "bg-red-700" },
  none: { icon: "notifications-outline", fill: "bg-white/15" },
} as const;

function alertsState({ armedCount, feed, live }: RideSnapshot, mayRunLocked: boolean): keyof typeof STATES {
  if (armedCount === 0) return "none";
  if (feed === "off" || feed === "failed") return "off";
  if (live.signal === "searching" || live.signal === "lost") return "noFix";
  return feed === "background" && mayRunLocked ? "locked" : "screen";
}

/** Whether a hazard would be heard now. A tap opens the ride check. */
export function AlertsChip(): ReactElement {
  const { t } = useTranslation();
  const { check } = useStartRide();
  // A browser stops giving positions to a page that is out of view, whatever it has allowed.
  const mayRunLocked = useReadinessStore(({ readiness }) => readiness?.level === "always" && Platform.OS !== "web");
  const state = useRideStore((ride) => alertsState(ride, mayRunLocked));
  const count = useRideStore((ride) => ride.armedCount);
  const [title, detail] = [t(`ride.chip.${state}.title`), t(`ride.chip.${state}.detail`, { count })];
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${detail}`}
      accessibilityHint={t("ride.ready.title")}
      onPress={check}
      className="min-h-14 shrink justify-center active:opacity-70"
    >
      <MapChip className="flex-row items-center gap-2 py-1.5 pl-2 pr-3">
        <View className={`h-8 w-8 items-center justify-center rounded-full ${STATES[state].fill}`}>
          <Icon name={STATES[state].icon} size={18} color={FIXED_COLORS.onDark} />
        </View>
        <View className="shrink">
          <AppText variant="label" tone="onDark" numberOfLines={1} maxFontSizeMultiplier={FIGURE_SCALE_LIMIT}>
            {title}
          </AppText>
          <AppText variant="caption" tone="onDarkMuted" numberOfLines={1} maxFontSizeMultiplier={FIGURE_SCALE_LIMIT}>
            {detail}
          </AppText>
        </View>
      </MapChip>
    </Pressable>
  );
}
