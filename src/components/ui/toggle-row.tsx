import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "./app-text";

interface ToggleRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so a glove can hit it. */
export function ToggleRow({ label, hint, value, onChange }: ToggleRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-4 active:opacity-70"
    >
      <View className="flex-1">
        <AppText variant="strong">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="small" tone="muted">
            {hint}
          </AppText>
        )}
      </View>
      <View
        className={`h-8 w-[52px] justify-center rounded-full border-2 ${value ? "items-end border-gold bg-gold px-0.5" : "items-start border-outline bg-selected px-1.5"}`}
      >
        <View className={`rounded-full ${value ? "h-6 w-6 bg-on-gold" : "h-4 w-4 bg-outline"}`} />
      </View>
    </Pressable>
  );
}
