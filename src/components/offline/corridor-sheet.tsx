import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BaseMapChoice } from "@/components/map/base-map-choice";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FrostedCard } from "@/components/ui/frosted-card";
import { Note } from "@/components/ui/note";
import { PillChoice } from "@/components/ui/pill-choice";
import { Sheet } from "@/components/ui/sheet";
import { attempt } from "@/hooks/attempt";
import { useBaseStyle } from "@/hooks/queries/use-base-style";
import { type CorridorOffer, useCorridorPlan } from "@/hooks/queries/use-corridor-plan";
import { useUnits } from "@/hooks/use-units";
import { mapPacks } from "@/services/map-packs/map-packs";
import { confirm } from "@/store/dialog-store";
import { useOfflineStore } from "@/store/offline-store";
import { orderCorridor } from "@/tasks/offline-downloads";
import type { Trail } from "@/types/library";
import { CORRIDOR_WIDTHS_KM, type CorridorWidthKm } from "@/types/offline";

import { CorridorEstimate } from "./corridor-estimate";
import { GIGABYTE, writeSize, writeWidth } from "./figures";

interface CorridorSheetProps {
  trail: Trail;
  onClose(): void;
  onOrdered(): void;
}

export function CorridorSheet({ trail, onClose, onOrdered }: CorridorSheetProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const [widthKm, setWidthKm] = useState<CorridorWidthKm>(2);
  const [style, setStyle] = useState(useBaseStyle().shown);
  const [busy, setBusy] = useState(false);
  const planning = useCorridorPlan(trail.id, widthKm, style);
  const offer = planning.isSuccess && !planning.isFetching && typeof planning.data === "object" ? planning.data : null;
  const listed = useOfflineStore(({ corridors }) =>
    corridors.some((each) => each.trailId === trail.id && each.widthKm === widthKm && each.style === style),
  );

  async function order({ areas, estimateBytes, dataBounds, gap }: CorridorOffer): Promise<void> {
    const size = writeSize(estimateBytes);
    const free = await mapPacks.freeBytes();
    if (estimateBytes > free) throw new Error(t("offline.noRoom", { size, free: writeSize(free) }));
    const question = { title: t("offline.large.title", { size }), body: t("offline.large.body") };
    if (estimateBytes > GIGABYTE && !(await confirm({ ...question, action: t("offline.download") }))) return;
    await orderCorridor({ trailId: trail.id, name: trail.name, widthKm, style, estimateBytes, dataBounds, gap }, areas);
    onOrdered();
  }

  async function download(): Promise<void> {
    if (!offer) return;
    setBusy(true);
    await attempt(order(offer), t("offline.startFailed"));
    setBusy(false);
  }

  return (
    <Sheet
      visible
      title={t("planning.route.download")}
      subtitle={trail.name}
      onClose={onClose}
      footer={
        <Button
          large
          icon="cloud-download"
          label={t("offline.download")}
          disabled={!offer || listed}
          busy={busy}
          onPress={download}
        />
      }
    >
      <AppText variant="label">{t("offline.width")}</AppText>
      <PillChoice
        label={t("offline.width")}
        options={CORRIDOR_WIDTHS_KM.map((value) => ({ value, label: writeWidth(value, units) }))}
        value={widthKm}
        onChange={setWidthKm}
      />
      <AppText variant="label">{t("planning.layers.style")}</AppText>
      <BaseMapChoice value={style} onChange={setStyle} />
      <FrostedCard className="gap-2 p-4">
        <View className="min-h-10 justify-center gap-2">
          {listed && !busy ? (
            <Note kind="warning" text={t("offline.listed")} />
          ) : (
            <CorridorEstimate planning={planning} />
          )}
        </View>
      </FrostedCard>
    </Sheet>
  );
}
