import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { usePalette } from "@/hooks/use-palette";
import type { IconName } from "@/types/icon";

import { AppText } from "./app-text";
import { Icon } from "./icon";

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  body: string;
}

/** The children are the buttons that say what to do next. */
export function EmptyState({ icon, title, body, children }: EmptyStateProps): ReactElement {
  const palette = usePalette();
  return (
    <View className="items-center gap-2 p-6">
      <View className="mb-2 rounded-full border border-dashed border-gold-deep/60 p-3">
        <View className="h-20 w-20 items-center justify-center rounded-full bg-gold/20">
          <Icon name={icon} size={38} color={palette.accent} />
        </View>
      </View>
      <AppText role="heading" variant="heading" className="text-center">
        {title}
      </AppText>
      <AppText tone="muted" className="max-w-sm text-center">
        {body}
      </AppText>
      {children && <View className="mt-3 w-full max-w-sm gap-2">{children}</View>}
    </View>
  );
}
