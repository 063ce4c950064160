import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";

import { isOnScreen, onVisibilityChange } from "@/services/app-visibility";

/** True while this is the focused screen of an app that is itself on screen. */
export function useInView(): boolean {
  const onScreen = useSyncExternalStore(onVisibilityChange, isOnScreen);
  return useIsFocused() && onScreen;
}
