import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

/** Denser than a map chip, so that a line passing behind it can't be taken for part of a figure. */
export function FigurePanel({ children }: PropsWithChildren): ReactElement {
  return <View className="gap-1.5 rounded-2xl border border-white/15 bg-stone-900/95 p-1.5">{children}</View>;
}
