import type { ReactElement } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";

import { usePalette } from "@/hooks/use-palette";
import type { IconName } from "@/types/icon";

import { AppText } from "./app-text";
import { GoldFill } from "./gold-fill";
import { Icon } from "./icon";

const KINDS = {
  gold: { box: "bg-gold", tone: "onGold", ink: "onGold" },
  plain: { box: "border border-hairline bg-selected", tone: "default", ink: "text" },
  danger: { box: "border border-danger bg-surface", tone: "danger", ink: "danger" },
} as const;

interface ButtonProps {
  label: string;
  icon?: IconName;
  kind?: keyof typeof KINDS;
  onPress(): void;
  disabled?: boolean;
  busy?: boolean;
  /** 56 dp, for gloves. */
  large?: boolean;
  /** For its place in the layout, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  icon,
  kind = "gold",
  onPress,
  disabled,
  busy,
  large,
  className = "",
}: ButtonProps): ReactElement {
  const { box, tone, ink } = KINDS[kind];
  const color = usePalette()[ink];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      className={`justify-center overflow-hidden rounded-2xl active:opacity-70 ${box} ${large ? "min-h-14" : "min-h-12"} ${disabled ? "opacity-40" : ""} ${className}`}
    >
      {kind === "gold" && <GoldFill />}
      <View className="flex-row items-center justify-center gap-2 px-4 py-1.5">
        {busy ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} size={large ? 22 : 20} color={color} />}
        <AppText variant="strong" tone={tone} className="shrink text-center">
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
