import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { TrailSketch } from "@/components/library/trail-sketch";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { usePalette } from "@/hooks/use-palette";
import { useUnits } from "@/hooks/use-units";
import { writeQuantity } from "@/lib/units/format";
import { travelLength } from "@/lib/units/quantity";
import type { Trail } from "@/types/library";

export function TrailChoice({ trail, onChoose }: { trail: Trail; onChoose(): void }): ReactElement {
  const distance = writeQuantity(travelLength(trail.distanceM, useUnits()));
  return (
    <Pressable
      role="button"
      aria-label={`${trail.name}, ${distance}`}
      onPress={onChoose}
      className="mb-2 flex-row items-center gap-3 rounded-2xl border border-hairline bg-surface py-3 pl-3 pr-4 active:opacity-70"
    >
      <TrailSketch trail={trail} size={44} />
      <View className="flex-1">
        <AppText variant="strong" numberOfLines={2}>
          {trail.name}
        </AppText>
        <AppText variant="small" tone="muted">
          {distance}
        </AppText>
      </View>
      <Icon name="cloud-download-outline" color={usePalette().accent} />
    </Pressable>
  );
}
