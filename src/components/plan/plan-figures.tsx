import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { useUnits } from "@/hooks/use-units";
import { writeNumber, writeQuantity } from "@/lib/units/format";
import { travelLength } from "@/lib/units/quantity";

interface PlanFiguresProps {
  /** Left out where it is shown already. */
  distanceM?: number;
  durationSec: number;
  dirtPct: number;
}

export function PlanFigures({ distanceM, durationSec, dirtPct }: PlanFiguresProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const allMinutes = Math.max(1, Math.round(durationSec / 60));
  const [hours, minutes] = [Math.floor(allMinutes / 60), allMinutes % 60];
  const figures = [
    ...(distanceM === undefined ? [] : [[t("planning.route.distance"), writeQuantity(travelLength(distanceM, units))]]),
    [t("planning.route.time"), t(hours > 0 ? "planning.route.hours" : "planning.route.minutes", { hours, minutes })],
    [t("planning.route.dirt"), t("planning.route.percent", { share: writeNumber(dirtPct) })],
  ];
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {figures.map(([label, value]) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} className="grow">
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
          <AppText variant="heading">{value}</AppText>
        </View>
      ))}
    </View>
  );
}
