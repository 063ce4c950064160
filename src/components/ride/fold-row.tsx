import type { PropsWithChildren, ReactElement } from "react";
import { Pressable } from "react-native";

import { Icon } from "@/components/ui/icon";
import { FIXED_COLORS } from "@/theme/palette";

export interface Foldable {
  open: boolean;
  onToggle(): void;
}

/** A panel's main figures. A tap anywhere on them opens or closes the rest. */
export function FoldRow({
  label,
  open,
  onToggle,
  children,
}: PropsWithChildren<Foldable & { label: string }>): ReactElement {
  return (
    <Pressable
      role="button"
      accessibilityHint={label}
      aria-expanded={open}
      onPress={onToggle}
      className="min-h-14 shrink grow flex-row items-center gap-1 pl-2 active:opacity-60"
    >
      {children}
      <Icon name={open ? "chevron-down" : "chevron-up"} size={18} color={FIXED_COLORS.onDarkMuted} />
    </Pressable>
  );
}
