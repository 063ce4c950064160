import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { CATEGORY_LOOK } from "@/constants/categories";
import { FIXED_COLORS } from "@/theme/palette";
import type { WaypointCategory } from "@/types/library";

export function CategoryBadge({ category, size = 40 }: { category: WaypointCategory; size?: number }): ReactElement {
  const { icon, color } = CATEGORY_LOOK[category];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: color }}
    >
      <Icon name={icon} size={size * 0.55} color={FIXED_COLORS.onDark} />
    </View>
  );
}
