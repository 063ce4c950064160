import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FrostedCard } from "@/components/ui/frosted-card";
import { PillChoice } from "@/components/ui/pill-choice";
import { Sheet } from "@/components/ui/sheet";
import { RadiusField } from "@/components/waypoint/radius-field";
import { attempt } from "@/hooks/attempt";
import { confirmDiscard } from "@/hooks/use-leave-guard";
import { useUnits } from "@/hooks/use-units";
import { radiusMeasure } from "@/lib/waypoint/measure";
import { notifier } from "@/services/notifier";
import { updateWaypoints } from "@/store/library-store";
import type { SourceFile } from "@/types/library";

import { useFileWaypoints } from "./use-file-waypoints";

export function FileAlertsSheet({ file, onClose }: { file: SourceFile; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const measure = radiusMeasure(useUnits());
  const { waypoints, on, total } = useFileWaypoints(file);
  const radiiM = new Set(waypoints.map((waypoint) => waypoint.alertRadiusM));
  const sharedM = radiiM.size === 1 ? waypoints[0].alertRadiusM : null;
  const [radius, setRadius] = useState(measure.write(sharedM));
  const [tried, setTried] = useState(false);
  const alertRadiusM = measure.read(radius, sharedM);

  const changeAll = (change: Parameters<typeof updateWaypoints>[1]): Promise<boolean> =>
    attempt(
      updateWaypoints(
        waypoints.map(({ id }) => id),
        change,
      ),
      t("common.saveFailed"),
    );

  async function setRadiusForAll(): Promise<void> {
    setTried(true);
    if (alertRadiusM === null || !(await changeAll({ alertRadiusM }))) return;
    notifier.notify(t("library.alerts.radiusSet", { count: total }));
    onClose();
  }

  async function close(): Promise<void> {
    if (radius === measure.write(sharedM) || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet visible title={t("library.alerts.title")} subtitle={file.name} onClose={close}>
      <FrostedCard>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText variant="label" tone="muted">
            {t("library.alerts.all")}
          </AppText>
          <AppText variant="label">{t("library.alerts.armed", { on, total })}</AppText>
        </View>
        <PillChoice
          label={t("library.alerts.all")}
          options={[
            { value: "on", label: t("library.alerts.allOn"), icon: "notifications-outline" },
            { value: "off", label: t("library.alerts.allOff"), icon: "notifications-off-outline" },
          ]}
          value={on === total ? "on" : on === 0 ? "off" : null}
          onChange={(choice) => changeAll({ alertOn: choice === "on" })}
        />
      </FrostedCard>
      <FrostedCard>
        <RadiusField
          value={radius}
          onChange={setRadius}
          waypoints={waypoints}
          emptyHint={sharedM === null ? t("library.alerts.mixedRadius") : undefined}
          error={tried && alertRadiusM === null ? measure.advice : undefined}
        />
        <Button label={t("library.alerts.setRadius")} onPress={setRadiusForAll} />
      </FrostedCard>
    </Sheet>
  );
}
