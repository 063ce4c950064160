import dangerLeadIn from "@/assets/tones/danger-lead-in.wav";
import danger from "@/assets/tones/danger.wav";
import infoLeadIn from "@/assets/tones/info-lead-in.wav";
import info from "@/assets/tones/info.wav";
import offTrackLeadIn from "@/assets/tones/off-track-lead-in.wav";
import offTrack from "@/assets/tones/off-track.wav";
import silence from "@/assets/tones/silence.wav";
import speedLimitLeadIn from "@/assets/tones/speed-limit-lead-in.wav";
import speedLimit from "@/assets/tones/speed-limit.wav";
import type { Tone } from "@/types/cue";

export const TONE_FILES: Record<Tone, { leadIn: number; full: number }> = {
  danger: { leadIn: dangerLeadIn, full: danger },
  speedLimit: { leadIn: speedLimitLeadIn, full: speedLimit },
  offTrack: { leadIn: offTrackLeadIn, full: offTrack },
  info: { leadIn: infoLeadIn, full: info },
};

export const SILENCE_FILE = silence;
