/**
 * The app's own folder. Names are relative, with `/` between folders, which are made as needed.
 * No write is atomic, and every failure rejects.
 */
export interface Disk {
  /** Null when there is no such file. */
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, content: Uint8Array | string): Promise<void>;
  append(name: string, text: string): Promise<void>;
  /** Deletes `to` first, so a kill can leave only `from`. */
  move(from: string, to: string): Promise<void>;
  /** Does nothing when there is no such file. */
  remove(name: string): Promise<void>;
  /** The names of the files in a folder, without the folder. Empty when there is no such folder. */
  list(folder: string): Promise<string[]>;
}

/** Small values by key, as AsyncStorage holds them. */
export interface KeyValues {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
