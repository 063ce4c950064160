import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

/** Lifts and fades its content into place when it first appears. */
export function RiseIn({ children }: PropsWithChildren): ReactElement {
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(1, { duration: 180 })), [shown]);
  const rising = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * 24 }],
  }));
  return <Animated.View style={[{ flexShrink: 1 }, rising]}>{children}</Animated.View>;
}
