import type { ReactElement } from "react";
import { View } from "react-native";

import { GoldFill } from "./gold-fill";

interface ThinProgressProps {
  /** 0 to 1. */
  value: number;
  /** Read by screen readers. */
  label: string;
}

export function ThinProgress({ value, label }: ThinProgressProps): ReactElement {
  const percent = Math.min(100, Math.max(0, value * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-1.5 overflow-hidden rounded-full bg-outline/30"
    >
      <View className="h-full overflow-hidden rounded-full" style={{ width: `${percent}%` }}>
        <GoldFill />
      </View>
    </View>
  );
}
