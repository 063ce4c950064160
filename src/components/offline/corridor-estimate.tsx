import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Note } from "@/components/ui/note";
import type { useCorridorPlan } from "@/hooks/queries/use-corridor-plan";
import { usePalette } from "@/hooks/use-palette";
import { useUnits } from "@/hooks/use-units";
import { LONGEST_LINE_M } from "@/lib/corridor/cells";
import { writeQuantity } from "@/lib/units/format";
import { travelLength } from "@/lib/units/quantity";
import { failedWith } from "@/services/backend/backend-error";
import { PackError } from "@/services/map-packs/types";

import { writeSize } from "./figures";

export function CorridorEstimate({ planning }: { planning: ReturnType<typeof useCorridorPlan> }): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const longest = writeQuantity(travelLength(LONGEST_LINE_M, useUnits()));
  const { data: offer, error, isFetching, refetch } = planning;

  if (isFetching) {
    return (
      <View className="flex-row items-center gap-3">
        <ActivityIndicator color={accent} />
        <AppText tone="muted">{t("offline.estimating")}</AppText>
      </View>
    );
  }
  if (failedWith(error, "noImagery")) return <Note kind="warning" text={t("offline.noImagery")} />;
  if (error instanceof PackError) return <Note kind="error" text={t(`offline.faults.${error.fault}`)} />;
  if (error) {
    return (
      <>
        <Note kind="error" text={error.message} />
        <Button kind="plain" icon="refresh" label={t("backend.retry")} onPress={refetch} />
      </>
    );
  }
  if (!offer) return <Note kind="warning" text={t("offline.needsConnection")} />;
  if (offer === "outside") return <Note kind="error" text={t("offline.allOutside")} />;
  if (offer === "tooLong") return <Note kind="error" text={t("offline.tooLong", { longest })} />;
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText tone="muted">{t("offline.estimate")}</AppText>
        <AppText variant="figure">{writeSize(offer.estimateBytes)}</AppText>
      </View>
      {offer.gap && <Note kind="warning" text={t(`offline.gaps.${offer.gap}`)} />}
    </>
  );
}
