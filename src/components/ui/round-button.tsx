import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { usePalette } from "@/hooks/use-palette";
import type { IconName } from "@/types/icon";

import { Icon } from "./icon";

const LOOKS = {
  map: { size: "h-14 w-14 border border-white/15", fill: "bg-chip", ink: "onDark", iconSize: 26 },
  surface: { size: "h-11 w-11", fill: "bg-selected", ink: "text", iconSize: 22 },
} as const;

interface RoundButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  active?: boolean;
  look?: keyof typeof LOOKS;
}

export function RoundButton({ icon, label, onPress, active, look = "surface" }: RoundButtonProps): ReactElement {
  const { size, fill, ink, iconSize } = LOOKS[look];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={active}
      onPress={() => void onPress()}
      className={`items-center justify-center rounded-full active:opacity-70 ${size} ${active ? "bg-gold" : fill}`}
    >
      <Icon name={icon} size={iconSize} color={palette[active ? "onGold" : ink]} />
    </Pressable>
  );
}
