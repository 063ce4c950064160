export type Outcome = { kind: "done" } | { kind: "failed"; error: unknown } | { kind: "gaveUp" };

interface Wait {
  since: number;
  giveUp: (waitedMs: number) => boolean;
  end: (outcome: Outcome) => void;
}

const BEAT_MS = 500;

/** Waiting with a deadline. Android freezes timers when locked, so fixes and audio events call `check` too. */
export class Waits {
  private readonly open = new Set<Wait>();

  constructor(private readonly clock: () => number) {}

  /** Never rejects. */
  until(work: Promise<unknown>, giveUp: Wait["giveUp"]): Promise<Outcome> {
    return new Promise((resolve) => {
      const end = (outcome: Outcome): void => {
        clearInterval(beat);
        this.open.delete(wait);
        resolve(outcome);
      };
      const wait = { since: this.clock(), giveUp, end };
      const beat = setInterval(() => this.check(this.clock()), BEAT_MS);
      this.open.add(wait);
      work.then(
        () => end({ kind: "done" }),
        (error: unknown) => end({ kind: "failed", error }),
      );
    });
  }

  check(now: number): void {
    for (const wait of this.open) {
      // A clock that is set back must not put the deadline off by as much.
      wait.since = Math.min(wait.since, now);
      if (wait.giveUp(now - wait.since)) wait.end({ kind: "gaveUp" });
    }
  }
}
