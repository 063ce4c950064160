import { encodeEntries, type LogEntry, logHeader, readLog, type RestoredRecording } from "@/lib/recording/log";
import type { Disk } from "@/services/storage/disk";

const FOLDER = "recordings";
const EXTENSION = ".log";

/** The append-only file of one recording. Each has its own, so a new one never overwrites one that could not be read. */
export class RecordingLog {
  private unwritten: LogEntry[] = [];

  private constructor(
    private readonly disk: Disk,
    private readonly id: string,
  ) {}

  private get name(): string {
    return `${FOLDER}/${this.id}${EXTENSION}`;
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
    this.unwritten.splice(0, count);
  }

  /** All that was recorded, written or not. Null when it never began. Rejects when nothing in it can be read. */
  async read(): Promise<RestoredRecording | null> {
    const text =
      new TextDecoder().decode((await this.disk.read(this.name)) ?? undefined) + encodeEntries(this.unwritten);
    const recording = readLog(text);
    if (recording) return recording;

    // The file's name and its first point hold all that a damaged header did.
    const header = logHeader({ id: this.id, startedAt: 0 });
    const headless = readLog(text + header);
    if (headless?.line.lat.length) return { ...headless, startedAt: headless.line.timeMs[0] };
    if (text.length > logHeader({ id: this.id, startedAt: Date.now() }).length) throw new Error("Unreadable log");
    return null;
  }

  remove(): Promise<void> {
    return this.disk.remove(this.name);
  }
}
