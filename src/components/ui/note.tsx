import type { ReactElement } from "react";
import { View } from "react-native";

import { usePalette } from "@/hooks/use-palette";

import { AppText } from "./app-text";
import { Icon } from "./icon";

const KINDS = {
  warning: { icon: "warning-outline", tone: "accent" },
  error: { icon: "alert-circle", tone: "danger" },
} as const;

/** A warning or an error in line with other content. */
export function Note({ kind, text }: { kind: keyof typeof KINDS; text: string }): ReactElement {
  const { icon, tone } = KINDS[kind];
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={19} color={usePalette()[tone]} />
      <AppText role="alert" variant="small" tone={tone} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
