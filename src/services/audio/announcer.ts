import { audioOutput } from "./audio-output";
import { AudioQueue } from "./audio-queue";

/** The one owner of the app's audio. Nothing else may set the audio mode, activate audio or play a sound. */
export const announcer = new AudioQueue(audioOutput, () => Date.now());
