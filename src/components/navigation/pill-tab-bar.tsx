import type { BottomTabBarProps } from "expo-router/js-tabs";
import { type ReactElement, useEffect, useState } from "react";
import { Pressable, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { AppText } from "@/components/ui/app-text";
import { Frost } from "@/components/ui/frost";
import { usePalette } from "@/hooks/use-palette";
import { FLOATING_SHADOW, TAB_BAR } from "@/theme/metrics";

export function PillTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const palette = usePalette();
  const [rowWidth, setRowWidth] = useState(0);
  const width = rowWidth / state.routes.length;

  const place = useSharedValue(state.index);
  useEffect(() => place.set(withSpring(state.index, { duration: 300, dampingRatio: 0.9 })), [place, state.index]);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: place.get() * width }] }));

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-3 items-center"
      style={{ bottom: insets.bottom + TAB_BAR.margin }}
    >
      <View
        className="w-full max-w-md overflow-hidden rounded-full border border-hairline p-[3px]"
        style={[FLOATING_SHADOW, { height: TAB_BAR.height }]}
      >
        <Frost />
        <View
          role="tablist"
          className="flex-1 flex-row"
          onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
        >
          <Animated.View style={[{ position: "absolute", height: "100%", width }, sliding]}>
            <View className="flex-1 rounded-full bg-gold" />
          </Animated.View>
          {state.routes.map(({ key, name }, index) => {
            const { title, tabBarIcon } = descriptors[key].options;
            const focused = index === state.index;
            return (
              <Pressable
                key={key}
                role="tab"
                aria-label={title}
                aria-selected={focused}
                onPress={() => navigation.navigate(name)}
                className="flex-1 items-center justify-center px-0.5 active:opacity-70"
              >
                {tabBarIcon?.({ focused, size: 24, color: focused ? palette.onGold : palette.muted })}
                <AppText
                  variant="caption"
                  tone={focused ? "onGold" : "muted"}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.3}
                >
                  {title}
                </AppText>
              </Pressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}
