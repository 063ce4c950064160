import { Platform, Vibration } from "react-native";

import type { Tone } from "@/types/cue";

const GAP_MS = 120;
const IOS_BUZZ_MS = 400;

const BUZZES_MS: Record<Tone, number[]> = {
  danger: [200, 200, 200, 200],
  speedLimit: [350, 350],
  offTrack: [150, 150, 700],
  info: [250],
};

function patternOf(buzzesMs: number[]): number[] {
  // iOS has one length of buzz and takes the waits between their starts, so there only the count differs.
  if (Platform.OS === "ios") return buzzesMs.map((_, index) => (index === 0 ? 0 : IOS_BUZZ_MS + GAP_MS));
  const onAndOff = buzzesMs.flatMap((buzzMs) => [buzzMs, GAP_MS]);
  return Platform.OS === "android" ? [0, ...onAndOff] : onAndOff;
}

export function vibrate(tone: Tone): void {
  // On iOS a pattern is ignored while an earlier one is unfinished.
  if (Platform.OS === "ios") Vibration.cancel();
  Vibration.vibrate(patternOf(BUZZES_MS[tone]));
}
