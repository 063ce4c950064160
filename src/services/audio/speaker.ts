import type { Cue } from "@/types/cue";

import type { AudioOutput } from "./types";
import type { Waits } from "./waits";

/** How long the engine gets to begin: a cold one needs seconds, but other cues must not pay for a dead one. */
const START_WITHIN_MS = { alone: 5000, othersWaiting: 2500, afterFailure: 800 };
// Twice the time that a voice needs: figures are few characters but many syllables.
const FINISH_WITHIN_MS = { base: 2000, perCharacter: 140 };

/** Speaks one cue at a time through an engine that may fail, or never call back. */
export class Speaker {
  /** The last attempt failed or hung. Every cue tries again, since an engine can come back. */
  failing = false;

  constructor(
    private readonly output: AudioOutput,
    private readonly waits: Waits,
    private readonly othersWaiting: () => boolean,
  ) {}

  async say({ speech }: Cue): Promise<void> {
    if (!speech) return;
    const text = speech.text();
    const speakingMs = FINISH_WITHIN_MS.base + text.length * FINISH_WITHIN_MS.perCharacter;
    let started = false;
    let startedAfterMs = 0;
    const spoken = this.output.speak(text, speech.language, () => (started = true));
    const { kind } = await this.waits.until(spoken, (waitedMs) => {
      if (started) return waitedMs >= startedAfterMs + speakingMs;
      startedAfterMs = waitedMs;
      return waitedMs >= this.startWithinMs();
    });
    this.failing = kind !== "done";
    if (kind === "gaveUp") this.output.stopSpeech();
  }

  private startWithinMs(): number {
    if (!this.othersWaiting()) return START_WITHIN_MS.alone;
    return this.failing ? START_WITHIN_MS.afterFailure : START_WITHIN_MS.othersWaiting;
  }
}
