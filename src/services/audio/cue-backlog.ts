import type { Cue } from "@/types/cue";

/** More plain information than this would still be playing when the places are behind the rider. */
export const MAX_WAITING_INFO = 6;

/** The cues that wait for their turn. Whether each is due, and how near, is asked anew at every turn. */
export class CueBacklog {
  private waiting: Cue[] = [];

  add(cues: Cue[]): void {
    this.waiting = this.waiting.concat(cues);
  }

  hasDue(): boolean {
    this.waiting = this.waiting.filter((cue) => cue.isDue());
    return this.waiting.length > 0;
  }

  /** The urgent first, then the nearest, then the oldest. Only the farthest plain information is ever shed. */
  takeNext(): Cue | undefined {
    if (!this.hasDue()) return undefined;
    const [next, ...rest] = this.waiting
      .map((cue) => ({ cue, distanceM: cue.distanceM() }))
      .sort((a, b) => Number(b.cue.urgent) - Number(a.cue.urgent) || a.distanceM - b.distanceM)
      .map(({ cue }) => cue);
    let info = 0;
    this.waiting = rest.filter((cue) => cue.urgent || cue.tone !== "info" || ++info <= MAX_WAITING_INFO);
    return next;
  }
}
