import { asLibraryError, LibraryError } from "@/lib/library/library-error";
import { sealJson, unsealJson } from "@/lib/library/sealed-file";
import type { Disk } from "@/services/storage/disk";
import { DRAFT_SUFFIX, readWhole } from "@/services/storage/whole-file";

export type Shelf = "lines" | "trails" | "waypoints" | "unfinished";

export const pathOn = (shelf: Shelf, id: string): string => `library/${shelf}/${id}`;

/** Keeps the library's files whole through kills, failed writes and damage. It knows nothing of what they hold. */
export class LibraryFolder {
  /** Files of unfinished imports and deletions that could not be removed yet. They do not count. */
  private readonly disowned = new Set<string>();

  constructor(
    private readonly disk: Disk,
    private readonly newId: () => string,
    private readonly onFault: (error: LibraryError) => void,
  ) {}

  /** Each id on a shelf, and whether a kill has left only its draft. */
  async list(shelf: Shelf): Promise<{ id: string; draftOnly: boolean }[]> {
    const names = new Set(await this.disk.list(`library/${shelf}`));
    const ids = new Set(
      [...names].map((name) => (name.endsWith(DRAFT_SUFFIX) ? name.slice(0, -DRAFT_SUFFIX.length) : name)),
    );
    return [...ids]
      .filter((id) => !this.disowned.has(pathOn(shelf, id)))
      .map((id) => ({ id, draftOnly: !names.has(id) }));
  }

  /** Null when there is no such file, or it was damaged and is now set aside. Rejects when it must be left alone. */
  async read<Value>(path: string, decode: (bytes: Uint8Array) => Value): Promise<Value | null> {
    try {
      return await readWhole(this.disk, path, decode);
    } catch (error) {
      if (!(error instanceof LibraryError && error.fault === "damaged")) throw asLibraryError(error);
      await this.disk.move(path, `library/damaged/${path.split("/").slice(1).join("-")}-${this.newId()}`);
      this.onFault(error);
      return null;
    }
  }

  /** A file that can't be read is reported, and costs none of the others. */
  async readEach<File, Value>(files: File[], read: (file: File) => Promise<Value | null>): Promise<Value[]> {
    const values: Value[] = [];
    for (const file of files) {
      try {
        const value = await read(file);
        if (value !== null) values.push(value);
      } catch (error) {
        this.onFault(asLibraryError(error));
      }
    }
    return values;
  }

  /** Writes every draft before it replaces any file, so that a full disk changes none of them. */
  async replace(files: [path: string, content: Uint8Array][]): Promise<void> {
    try {
      for (const [path, content] of files) await this.disk.write(path + DRAFT_SUFFIX, content);
    } catch (error) {
      await Promise.allSettled(files.map(([path]) => this.disk.remove(path + DRAFT_SUFFIX)));
      throw error;
    }
    for (const [path] of files) await this.disk.move(path + DRAFT_SUFFIX, path);
  }

  /** Makes new files count all together or not at all: until `write` has finished, a list on disk disowns them. */
  async addTogether(paths: string[], write: () => Promise<void>): Promise<void> {
    const listPath = pathOn("unfinished", this.newId());
    try {
      await this.disk.write(listPath, sealJson(paths));
      await write();
      await this.disk.remove(listPath);
    } catch (error) {
      await this.discard(listPath, paths);
      throw error;
    }
  }

  /** Removes files all together: once a list on disk disowns them, the next start finishes what a kill has left. */
  async removeTogether(files: string[]): Promise<void> {
    // A draft left alone would be taken for its file.
    const paths = files.flatMap((path) => [path + DRAFT_SUFFIX, path]);
    const listPath = pathOn("unfinished", this.newId());
    try {
      await this.disk.write(listPath, sealJson(paths));
    } catch {
      // On a full disk, deleting is the way out, so it goes ahead with no list.
      for (const path of paths) await this.disk.remove(path);
    }
    await this.discard(listPath, paths);
  }

  /** Clears away what a kill left of an import or a deletion. Call it before listing a shelf. */
  async discardUnfinished(): Promise<void> {
    for (const { id } of await this.list("unfinished")) {
      const listPath = pathOn("unfinished", id);
      const bytes = await this.disk.read(listPath);
      try {
        await this.discard(listPath, bytes ? unsealJson<string[]>(bytes) : []);
      } catch (error) {
        // A torn list was the first write, so it has no files to disown.
        if (asLibraryError(error).fault === "damaged") await this.discard(listPath, []);
      }
    }
  }

  private async discard(listPath: string, paths: string[]): Promise<void> {
    try {
      for (const path of [...paths, listPath]) await this.disk.remove(path);
    } catch {
      // The list stays on disk, so the next start tries again.
      for (const path of paths) this.disowned.add(path);
    }
  }
}
