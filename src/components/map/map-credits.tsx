import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { useBaseStyle } from "@/hooks/queries/use-base-style";
import { creditsOf } from "@/lib/map/base-style";

/** One small line, which also marks the generated valley as made up. The Layers sheet has the whole text. */
export function MapCredits(): ReactElement | null {
  const { style } = useBaseStyle();
  const credits = style && creditsOf(style);
  if (!credits) return null;
  return (
    <View pointerEvents="none" className="max-w-full self-start rounded-md bg-chip px-1.5">
      <AppText variant="caption" tone="onDark" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {credits}
      </AppText>
    </View>
  );
}
