import { device, isAndroid, nativeCalls } from "./device";

const native = nativeCalls();
const own = device.process;

export const microphonePermission = () => native(() => ({ granted: device.microphone !== "denied" }));

/** Its file holds the text "N s of speech". */
export class AudioRecorder {
  uri = `file:///cache/recording-${Date.now()}.m4a`;
  isRecording = false;
  private startedAt = 0;
  private limitMs = Infinity;
  private listener = (_status: object) => {};

  prepareToRecordAsync = () =>
    native(() => {
      if (device.microphone === "busy") throw new Error("Failed to prepare recorder");
    });

  addListener(_event: "recordingStatusUpdate", listener: (status: object) => void) {
    this.listener = listener;
  }

  record({ forDuration = Infinity } = {}) {
    if (!isAndroid && !own.audioMode.allowsRecording) throw new Error("Recording not allowed on iOS");
    [this.isRecording, this.startedAt, this.limitMs] = [true, Date.now(), forDuration * 1000];
    own.recorders.add(this);
  }

  progress() {
    if (Date.now() - this.startedAt >= this.limitMs) this.halt();
  }

  halt() {
    if (!own.recorders.delete(this)) return;
    this.isRecording = false;
    const ms = Math.min(this.limitMs, Date.now() - this.startedAt);
    device.files.set(this.uri, Buffer.from(`${Math.round(ms / 1000)} s of speech`));
    void native(() => this.listener({ isFinished: true, hasError: false, url: this.uri }));
  }

  stop = () => native(() => this.halt());

  release() {
    own.recorders.delete(this);
  }
}
