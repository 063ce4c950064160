import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FrostedCard } from "@/components/ui/frosted-card";
import { Icon } from "@/components/ui/icon";
import { Note } from "@/components/ui/note";
import { RoundButton } from "@/components/ui/round-button";
import { ThinProgress } from "@/components/ui/thin-progress";
import { attempt } from "@/hooks/attempt";
import { useCheckedCorridor } from "@/hooks/queries/use-checked-corridor";
import { usePalette } from "@/hooks/use-palette";
import { useUnits } from "@/hooks/use-units";
import { isFinished } from "@/lib/corridor/corridor-state";
import { confirm } from "@/store/dialog-store";
import { downloadHold, useOfflineStore } from "@/store/offline-store";
import { deleteCorridor, retryCorridor } from "@/tasks/offline-downloads";
import type { Corridor } from "@/types/offline";

import { writeSize, writeWidth } from "./figures";

const ICONS = {
  queued: "time-outline",
  offline: "cloud-offline-outline",
  cellular: "pause-circle-outline",
  downloading: "cloud-download-outline",
  ready: "checkmark-circle",
  partial: "contrast",
  failed: "close-circle-outline",
} as const;

export function CorridorCard({ corridor }: { corridor: Corridor }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { id, name, state, fault, gap, progress, sizeBytes, estimateBytes } = useCheckedCorridor(corridor);
  const hold = useOfflineStore(downloadHold);
  const finished = isFinished(state);
  const status = !finished && state !== "failed" && hold ? hold : state;
  const width = writeWidth(corridor.widthKm, useUnits());

  async function confirmDelete(): Promise<void> {
    const question = { title: t("offline.delete.title", { name }), body: t("offline.delete.body") };
    if (!(await confirm({ ...question, action: t("library.delete.action"), destructive: true }))) return;
    await attempt(deleteCorridor(corridor), t("library.delete.failed"));
  }

  return (
    <FrostedCard role="group" aria-label={name}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="small" tone="muted">
            {t("offline.summary", { style: t(`planning.layers.${corridor.style}`), width })}
          </AppText>
        </View>
        <RoundButton icon="trash-outline" label={t("offline.delete.label", { name })} onPress={confirmDelete} />
      </View>
      <View className="flex-row items-center gap-2">
        <Icon name={ICONS[status]} size={19} color={state === "failed" ? palette.danger : palette.accent} />
        <AppText variant="label" className="flex-1" aria-live="polite">
          {t(`offline.states.${status}`)}
        </AppText>
        <AppText variant="label" tone="muted">
          {finished ? writeSize(sizeBytes) : t("planning.route.percent", { share: Math.round(progress * 100) })}
        </AppText>
      </View>
      {!finished && (
        <View className="gap-1.5">
          <ThinProgress value={progress} label={t("offline.states.downloading")} />
          <AppText variant="caption" tone="muted">
            {t("offline.soFar", { done: writeSize(sizeBytes), whole: writeSize(Math.max(sizeBytes, estimateBytes)) })}
          </AppText>
        </View>
      )}
      {gap && <Note kind="warning" text={t(`offline.gaps.${gap}`)} />}
      {fault && <Note kind="error" text={t(`offline.faults.${fault}`)} />}
      {state === "failed" && (
        <Button
          kind="plain"
          icon="refresh"
          label={t("backend.retry")}
          onPress={() => attempt(retryCorridor(id), t("common.saveFailed"))}
        />
      )}
    </FrostedCard>
  );
}
