import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { attempt } from "@/hooks/attempt";
import { useStartRide } from "@/hooks/use-start-ride";
import { useUnits } from "@/hooks/use-units";
import { writeNumber, writeQuantity } from "@/lib/units/format";
import { shortLength, travelLength } from "@/lib/units/quantity";
import { updateTrail } from "@/store/library-store";
import { showOnMap } from "@/store/map-store";
import { startPreview } from "@/tasks/preview-ride";
import type { Trail } from "@/types/library";

import { FileAlertsRow } from "./file-alerts-row";
import { trailOrigin } from "./trail-origin";
import { TrailSketch } from "./trail-sketch";

export function TrailSheet({ trail, onClose }: { trail: Trail; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { follow } = useStartRide();
  const figures = [
    [t("library.trail.distance"), writeQuantity(travelLength(trail.distanceM, units))],
    [t("library.trail.ascent"), writeQuantity(shortLength(trail.ascentM, units))],
    [t("library.trail.points"), writeNumber(trail.pointCount)],
    [t("library.trail.segments"), writeNumber(trail.segmentCount)],
  ];

  const onMap = (action: (trailId: string) => unknown) => (): void => {
    onClose();
    router.navigate("/");
    void attempt(Promise.resolve(trail.id).then(action));
  };

  async function show(trailId: string): Promise<void> {
    showOnMap({ bounds: trail.bounds });
    if (!trail.visible) await updateTrail(trailId, { visible: true });
  }

  return (
    <Sheet
      visible
      title={trail.name}
      subtitle={trailOrigin(trail)}
      onClose={onClose}
      footer={
        <>
          <View className="flex-row flex-wrap gap-2">
            <Button
              kind="plain"
              className="grow"
              icon="map-outline"
              label={t("library.trail.showOnMap")}
              onPress={onMap(show)}
            />
            <Button
              kind="plain"
              className="grow"
              icon="play-outline"
              label={t("library.trail.preview")}
              onPress={onMap(startPreview)}
            />
          </View>
          <Button large icon="navigate" label={t("library.trail.follow")} onPress={onMap(follow)} />
        </>
      }
    >
      <View className="flex-row items-center gap-4">
        <TrailSketch trail={trail} size={108} />
        <View className="flex-1 flex-row flex-wrap gap-y-3">
          {figures.map(([label, value]) => (
            <View key={label} accessible aria-label={`${label}: ${value}`} className="min-w-[50%] pr-1">
              <AppText variant="small" tone="muted">
                {label}
              </AppText>
              <AppText variant="heading">{value}</AppText>
            </View>
          ))}
        </View>
      </View>
      {trail.notes !== "" && <AppText tone="muted">{trail.notes}</AppText>}
      {trail.sourceFile && <FileAlertsRow file={trail.sourceFile} />}
    </Sheet>
  );
}
