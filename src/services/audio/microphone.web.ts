import { type Microphone, SPEECH_BITS_PER_SEC } from "./microphone-types";

/** An iPhone plays AAC, and perhaps another codec in MP4, but no WebM. With none of these the browser chooses. */
const FORMATS = ["audio/mp4;codecs=mp4a.40.2", "audio/mp4"];

const open = (): Promise<MediaStream> => navigator.mediaDevices.getUserMedia({ audio: true });

function close(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export const microphone: Microphone = {
  async allowed() {
    if ((await navigator.permissions.query({ name: "microphone" })).state === "granted") return true;
    try {
      close(await open());
      return true;
    } catch (error) {
      if (error instanceof DOMException && error.name === "NotAllowedError") return false;
      throw error;
    }
  },

  async capture({ maxSec, stopped, onStart }) {
    const stream = await open();
    let limit: ReturnType<typeof setTimeout> | undefined;
    try {
      const mimeType = FORMATS.find((format) => MediaRecorder.isTypeSupported(format));
      const recorder = new MediaRecorder(stream, { mimeType, audioBitsPerSecond: SPEECH_BITS_PER_SEC });
      const recorded = new Promise<Blob>((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
      recorder.start();
      onStart();
      // A browser keeps the timers of a page that is recording.
      limit = setTimeout(() => recorder.stop(), maxSec * 1000);
      void stopped.then(() => recorder.stop());

      const blob = await recorded;
      return blob.size === 0 ? null : { uri: URL.createObjectURL(blob), extension: blob.type.split(/[/;]/)[1] };
    } finally {
      clearTimeout(limit);
      close(stream);
    }
  },
};
