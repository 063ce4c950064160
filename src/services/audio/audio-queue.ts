import { translator } from "@/i18n/translator";
import type { Cue } from "@/types/cue";

import { type ClipKind, ClipList } from "./clip-list";
import { CueBacklog } from "./cue-backlog";
import { Speaker } from "./speaker";
import type { AudioOutput } from "./types";
import { Waits } from "./waits";

const OPEN_WITHIN_MS = 800;
const MICROPHONE_WITHIN_MS = 5000;
/** Longer than any bundled sound and the time to load it. */
const SOUND_WITHIN_MS = 2800;

/** Decides what is heard when. It moves on when the platform says that a sound has ended, or at a `tick`. */
export class AudioQueue {
  private readonly cues = new CueBacklog();
  private readonly waits: Waits;
  private readonly speaker: Speaker;
  private readonly clips: ClipList;
  private busy = false;
  private recordings = 0;
  private stopDucking: (() => void) | null = null;

  constructor(
    private readonly output: AudioOutput,
    private readonly clock: () => number,
  ) {
    this.waits = new Waits(clock);
    this.speaker = new Speaker(output, this.waits, () => this.cues.hasDue());
    this.clips = new ClipList(output, this.waits);
  }

  announce(cues: Cue[]): void {
    if (cues.length === 0) return;
    this.cues.add(cues);
    this.wake();
  }

  /** Gives up on whatever is overdue. `now` is the phone's clock, not a fix's time. */
  tick(now: number): void {
    this.waits.check(now);
  }

  /** Resolves once the clip has played or been stopped, and rejects when it can't play. Alerts and recording pause it. */
  playClip(uri: string, kind: ClipKind = "note"): Promise<void> {
    const played = this.clips.add(uri, kind);
    this.wake();
    return played;
  }

  stopClips(kind: ClipKind = "note"): void {
    this.clips.clear(kind);
    this.wake();
  }

  /** Runs `work` with the microphone usable. A change of mode would stop an iOS recorder, so alerts make none meanwhile. */
  async whileRecording<Result>(work: () => Promise<Result>): Promise<Result> {
    this.recordings++;
    this.wake();
    try {
      const opened = await this.waits.until(this.output.open(true), (ms) => ms >= MICROPHONE_WITHIN_MS);
      if (opened.kind === "failed") throw opened.error;
      if (opened.kind === "gaveUp") throw new Error(translator.t("voice.nothingRecorded"));
      return await work();
    } finally {
      if (--this.recordings === 0) {
        this.output.leaveRecordingMode();
        this.wake();
        if (!this.busy) this.output.close();
      }
    }
  }

  private hasWork(): boolean {
    return this.cues.hasDue() || (this.recordings === 0 && !this.clips.isEmpty);
  }

  private wake(): void {
    if (this.busy) this.tick(this.clock());
    else if (this.hasWork()) void this.drain();
  }

  private async drain(): Promise<void> {
    this.busy = true;
    try {
      // The tone is tried even when this fails: it may well be heard.
      if (this.recordings === 0) await this.waits.until(this.output.open(false), (ms) => ms >= OPEN_WITHIN_MS);
      while (this.hasWork()) {
        const cue = this.cues.takeNext();
        if (cue) await this.sound(cue);
        else await this.clips.playFirst(() => this.recordings > 0 || this.cues.hasDue());
        if (!this.hasWork()) await this.holdForBluetooth();
      }
    } finally {
      this.busy = false;
      this.stopDucking?.();
      this.stopDucking = null;
      if (this.recordings === 0) this.output.close();
    }
  }

  private async sound(cue: Cue): Promise<void> {
    const tone = this.output.tone(cue.tone, cue.speech && !this.speaker.failing ? "leadIn" : "full");
    tone.play();
    this.output.vibrate(cue.tone);
    // Its beat keeps a locked Android's deadlines running when there are no fixes to tick them.
    this.stopDucking ??= this.output.keepDucked(() => this.tick(this.clock()));
    await this.waits.until(tone.ended, (ms) => ms >= SOUND_WITHIN_MS);
    tone.close();
    await this.speaker.say(cue);
  }

  /** A headset lags behind the phone, and would lose the last word if the audio were given back at once. */
  private async holdForBluetooth(): Promise<void> {
    const silence = this.output.silence();
    silence.play();
    await this.waits.until(silence.ended, (ms) => ms >= SOUND_WITHIN_MS || this.hasWork());
    silence.close();
  }
}
