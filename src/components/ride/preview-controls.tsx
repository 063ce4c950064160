import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PillChoice } from "@/components/ui/pill-choice";
import { type PreviewSpeed, useRideStore } from "@/store/ride-store";
import { setPreviewSpeed, stopPreview } from "@/tasks/preview-ride";

import { PanelButton } from "./panel-button";

const SPEEDS: PreviewSpeed[] = [1, 4, 16];

export function PreviewControls(): ReactElement {
  const { t } = useTranslation();
  const speed = useRideStore((ride) => ride.preview?.speed ?? null);
  return (
    <View className="flex-row gap-2">
      <View className="flex-1">
        <PillChoice
          large
          label={t("ride.preview.speed")}
          options={SPEEDS.map((times) => ({ value: times, label: t("ride.preview.times", { times }) }))}
          value={speed}
          onChange={setPreviewSpeed}
        />
      </View>
      <PanelButton icon="close" caption={t("ride.stop")} label={t("ride.preview.stop")} onPress={stopPreview} />
    </View>
  );
}
