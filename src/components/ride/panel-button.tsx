import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { FIXED_COLORS } from "@/theme/palette";
import type { IconName } from "@/types/icon";

import { FIGURE_SCALE_LIMIT } from "./figure";

interface PanelButtonProps {
  icon?: IconName;
  /** The short word on the button. */
  caption: string;
  /** The whole action, where two buttons share a caption. */
  label?: string;
  gold?: boolean;
  /** Shares its row, with the icon beside the word. */
  wide?: boolean;
  onPress(): void;
}

/** A 56 dp control on a dark panel. */
export function PanelButton({ icon, caption, label = caption, gold, wide, onPress }: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-14 min-w-14 items-center justify-center rounded-xl px-1 active:opacity-60 ${gold ? "bg-gold" : "border border-white/15 bg-stone-700"} ${wide ? "flex-1 flex-row gap-2" : ""}`}
    >
      {icon && <Icon name={icon} size={22} color={gold ? FIXED_COLORS.onGold : FIXED_COLORS.onDark} />}
      <AppText
        variant={wide ? "strong" : "caption"}
        tone={gold ? "onGold" : "onDark"}
        numberOfLines={1}
        maxFontSizeMultiplier={FIGURE_SCALE_LIMIT}
      >
        {caption}
      </AppText>
    </Pressable>
  );
}
