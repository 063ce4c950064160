import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { usePalette } from "@/hooks/use-palette";
import type { IconName } from "@/types/icon";

interface IconFactProps {
  icon: IconName;
  /** What the icon means, for screen readers. */
  meaning: string;
  text: string;
}

export function IconFact({ icon, meaning, text }: IconFactProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={15} color={usePalette().muted} />
      <AppText variant="small" tone="muted" aria-label={`${meaning}: ${text}`}>
        {text}
      </AppText>
    </View>
  );
}
