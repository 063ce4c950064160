import type { ReactElement } from "react";
import { View } from "react-native";

/** The ground of a frosted surface. Only iOS can blur what lies behind a view cheaply, so this is a tint. */
export function Frost(): ReactElement {
  return <View className="pointer-events-none absolute inset-0 bg-surface/[0.97]" />;
}
