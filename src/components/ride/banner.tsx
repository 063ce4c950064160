import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { FIXED_COLORS } from "@/theme/palette";
import type { IconName } from "@/types/icon";

const LOOKS = {
  alarm: { box: "border-white/40 bg-red-900", tone: "onDark" },
  notice: { box: "border-white/15 bg-chip", tone: "onDark" },
  gold: { box: "border-on-gold bg-gold", tone: "onGold" },
} as const;

interface BannerProps extends PropsWithChildren {
  look: keyof typeof LOOKS;
  icon: IconName;
  title: string;
  body?: string;
}

/** A line of news over the map. The children are its buttons. */
export function Banner({ look, icon, title, body, children }: BannerProps): ReactElement {
  const { box, tone } = LOOKS[look];
  return (
    <View className={`min-h-11 flex-row items-center gap-2 rounded-2xl border py-1.5 pl-3 pr-1.5 ${box}`}>
      <Icon name={icon} size={24} color={FIXED_COLORS[tone]} />
      <View className="flex-1">
        <AppText variant={body ? "strong" : "heading"} tone={tone}>
          {title}
        </AppText>
        {body && (
          <AppText variant="caption" tone={tone}>
            {body}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
