export type Tone = "danger" | "speedLimit" | "offTrack" | "info";

/** Something for the rider to hear. The announcer asks for its words when its turn comes, so they are never stale. */
export interface Cue {
  tone: Tone;
  /** Danger and washout. These go first. */
  urgent: boolean;
  /** How far the rider is from it now. Among equals the nearest goes first; 0 for a cue with no place. */
  distanceM: () => number;
  /** False once it is no longer worth hearing: it is then dropped. */
  isDue: () => boolean;
  /** What to say after the lead-in, or null to play only the tone. */
  speech: { language: string; text: () => string } | null;
}
