import { translator } from "@/i18n/translator";

import { announcer } from "./announcer";
import { microphone } from "./microphone";
import type { CapturedFile } from "./microphone-types";

export interface RecordedClip extends CapturedFile {
  durationSec: number;
}

export interface ClipRecording {
  /** Rejects, in words fit to show, when the microphone is denied, in use or gave nothing. */
  clip: Promise<RecordedClip>;
  /** Ends it early. Safe at any moment, and to repeat. */
  stop(): void;
}

let inUse = false;

/** Records until `stop`, `maxSec` or the app leaving the screen. Alerts still sound meanwhile, and clips wait. */
export function recordClip(maxSec: number, onStart: () => void): ClipRecording {
  let stop = (): void => {};
  const stopped = new Promise<void>((resolve) => (stop = resolve));

  async function record(): Promise<RecordedClip> {
    if (!(await microphone.allowed())) throw new Error(translator.t("voice.microphoneDenied"));
    let startedAt = 0;
    const started = (): void => {
      startedAt = Date.now();
      onStart();
    };
    const file = await announcer.whileRecording(() => microphone.capture({ maxSec, stopped, onStart: started }));
    if (!file) throw new Error(translator.t("voice.nothingRecorded"));
    return { ...file, durationSec: Math.min(maxSec, (Date.now() - startedAt) / 1000) };
  }

  if (inUse) return { clip: Promise.reject(new Error(translator.t("voice.microphoneInUse"))), stop };
  inUse = true;
  return { clip: record().finally(() => (inUse = false)), stop };
}
