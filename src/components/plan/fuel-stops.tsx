import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Note } from "@/components/ui/note";
import { CATEGORY_LOOK } from "@/constants/categories";
import { usePalette } from "@/hooks/use-palette";
import { useUnits } from "@/hooks/use-units";
import { ON_ROUTE_M } from "@/lib/fuel/stops";
import { writeQuantity } from "@/lib/units/format";
import { travelLength } from "@/lib/units/quantity";
import type { IconName } from "@/types/icon";
import type { FuelPlan } from "@/types/plan";

function FuelLine({ icon, title, detail }: { icon: IconName; title: string; detail?: string }): ReactElement {
  return (
    <View accessible className="flex-row gap-2">
      <Icon name={icon} size={19} color={usePalette().accent} />
      <View className="flex-1">
        <AppText variant="label">{title}</AppText>
        {detail !== undefined && (
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function FuelStops({ fuelStops, fuelOutcome }: FuelPlan): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const length = (metres: number): string => writeQuantity(travelLength(metres, units));
  if (fuelOutcome === "unchecked") return <Note kind="warning" text={t("planning.fuel.unchecked")} />;
  return (
    <View className="gap-2">
      {/* The warning comes first, as a long list of stops would push it out of sight. */}
      {fuelOutcome === "runsOut" && <Note kind="error" text={t("planning.fuel.noneInRange")} />}
      {fuelOutcome === "reachesEnd" && fuelStops.length === 0 && (
        <FuelLine icon="checkmark-circle" title={t("planning.fuel.notNeeded")} />
      )}
      {fuelStops.map(({ id, name, alongM, offRouteM }) => (
        <FuelLine
          key={id}
          icon={CATEGORY_LOOK.fuel.icon}
          title={name ? t("planning.fuel.stop", { name }) : t("planning.fuel.unnamedStop")}
          detail={t(offRouteM > ON_ROUTE_M ? "planning.fuel.offRoute" : "planning.fuel.onRoute", {
            along: length(alongM),
            off: length(offRouteM),
          })}
        />
      ))}
      {fuelOutcome === "runsOut" && fuelStops.length > 0 && (
        <AppText variant="small" tone="danger">
          {t("planning.fuel.noneAfter")}
        </AppText>
      )}
    </View>
  );
}
