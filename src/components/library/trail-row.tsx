import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { useUnits } from "@/hooks/use-units";
import { writeQuantity } from "@/lib/units/format";
import { shortLength, travelLength } from "@/lib/units/quantity";
import { updateTrail } from "@/store/library-store";
import type { Trail } from "@/types/library";

import { IconFact } from "./icon-fact";
import { LibraryRow } from "./library-row";
import { trailOrigin } from "./trail-origin";
import { TrailSketch } from "./trail-sketch";

export function TrailRow({ trail, onOpen }: { trail: Trail; onOpen(): void }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  return (
    <LibraryRow
      name={trail.name}
      picture={<TrailSketch trail={trail} size={62} />}
      onOpen={onOpen}
      visible={trail.visible}
      setVisible={(visible) => updateTrail(trail.id, { visible })}
    >
      <View className="flex-row flex-wrap gap-x-3">
        <IconFact
          icon="navigate-outline"
          meaning={t("library.trail.distance")}
          text={writeQuantity(travelLength(trail.distanceM, units))}
        />
        {trail.ascentM > 0 && (
          <IconFact
            icon="trending-up"
            meaning={t("library.trail.ascent")}
            text={writeQuantity(shortLength(trail.ascentM, units))}
          />
        )}
      </View>
      <AppText variant="small" tone="muted">
        {trailOrigin(trail)}
      </AppText>
    </LibraryRow>
  );
}
