import type { Fix } from "@/types/geo";

export interface LocationAccess {
  level: "unasked" | "denied" | "whileUsing" | "always";
  precise: boolean;
  servicesOn: boolean;
  /** False once only the system's settings can grant the next level. */
  canAskAgain: boolean;
}

/** "screen" stops when the app leaves the screen; "background" goes on with the phone locked. */
export type FeedMode = "off" | "screen" | "background";

/** What Android's lasting notification says during a background feed. */
export interface FeedNotice {
  title: string;
  body: string;
}

/** A delivery is empty when the platform reported an error or only unusable positions. */
export type DeliveryHandler = (fixes: Fix[]) => Promise<void>;

export interface LocationSource {
  /** Call once, as the entry file loads: a headless start unregisters a task that is not defined by then. */
  onDelivery(handler: DeliveryHandler): void;
  /** Safe to repeat. Rejects when the platform refuses. */
  run(mode: FeedMode, notice: FeedNotice): Promise<void>;
  lastKnown(): Promise<Fix | null>;
}
