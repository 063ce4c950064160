import { setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import * as Speech from "expo-speech";
import { Platform } from "react-native";

import { loadSound } from "./sound";
import { SILENCE_FILE, TONE_FILES } from "./tone-files";
import type { AudioOutput } from "./types";
import { vibrate } from "./vibration";

let modeSet = false;

/** Each call replaces the whole mode, and on iOS a field left out becomes false. */
async function setMode(allowsRecording: boolean): Promise<void> {
  // Android keeps the mode and records in any. Each call there also turns the loudspeaker on, even during a phone call.
  if (Platform.OS === "android" && modeSet) return;
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "duckOthers",
    allowsRecording,
  });
  modeSet = true;
}

/** For tidying up, where a failure leaves nothing to be done and must not hold up the next alert. */
function unawaited(call: Promise<unknown>): void {
  call.catch(() => {});
}

export const audioOutput: AudioOutput = {
  // Both platforms run these calls in the order made, on one queue, so the tone waits for one round trip, not two.
  open: (forRecording) => Promise.all([setMode(forRecording), setIsAudioActiveAsync(true)]),
  leaveRecordingMode: () => unawaited(setMode(false)),
  close: () => unawaited(setIsAudioActiveAsync(false)),

  tone: (tone, length) => loadSound(TONE_FILES[tone][length]),
  silence: () => loadSound(SILENCE_FILE),
  clip: (uri, onProgress) => loadSound(uri, { onProgress }),

  keepDucked(onProgress) {
    // Android ducks music only while a player plays, and its speech asks for nothing. Elsewhere active audio is enough.
    if (Platform.OS !== "android") return () => {};
    const silence = loadSound(SILENCE_FILE, { loop: true, onProgress });
    silence.play();
    return silence.close;
  },

  vibrate,

  speak: (text, language, onStart) =>
    new Promise((resolve, reject) => {
      Speech.speak(text, { language, onStart, onDone: () => resolve(), onStopped: () => resolve(), onError: reject });
    }),
  stopSpeech: () => unawaited(Speech.stop()),
};
