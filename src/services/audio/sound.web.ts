import { Asset } from "expo-asset";

import type { Sound, SoundOptions, SoundSource } from "./types";

/** expo-audio's web player drops the promise of `play()`, so a browser's refusal to play would go unnoticed. */
export function loadSound(source: SoundSource, { loop = false, onProgress }: SoundOptions = {}): Sound {
  const audio = new Audio(typeof source === "string" ? source : Asset.fromModule(source).uri);
  audio.loop = loop;
  audio.ontimeupdate = () => onProgress?.();

  let fail: (error: unknown) => void;
  const ended = new Promise<void>((resolve, reject) => {
    fail = reject;
    audio.onended = () => resolve();
    audio.onerror = () => reject(new Error(audio.error?.message));
  });
  // It can fail while nobody waits on it: when paused, looping or closed.
  ended.catch(() => {});

  return {
    ended,
    play() {
      audio.play().catch((error: DOMException) => {
        // An abort only means that it was paused before it began.
        if (error.name !== "AbortError") fail(error);
      });
    },
    pause: () => audio.pause(),
    close: () => audio.pause(),
  };
}
