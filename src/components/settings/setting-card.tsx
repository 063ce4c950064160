import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { FrostedCard } from "@/components/ui/frosted-card";
import { Icon } from "@/components/ui/icon";
import { usePalette } from "@/hooks/use-palette";
import type { IconName } from "@/types/icon";

interface SettingCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  hint?: string;
}

export function SettingCard({ icon, title, hint, children }: SettingCardProps): ReactElement {
  const palette = usePalette();
  return (
    <FrostedCard>
      <View className="flex-row gap-3">
        <Icon name={icon} size={22} color={palette.accent} />
        <View className="flex-1">
          <AppText role="heading" variant="strong">
            {title}
          </AppText>
          {hint !== undefined && (
            <AppText variant="small" tone="muted">
              {hint}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </FrostedCard>
  );
}
