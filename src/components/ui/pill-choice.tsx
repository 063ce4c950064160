import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { usePalette } from "@/hooks/use-palette";
import type { IconName } from "@/types/icon";

import { AppText } from "./app-text";
import { Icon } from "./icon";

interface PillChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
  /** 56 dp, for gloves. */
  large?: boolean;
}

/** One of a few. The pills share each row's width, and wrap when their labels need more. */
export function PillChoice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  large,
}: PillChoiceProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={`grow flex-row items-center justify-center gap-1.5 rounded-full border px-3 active:opacity-70 ${large ? "min-h-14" : "min-h-11"} ${chosen ? "border-gold-deep bg-gold" : "border-hairline bg-selected"}`}
          >
            {option.icon && <Icon name={option.icon} size={18} color={chosen ? palette.onGold : palette.muted} />}
            <AppText variant={chosen ? "label" : "small"} tone={chosen ? "onGold" : "default"}>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
