export const SPEECH_BITS_PER_SEC = 64_000;

export interface CaptureRequest {
  maxSec: number;
  /** Resolve it to end the clip early. */
  stopped: Promise<void>;
  /** Called once the microphone is listening. */
  onStart(): void;
}

/** A temporary file. Keep it with `keepMedia`. */
export interface CapturedFile {
  uri: string;
  extension: string;
}

export interface Microphone {
  /** Asks the rider, if the platform still lets it. */
  allowed(): Promise<boolean>;
  /** Null when nothing was recorded. */
  capture(request: CaptureRequest): Promise<CapturedFile | null>;
}
