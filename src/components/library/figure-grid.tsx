import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";

import type { Figures } from "./figures";

export function FigureGrid({ figures }: { figures: Figures }): ReactElement {
  return (
    <View className="flex-1 flex-row flex-wrap gap-y-3">
      {figures.map(([label, value]) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} className="min-w-[50%] pr-2">
          <AppText variant="small" tone="muted">
            {label}
          </AppText>
          <AppText variant="heading">{value}</AppText>
        </View>
      ))}
    </View>
  );
}
