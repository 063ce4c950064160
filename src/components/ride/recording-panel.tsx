import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { attempt } from "@/hooks/attempt";
import { useStartRide } from "@/hooks/use-start-ride";
import { writeClock } from "@/lib/units/format";
import { useRideStore } from "@/store/ride-store";
import { pauseRecording, stopRecording } from "@/tasks/ride-control";
import { FIXED_COLORS } from "@/theme/palette";
import type { RecordingView } from "@/types/ride";

import { FIGURE_SCALE_LIMIT } from "./figure";
import { FigurePanel } from "./figure-panel";
import { type Foldable, FoldRow } from "./fold-row";
import { PanelButton } from "./panel-button";
import { RecordingFigureRow } from "./recording-figures";

const STATUS_ICONS = { recording: "ellipse", paused: "pause", stopped: "stop" } as const;

async function stopAndReview(): Promise<void> {
  await stopRecording();
  router.navigate("/save-recording");
}

/** Sits on the panel's top edge. */
function StatusTag({ status, figures }: RecordingView): ReactElement {
  const { t } = useTranslation();
  const clock = writeClock(figures.elapsedSec);
  const live = status === "recording";
  return (
    <View
      className={`absolute left-3 top-0 flex-row items-center gap-1 rounded-full px-2 ${live ? "bg-red-700" : "bg-gold"}`}
    >
      <Icon name={STATUS_ICONS[status]} size={10} color={live ? FIXED_COLORS.onDark : FIXED_COLORS.onGold} />
      <AppText variant="caption" tone={live ? "onDark" : "onGold"} maxFontSizeMultiplier={FIGURE_SCALE_LIMIT}>
        {t(`ride.record.status.${status}`, { clock })}
      </AppText>
    </View>
  );
}

export function RecordingPanel({ open, onToggle }: Foldable): ReactElement | null {
  const { t } = useTranslation();
  const { resume } = useStartRide();
  const recording = useRideStore((ride) => ride.recording);
  if (!recording) return null;
  const { status, figures } = recording;
  return (
    <View className="pt-2">
      <FigurePanel>
        <View className="flex-row gap-1.5">
          <FoldRow label={t("ride.record.more")} open={open} onToggle={onToggle}>
            <View className="flex-1 pt-1.5">
              <RecordingFigureRow names={["distance", "speed"]} figures={figures} />
            </View>
          </FoldRow>
          {status === "recording" ? (
            <PanelButton icon="pause" caption={t("ride.record.pause")} onPress={() => attempt(pauseRecording())} />
          ) : (
            <PanelButton gold icon="play" caption={t("ride.record.resume")} onPress={resume} />
          )}
          <PanelButton
            icon={status === "stopped" ? "save" : "stop"}
            caption={t(status === "stopped" ? "common.save" : "ride.stop")}
            label={t(status === "stopped" ? "ride.save.title" : "ride.record.stop")}
            onPress={() => attempt(stopAndReview())}
          />
        </View>
        {open && (
          <View className="gap-2 border-t border-white/15 px-2 pb-1 pt-2">
            <RecordingFigureRow names={["elapsed", "moving"]} figures={figures} />
            <RecordingFigureRow names={["maxSpeed", "altitude", "ascent"]} figures={figures} />
          </View>
        )}
      </FigurePanel>
      <StatusTag {...recording} />
    </View>
  );
}
