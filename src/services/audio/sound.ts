import { type AudioPlayer, createAudioPlayer } from "expo-audio";

import type { Sound, SoundOptions, SoundSource } from "./types";

/** Each sound gets a new player, so none inherits the position, halved volume or failure of an earlier one. */
export function loadSound(source: SoundSource, { loop = false, onProgress }: SoundOptions = {}): Sound {
  let player: AudioPlayer | undefined;
  let fail: (error: unknown) => void;
  const ended = new Promise<void>((resolve, reject) => {
    fail = reject;
    // Otherwise iOS deactivates audio 100 ms after the sound ends, cutting the speech that follows.
    player = createAudioPlayer(source, { keepAudioSessionActive: true });
    if (loop) player.loop = true;
    player.addListener("playbackStatusUpdate", (status) => {
      if (status.error) reject(new Error(status.error));
      else if (status.didJustFinish) resolve();
      else if (status.playing) onProgress?.();
    });
  });
  // It can fail while nobody waits on it: when paused, looping or closed.
  ended.catch(() => {});

  const call = (method: "play" | "pause" | "remove" | "release"): void => {
    try {
      player?.[method]();
    } catch (error) {
      fail(error);
    }
  };
  return {
    ended,
    play: () => call("play"),
    pause: () => call("pause"),
    close() {
      call("pause");
      call("remove");
      call("release");
      player = undefined;
    },
  };
}
