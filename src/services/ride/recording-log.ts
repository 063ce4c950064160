import {
  encodeEntries,
  isNewerLog,
  type LogEntry,
  logHeader,
  readLog,
  type RestoredRecording,
} from "@/lib/recording/log";
import type { Disk } from "@/services/storage/disk";

const FOLDER = "recordings";
const DAMAGED_FOLDER = `${FOLDER}/damaged`;
const EXTENSION = ".log";

/** How far a log is known to have been written. Stored apart from it, this shows when it has lost its end. */
export interface LogMark {
  id: string;
  serial: number;
}

interface Recovery {
  recording: RestoredRecording | null;
  /** All or part of it is lost, and the rider has yet to be told. */
  damaged: boolean;
}

/** The append-only file of one recording. Each has its own, so a new one never overwrites one that could not be read. */
export class RecordingLog {
  private unwritten: LogEntry[] = [];
  private writtenSerial = 0;

  private constructor(
    private readonly disk: Disk,
    private readonly id: string,
  ) {}

  private get name(): string {
    return `${FOLDER}/${this.id}${EXTENSION}`;
  }

  get mark(): LogMark {
    return { id: this.id, serial: this.writtenSerial };
  }

  static async create(disk: Disk, header: { id: string; startedAt: number }): Promise<RecordingLog> {
    const log = new RecordingLog(disk, header.id);
    await disk.write(log.name, logHeader(header));
    return log;
  }

  static async leftBehind(disk: Disk): Promise<RecordingLog[]> {
    return (await disk.list(FOLDER)).map((name) => new RecordingLog(disk, name.replace(EXTENSION, "")));
  }

  add(entries: LogEntry[]): void {
    this.unwritten.push(...entries);
  }

  /** Entries stay in memory until a write succeeds, so a full disk loses none. */
  async flush(): Promise<void> {
    const count = this.unwritten.length;
    if (count === 0) return;
    await this.disk.append(this.name, encodeEntries(this.unwritten));
    this.writtenSerial = this.unwritten.splice(0, count)[count - 1].serial;
  }

  /** All that was recorded, written or not. Null when nothing in it can be read. */
  async read(): Promise<RestoredRecording | null> {
    const bytes = await this.disk.read(this.name);
    return this.parse(new TextDecoder().decode(bytes ?? undefined) + encodeEntries(this.unwritten));
  }

  /** Opens a log that an earlier process left, and keeps a damaged one aside. Rejects when it must be left alone. */
  async recover(mark?: LogMark): Promise<Recovery> {
    const bytes = (await this.disk.read(this.name)) ?? new Uint8Array();
    const text = new TextDecoder().decode(bytes);
    if (isNewerLog(text)) throw new Error("The log is from a newer release");
    const markedSerial = mark?.id === this.id ? mark.serial : 0;
    const recording = this.parse(text);

    if (!recording) {
      const began = markedSerial > 0 || text.length > logHeader({ id: this.id, startedAt: Date.now() }).length;
      await (began ? this.disk.move(this.name, `${DAMAGED_FOLDER}/${this.id}${EXTENSION}`) : this.remove());
      return { recording, damaged: began };
    }

    this.writtenSerial = recording.recorder.serial;
    const lostEntries = Math.max(markedSerial, this.writtenSerial) - recording.entryCount;
    const copy = `${this.id}-${lostEntries}${EXTENSION}`;
    const damaged = lostEntries > 0 && !(await this.disk.list(DAMAGED_FOLDER)).includes(copy);
    // The rest of the ride matters more than the copy, which a full disk can refuse.
    if (damaged) await this.disk.write(`${DAMAGED_FOLDER}/${copy}`, bytes).catch(() => {});
    return { recording, damaged };
  }

  remove(): Promise<void> {
    return this.disk.remove(this.name);
  }

  private parse(text: string): RestoredRecording | null {
    const recording = readLog(text);
    if (recording) return recording;

    // The file's name and its first point hold all that a damaged header did.
    const headless = readLog(text + logHeader({ id: this.id, startedAt: 0 }));
    return headless?.line.lat.length ? { ...headless, startedAt: headless.line.timeMs[0] } : null;
  }
}
