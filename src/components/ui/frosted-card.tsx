import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { Frost } from "./frost";

/** `className` replaces the default padding and gap. */
export function FrostedCard({ className = "gap-3 p-4", children, ...view }: ViewProps): ReactElement {
  return (
    <View className={`overflow-hidden rounded-2xl border border-hairline ${className}`} {...view}>
      <Frost />
      {children}
    </View>
  );
}
