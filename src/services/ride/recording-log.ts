import { encodeEntries, type LogEntry, logHeader, readLog } from "@/lib/recording/log";
import type { Disk } from "@/services/storage/disk";

const FOLDER = "recordings";

export type LoggedRecording = NonNullable<ReturnType<typeof readLog>>;

/** The append-only file of one recording. Each has its own, so a new one never overwrites one that could not be read. */
export class RecordingLog {
  private unwritten: LogEntry[] = [];

  private constructor(
    private readonly disk: Disk,
    private readonly name: string,
  ) {}

  static async create(disk: Disk, header: { id: string; startedAt: number }): Promise<RecordingLog> {
    const log = new RecordingLog(disk, `${FOLDER}/${header.id}.log`);
    await disk.write(log.name, logHeader(header));
    return log;
  }

  static async leftBehind(disk: Disk): Promise<RecordingLog[]> {
    return (await disk.list(FOLDER)).map((name) => new RecordingLog(disk, `${FOLDER}/${name}`));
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

  /** All that was recorded, written or not. Null when the file holds no recording. */
  async read(): Promise<LoggedRecording | null> {
    const bytes = await this.disk.read(this.name);
    return bytes && readLog(new TextDecoder().decode(bytes) + encodeEntries(this.unwritten));
  }

  remove(): Promise<void> {
    return this.disk.remove(this.name);
  }
}
