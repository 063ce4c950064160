import { AppState } from "react-native";

/** False when locked, behind another app or started headless. "inactive" is iOS with a system dialog over the app. */
export function isOnScreen(): boolean {
  return AppState.currentState === "active" || AppState.currentState === "inactive";
}

/** Returns the call that stops listening. */
export function onVisibilityChange(listener: (onScreen: boolean) => void): () => void {
  let onScreen = isOnScreen();
  const subscription = AppState.addEventListener("change", () => {
    if (onScreen === isOnScreen()) return;
    onScreen = !onScreen;
    listener(onScreen);
  });
  return () => subscription.remove();
}
