import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from "expo-audio";
import { Platform } from "react-native";

import { onVisibilityChange } from "@/services/app-visibility";

import { type Microphone, SPEECH_BITS_PER_SEC } from "./microphone-types";

const { android, ios, sampleRate } = RecordingPresets.HIGH_QUALITY;
// The recorder's constructor takes the platform's own options unnested.
const SPEECH = {
  extension: ".m4a",
  sampleRate,
  numberOfChannels: 1,
  bitRate: SPEECH_BITS_PER_SEC,
  isMeteringEnabled: false,
  ...(Platform.OS === "android" ? android : ios),
};

export const microphone: Microphone = {
  async allowed() {
    return (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted;
  },

  async capture({ maxSec, stopped, onStart }) {
    // eslint-disable-next-line import/namespace -- a native module has members that the rule cannot see
    const recorder = new AudioModule.AudioRecorder(SPEECH);
    let stopWatching = (): void => {};
    try {
      await recorder.prepareToRecordAsync();
      const finished = new Promise<string | null>((resolve) => {
        recorder.addListener("recordingStatusUpdate", ({ isFinished, hasError, url }) => {
          if (isFinished || hasError) resolve(hasError ? null : url);
        });
      });
      // Off screen the recorder only pauses, and would listen again whenever the rider came back.
      const leftScreen = new Promise<void>((resolve) => {
        stopWatching = onVisibilityChange((onScreen) => !onScreen && resolve());
      });

      // The platform keeps the limit, as Android freezes JS timers.
      recorder.record({ forDuration: maxSec });
      if (!recorder.isRecording) return null;
      onStart();

      const ending = await Promise.race([finished, stopped, leftScreen]);
      if (ending !== undefined) return ending === null ? null : { uri: ending, extension: "m4a" };
      await recorder.stop();
      // Android tells of a failed stop only by its event. iOS sends none after a call has interrupted it.
      const uri = Platform.OS === "android" ? await finished : recorder.uri;
      return uri === null ? null : { uri, extension: "m4a" };
    } finally {
      stopWatching();
      recorder.release();
    }
  },
};
