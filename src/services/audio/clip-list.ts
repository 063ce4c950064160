import { translator } from "@/i18n/translator";

import type { AudioOutput, Sound } from "./types";
import type { Waits } from "./waits";

const STALLED_AFTER_MS = 10_000;

/** A waypoint's voice note, or a message from the group. Stopping one kind leaves the other playing. */
export type ClipKind = "note" | "talk";

interface Clip {
  uri: string;
  kind: ClipKind;
  /** Loaded at its first turn, and kept while it is paused. */
  sound?: Sound;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/** Voice clips, played in order and one at a time. */
export class ClipList {
  private clips: Clip[] = [];
  private progressed = false;

  constructor(
    private readonly output: AudioOutput,
    private readonly waits: Waits,
  ) {}

  get isEmpty(): boolean {
    return this.clips.length === 0;
  }

  add(uri: string, kind: ClipKind): Promise<void> {
    return new Promise((resolve, reject) => this.clips.push({ uri, kind, resolve, reject }));
  }

  clear(kind: ClipKind): void {
    const cleared = this.clips.filter((clip) => clip.kind === kind);
    this.clips = this.clips.filter((clip) => clip.kind !== kind);
    for (const clip of cleared) {
      clip.sound?.close();
      clip.resolve();
    }
  }

  /** Plays the first clip to its end, or pauses it where it is once `mustYield` holds. */
  async playFirst(mustYield: () => boolean): Promise<void> {
    const [clip] = this.clips;
    const sound = (clip.sound ??= this.output.clip(clip.uri, () => (this.progressed = true)));
    const cleared = (): boolean => this.clips[0] !== clip;
    let progressedAtMs = 0;
    let stalled = false;

    sound.play();
    const outcome = await this.waits.until(sound.ended, (waitedMs) => {
      if (this.progressed) progressedAtMs = waitedMs;
      this.progressed = false;
      stalled = waitedMs - progressedAtMs >= STALLED_AFTER_MS;
      return stalled || cleared() || mustYield();
    });
    if (cleared()) return;
    if (outcome.kind === "gaveUp" && !stalled) return sound.pause();

    this.clips.shift();
    sound.close();
    if (outcome.kind === "done") clip.resolve();
    else clip.reject(outcome.kind === "failed" ? outcome.error : new Error(translator.t("speech.problem.interrupted")));
  }
}
