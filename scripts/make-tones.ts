// Writes the alert tones to assets/tones. Run it with `npx tsx scripts/make-tones.ts`.
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { WaveFile } from "wavefile";

const FOLDER = join(__dirname, "../assets/tones");
const SAMPLE_RATE_HZ = 16_000;
const PEAK = 0.9 * 0x7fff;
const FADE_MS = 6;

/** A beep that glides from one pitch to another, and the rest after it. */
type Note = [fromHz: number, toHz: number, soundMs: number, restMs: number];

const times = (count: number, notes: Note[]): Note[] => Array.from({ length: count }, () => notes).flat();

// Pitches lie above an engine's noise and where the ear is keenest. A headset that is waking up loses the first few
// tenths of a second, so each lead-in still shows its kind without them.
const RAPID_HIGH_PIP: Note = [2900, 2900, 65, 45];
const EVEN_BEEP: Note = [2100, 2100, 210, 130];
const FALLING_SWEEP: Note = [2000, 1100, 330, 40];
const RISING_CHIME: Note[] = [
  [1000, 1000, 400, 0],
  [1250, 1250, 250, 30],
];

const TONES: Record<string, Note[]> = {
  "danger-lead-in": times(6, [RAPID_HIGH_PIP]),
  danger: times(2, [...times(5, [RAPID_HIGH_PIP]), [2900, 2900, 65, 165]]),
  "speed-limit-lead-in": times(2, [EVEN_BEEP]),
  "speed-limit": times(4, [EVEN_BEEP]),
  "off-track-lead-in": times(2, [FALLING_SWEEP]),
  "off-track": times(4, [FALLING_SWEEP]),
  "info-lead-in": RISING_CHIME,
  info: [RISING_CHIME[0], [1250, 1250, 600, 30]],
  silence: [[0, 0, 0, 500]],
};

const samplesIn = (ms: number): number => Math.round((ms * SAMPLE_RATE_HZ) / 1000);

function render([fromHz, toHz, soundMs, restMs]: Note): number[] {
  const length = samplesIn(soundMs);
  let phase = 0;
  return Array.from({ length: length + samplesIn(restMs) }, (_, index) => {
    if (index >= length) return 0;
    phase += (2 * Math.PI * (fromHz + ((toHz - fromHz) * index) / length)) / SAMPLE_RATE_HZ;
    const fade = Math.min(1, index / samplesIn(FADE_MS), (length - 1 - index) / samplesIn(FADE_MS));
    return Math.round(PEAK * fade * Math.sin(phase));
  });
}

mkdirSync(FOLDER, { recursive: true });
for (const [name, notes] of Object.entries(TONES)) {
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE_HZ, "16", notes.flatMap(render));
  writeFileSync(join(FOLDER, `${name}.wav`), wave.toBuffer());
}
