import { setImmediate } from "node:timers";

import { AudioRecorder, microphonePermission } from "./audio-recorder";
import { type AudioMode, behave, device, isAndroid, modeIsAudible, nativeCalls, type Playing } from "./device";

const native = nativeCalls();
const own = device.process;

export const AudioModule = { AudioRecorder };
export const RecordingPresets = { HIGH_QUALITY: { sampleRate: 44_100, android: {}, ios: {} } };
export const getRecordingPermissionsAsync = microphonePermission;
export const requestRecordingPermissionsAsync = microphonePermission;

function deactivate() {
  own.audioActive = false;
  // Android's speech is no part of the app's audio, and carries on.
  if (!isAndroid) device.cutOff.push(...own.utterances.splice(0).map(({ text }) => text));
  for (const sound of [...own.playing]) sound.pause();
}

export function setAudioModeAsync(mode: Partial<AudioMode>) {
  device.audioLog.push(mode.allowsRecording ? "mode recording" : "mode playback");
  return native(() =>
    behave(device.audioSession, () => {
      if (!isAndroid && !mode.allowsRecording) for (const recorder of [...own.recorders]) recorder.halt();
      // The whole mode is replaced: nothing of the last one is kept.
      own.audioMode = {
        playsInSilentMode: mode.playsInSilentMode ?? isAndroid,
        shouldPlayInBackground: mode.shouldPlayInBackground ?? false,
        interruptionMode: mode.interruptionMode ?? "mixWithOthers",
        allowsRecording: !isAndroid && (mode.allowsRecording ?? false),
      };
    }),
  );
}

export function setIsAudioActiveAsync(active: boolean) {
  device.audioLog.push(active ? "activate" : "deactivate");
  return native(() =>
    behave(device.audioSession, () => {
      if (active) own.audioActive = true;
      else deactivate();
    }),
  );
}

export function createAudioPlayer(name: string, { keepAudioSessionActive = false } = {}) {
  const listeners = new Set<(status: object) => void>();
  let released = false;
  let ended = false;
  own.unreleasedPlayers++;

  const emit = (status: object) => {
    for (const listener of listeners) listener({ playing: false, didJustFinish: false, error: null, ...status });
  };
  const assertHeld = () => {
    if (released) throw new Error("Cannot use a shared object that was already released");
  };
  const sound: Playing = {
    name,
    loop: false,
    pause() {
      if (own.playing.delete(sound) && name !== "silence") device.cutOff.push(name);
    },
    progress: () => emit({ playing: true }),
    finish() {
      own.playing.delete(sound);
      ended = true;
      emit({ didJustFinish: true });
      // iOS deactivates shortly after a player ends, unaware of any speech that has begun since.
      if (!isAndroid && !keepAudioSessionActive) setImmediate(() => own.playing.size === 0 && deactivate());
    },
  };

  return {
    loop: false,
    addListener(_event: "playbackStatusUpdate", listener: (status: object) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    play() {
      assertHeld();
      if (own !== device.process) return;
      device.audioLog.push(`${this.loop ? "loop" : "play"} ${name}`);
      if (device.players === "refuses") throw new Error("Session activation failed");
      if (device.players === "fails") return void native(() => emit({ error: "Source error" }));
      // Android ignores play() while audio is inactive, and iOS activates it. Neither rewinds.
      if (device.players === "hangs" || ended || (isAndroid && !own.audioActive)) return;
      own.audioActive = true;
      sound.loop = this.loop;
      own.playing.add(sound);
      if (name !== "silence" && modeIsAudible()) device.heard.push({ kind: "tone", what: name });
    },
    pause() {
      assertHeld();
      if (own.playing.has(sound)) device.audioLog.push(`pause ${name}`);
      sound.pause();
    },
    remove: assertHeld,
    release() {
      if (!released) own.unreleasedPlayers--;
      released = true;
      sound.pause();
    },
  };
}
