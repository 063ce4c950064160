import { vars } from "nativewind";
import type { PropsWithChildren, ReactElement } from "react";
import { View } from "react-native";

import { useNight } from "@/hooks/use-palette";
import { channelsOf, DAY_COLORS, NIGHT_COLORS, type ThemedColors } from "@/theme/palette";

function variablesOf(colors: ThemedColors): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(colors).map(([name, hex]) => [`--${name}`, channelsOf(hex).join(" ")])),
  );
}

const DAY = variablesOf(DAY_COLORS);
const NIGHT = variablesOf(NIGHT_COLORS);

/** Gives the colour classes their day or night values. A modal needs its own, as a browser draws it outside the app's root. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-1" style={useNight() ? NIGHT : DAY}>
      {children}
    </View>
  );
}
