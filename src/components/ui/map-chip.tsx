import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

/** A dark box that reads on any map. `className` replaces the default padding. */
export function MapChip({ className = "px-3 py-2", ...view }: ViewProps): ReactElement {
  return <View className={`rounded-2xl border border-white/15 bg-chip ${className}`} {...view} />;
}
