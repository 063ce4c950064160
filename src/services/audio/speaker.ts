import type { Cue } from "@/types/cue";

import type { AudioOutput } from "./types";
import type { Waits } from "./waits";

/** A cue is never cut off, so its length is how long a hazard can be kept waiting. */
const MAX_CHARACTERS = { urgent: 160, other: 100 };
const KEPT_ENDING_CHARACTERS = 40;

/** How long the engine gets to begin: a cold one needs seconds, but other cues must not pay for a dead one. */
const START_WITHIN_MS = { alone: 5000, othersWaiting: 2500, afterFailure: 800 };
// Twice the time that a voice needs: figures are few characters but many syllables.
const FINISH_WITHIN_MS = { base: 2000, perCharacter: 140 };

/** Takes words out of the middle, which is the name: the category leads, and the limit or distance ends it. */
function shortened(text: string, maxCharacters: number): string {
  if (text.length <= maxCharacters) return text;
  const start = text.slice(0, maxCharacters - KEPT_ENDING_CHARACTERS).replace(/\s\S*$/, "");
  const ending = text.slice(1 - KEPT_ENDING_CHARACTERS).replace(/^\S*\s/, "");
  return `${start} ${ending}`;
}

/** Speaks one cue at a time through an engine that may fail, or never call back. */
export class Speaker {
  /** The last attempt failed or hung. Every cue tries again, since an engine can come back. */
  failing = false;

  constructor(
    private readonly output: AudioOutput,
    private readonly waits: Waits,
    private readonly othersWaiting: () => boolean,
  ) {}

  async say({ speech, urgent }: Cue): Promise<void> {
    if (!speech) return;
    const text = shortened(speech.text(), urgent ? MAX_CHARACTERS.urgent : MAX_CHARACTERS.other);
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
