/** The socket's deadlines. Nothing here waits: whoever has the chance, a fix or a timer, asks what is due. */
export interface Link {
  /** "dialling" lasts until the first pong, as only then are the group's events on their way. */
  phase: "waiting" | "dialling" | "open" | "pinged";
  since: number;
  forMs: number;
  failures: number;
}

const DIAL_MS = 20_000;
const PING_EVERY_MS = 15_000;
const PONG_WITHIN_MS = 10_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

const OVERDUE = { waiting: "dial", dialling: "drop", open: "ping", pinged: "drop" } as const;

export const NEW_LINK: Link = { phase: "waiting", since: 0, forMs: 0, failures: 0 };

export function dueStep({ phase, since, forMs }: Link, now: number): "dial" | "ping" | "drop" | null {
  // Either way, so that a clock that is set back puts nothing off.
  return Math.abs(now - since) >= forMs ? OVERDUE[phase] : null;
}

export const dialled = (link: Link, now: number): Link => ({ ...link, phase: "dialling", since: now, forMs: DIAL_MS });

export const pinged = (link: Link, now: number): Link => ({
  ...link,
  phase: "pinged",
  since: now,
  forMs: PONG_WITHIN_MS,
});

/** Failures are forgiven only at the second pong, so a server that accepts and then closes is backed off from too. */
export function ponged({ phase, failures }: Link, now: number): Link {
  return { phase: "open", since: now, forMs: PING_EVERY_MS, failures: phase === "dialling" ? failures : 0 };
}

/** `chance`, from 0 to 1, spreads the riders out after a server restarts. */
export function dropped({ failures }: Link, now: number, chance: number): Link {
  const longestMs = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures);
  return { phase: "waiting", since: now, forMs: (longestMs * (1 + chance)) / 2, failures: failures + 1 };
}

/** Makes the next dial or ping due at once. An answer that is awaited keeps its time. */
export function hurried(link: Link): Link {
  return link.phase === "waiting" || link.phase === "open" ? { ...link, forMs: 0 } : link;
}
