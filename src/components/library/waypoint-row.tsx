import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { CategoryBadge } from "@/components/waypoint/category-badge";
import { useUnits } from "@/hooks/use-units";
import { categoryName, waypointTitle } from "@/lib/alerts/naming";
import { writeQuantity } from "@/lib/units/format";
import { limitSpeed, shortLength } from "@/lib/units/quantity";
import { updateWaypoints } from "@/store/library-store";
import type { Waypoint } from "@/types/library";

import { IconFact } from "./icon-fact";
import { LibraryRow } from "./library-row";

export function WaypointRow({ waypoint, onMore }: { waypoint: Waypoint; onMore(): void }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { id, category, speedLimitKmh, alertOn, alertRadiusM } = waypoint;
  // With no name, the title is the category already.
  const kind = waypoint.name === "" ? null : categoryName(waypoint);
  const detail = speedLimitKmh === null ? kind : writeQuantity(limitSpeed(speedLimitKmh, units));
  return (
    <LibraryRow
      name={waypointTitle(waypoint)}
      picture={<CategoryBadge category={category} />}
      onOpen={() => router.navigate({ pathname: "/waypoint", params: { id } })}
      onMore={onMore}
      visible={waypoint.visible}
      setVisible={(visible) => updateWaypoints([id], { visible })}
    >
      <View className="flex-row flex-wrap gap-x-3">
        {detail !== null && (
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        )}
        <IconFact
          icon={alertOn ? "notifications-outline" : "notifications-off-outline"}
          meaning={t("waypoints.radius.label")}
          text={alertOn ? writeQuantity(shortLength(alertRadiusM, units)) : t("waypoints.alertOff")}
        />
      </View>
    </LibraryRow>
  );
}
