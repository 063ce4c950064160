import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { getAvailableVoicesAsync } from "expo-speech";
import { Linking, Platform } from "react-native";

// A browser with no voices never answers. This is asked only on screen, where timers run.
const ANSWER_WITHIN_MS = 3000;

export function hasVoiceFor(language: string): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), ANSWER_WITHIN_MS);
    void getAvailableVoicesAsync()
      .catch(() => [])
      .then((voices) => {
        clearTimeout(timer);
        resolve(voices.some((voice) => voice.language.toLowerCase().split(/[-_]/)[0] === language));
      });
  });
}

/** iOS has no public link to its voices, so there this opens the nearest page. A browser has none to open. */
export async function openVoiceSettings(): Promise<void> {
  if (Platform.OS === "android") await startActivityAsync(ActivityAction.TTS_SETTINGS);
  if (Platform.OS === "ios") await Linking.openSettings();
}
