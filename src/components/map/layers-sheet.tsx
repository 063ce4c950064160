import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { FrostedCard } from "@/components/ui/frosted-card";
import { Note } from "@/components/ui/note";
import { RoundButton } from "@/components/ui/round-button";
import { Sheet } from "@/components/ui/sheet";
import { ToggleRow } from "@/components/ui/toggle-row";
import { attempt } from "@/hooks/attempt";
import { useChooseStyle } from "@/hooks/mutations/use-choose-style";
import { useBaseStyle } from "@/hooks/queries/use-base-style";
import { useRegion } from "@/hooks/queries/use-region";
import { useStationsInView } from "@/hooks/queries/use-stations-in-view";
import { creditsOf } from "@/lib/map/base-style";
import { SERVER_URL } from "@/services/backend/address";
import { failedWith } from "@/services/backend/backend-error";
import { changeLayers, useLayersStore } from "@/store/layers-store";
import { showOnMap } from "@/store/map-store";

import { BaseMapChoice } from "./base-map-choice";

function FuelSwitch(): ReactElement {
  const { t } = useTranslation();
  const shown = useLayersStore((layers) => layers.fuelShown);
  const { failed } = useStationsInView();
  return (
    <FrostedCard>
      <ToggleRow
        label={t("planning.layers.fuel")}
        hint={t("planning.layers.fuelHint")}
        value={shown}
        onChange={(fuelShown) => attempt(changeLayers({ fuelShown }), t("common.saveFailed"))}
      />
      {failed && <Note kind="error" text={t("planning.layers.fuelFailed")} />}
    </FrostedCard>
  );
}

function LayersSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { shown, style } = useBaseStyle();
  const { mutate: choose, isPending, variables, error } = useChooseStyle();
  const region = useRegion();
  return (
    <Sheet visible title={t("planning.layers.title")} onClose={onClose}>
      <BaseMapChoice large value={isPending ? variables : shown} onChange={choose} />
      {failedWith(error, "noImagery") && <Note kind="warning" text={t("planning.layers.noImagery")} />}
      {SERVER_URL ? <FuelSwitch /> : !style && <Note kind="warning" text={t("planning.layers.noMap")} />}
      {region && (
        <FrostedCard className="gap-2 p-4">
          <AppText variant="strong">{region.name}</AppText>
          {region.madeUp && <Note kind="warning" text={t("planning.layers.madeUp")} />}
          <Button
            kind="plain"
            icon="scan"
            label={t("planning.layers.showRegion")}
            onPress={() => {
              showOnMap({ bounds: region.bounds });
              onClose();
            }}
          />
        </FrostedCard>
      )}
      {style && (
        <AppText variant="small" tone="muted">
          {creditsOf(style)}
        </AppText>
      )}
    </Sheet>
  );
}

export function LayersButton(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <RoundButton look="map" icon="layers" label={t("planning.layers.title")} onPress={() => setOpen(true)} />
      {open && <LayersSheet onClose={() => setOpen(false)} />}
    </>
  );
}
