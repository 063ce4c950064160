import type { Tone } from "@/types/cue";

/** A bundled file's asset id, or a URI. */
export type SoundSource = number | string;

export interface SoundOptions {
  loop?: boolean;
  /** Called by the player about twice a second while it plays, with the phone locked too. */
  onProgress?: () => void;
}

/** One loaded sound. No call on it throws: a failure rejects `ended`. */
export interface Sound {
  /** May never settle, as when a call takes the audio away. */
  ended: Promise<void>;
  play(): void;
  pause(): void;
  close(): void;
}

/** All that the queue needs of the platform. Any promise may reject or never settle; no call throws. */
export interface AudioOutput {
  /** Sets the mode and then takes the audio, which ducks music. */
  open(forRecording: boolean): Promise<unknown>;
  leaveRecordingMode(): void;
  /** Gives the audio back. It pauses every player. */
  close(): void;
  tone(tone: Tone, length: "leadIn" | "full"): Sound;
  silence(): Sound;
  clip(uri: string, onProgress: () => void): Sound;
  /** Keeps music ducked while no player plays. Android calls back twice a second. Returns the call that ends it. */
  keepDucked(onProgress: () => void): () => void;
  vibrate(tone: Tone): void;
  speak(text: string, language: string, onStart: () => void): Promise<void>;
  stopSpeech(): void;
}
