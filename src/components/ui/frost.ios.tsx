import { BlurView } from "expo-blur";
import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useNight } from "@/hooks/use-palette";

/** The ground of a frosted surface. The tint over the glass keeps text readable on any map. */
export function Frost(): ReactElement {
  const scheme = useNight() ? "dark" : "light";
  return (
    <View className="pointer-events-none absolute inset-0">
      {isLiquidGlassAvailable() ? (
        <GlassView colorScheme={scheme} style={StyleSheet.absoluteFill} />
      ) : (
        <BlurView tint={scheme} intensity={70} style={StyleSheet.absoluteFill} />
      )}
      <View className="absolute inset-0 bg-surface/75" />
    </View>
  );
}
