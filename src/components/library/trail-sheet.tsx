import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SavedPlan } from "@/components/plan/saved-plan";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { attempt } from "@/hooks/attempt";
import { useStartRide } from "@/hooks/use-start-ride";
import { useUnits } from "@/hooks/use-units";
import { updateTrail } from "@/store/library-store";
import { openOnMap } from "@/store/opened-store";
import { exportTrail } from "@/tasks/library-actions";
import { startPreview } from "@/tasks/preview-ride";
import type { Trail } from "@/types/library";

import { DeleteTrailSheet } from "./delete-trail-sheet";
import { FigureGrid } from "./figure-grid";
import { trailFigures } from "./figures";
import { FileAlertsRow } from "./file-alerts-row";
import { ItemActions } from "./item-actions";
import { RenameSheet } from "./rename-sheet";
import { trailOrigin } from "./trail-origin";
import { TrailSketch } from "./trail-sketch";

export function TrailSheet({ trail, onClose }: { trail: Trail; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const { follow } = useStartRide();
  const [step, setStep] = useState<"rename" | "delete" | null>(null);
  const back = (): void => setStep(null);

  const onMap = (action: (trailId: string) => unknown) => (): void => {
    onClose();
    router.navigate("/");
    void attempt(Promise.resolve(trail.id).then(action));
  };

  async function show(trailId: string): Promise<void> {
    openOnMap({ id: trailId, target: { bounds: trail.bounds } });
    if (!trail.visible) await updateTrail(trailId, { visible: true });
  }

  function download(): void {
    onClose();
    router.push({ pathname: "/offline", params: { trailId: trail.id } });
  }

  if (step === "delete") return <DeleteTrailSheet trail={trail} onClose={back} />;
  if (step === "rename") {
    return <RenameSheet name={trail.name} rename={(name) => updateTrail(trail.id, { name })} onClose={back} />;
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
        <FigureGrid figures={trailFigures(trail, units)} />
      </View>
      <ItemActions
        onRename={() => setStep("rename")}
        onExport={() => exportTrail(trail)}
        onDelete={() => setStep("delete")}
      />
      {trail.kind === "route" && trail.plan && <SavedPlan plan={trail.plan} />}
      {trail.notes !== "" && <AppText tone="muted">{trail.notes}</AppText>}
      {trail.sourceFile && <FileAlertsRow file={trail.sourceFile} />}
      <Button kind="plain" icon="cloud-download-outline" label={t("planning.route.download")} onPress={download} />
    </Sheet>
  );
}
