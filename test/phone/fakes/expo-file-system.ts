import { device, isAndroid, nativeCalls, newProcess } from "./device";

const native = nativeCalls();
const owner = device.process;

type Part = string | { uri: string };

const parentOf = (path: string) => path.slice(0, path.lastIndexOf("/"));

function assertAlive() {
  if (owner !== device.process) throw new Error("The process was killed");
}

function beginChange() {
  assertAlive();
  device.beforeWrite();
  assertAlive();
}

function assertRoom() {
  if (device.diskFull) throw new Error("ENOSPC (No space left on device)");
}

export const FileMode = { Append: "wa", Truncate: "wt" };

class Entry {
  protected path: string;

  constructor(...parts: Part[]) {
    this.path = parts
      .map((part) => (typeof part === "string" ? part : part.uri).replace(/\/$/, ""))
      .filter(Boolean)
      .join("/");
  }

  get uri() {
    return this.path;
  }

  get name() {
    return this.path.slice(this.path.lastIndexOf("/") + 1);
  }

  get parentDirectory() {
    return new Directory(parentOf(this.path));
  }

  protected assertParent() {
    if (!this.parentDirectory.exists) throw new Error(`ENOENT (No such directory): ${parentOf(this.path)}`);
  }
}

export class Directory extends Entry {
  override get uri() {
    return `${this.path}/`;
  }

  get exists() {
    return device.folders.has(this.path);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    assertAlive();
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`Already exists: ${this.path}`);
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    this.assertParent();
    assertRoom();
    device.folders.add(this.path);
  }

  list() {
    if (!this.exists) throw new Error(`ENOENT (No such directory): ${this.path}`);
    const inside = (paths: Iterable<string>) => [...paths].filter((path) => parentOf(path) === this.path);
    return [
      ...inside(device.folders).map((path) => new Directory(path)),
      ...inside(device.files.keys()).map((path) => new File(path)),
    ];
  }
}

export class File extends Entry {
  get exists() {
    return device.files.has(this.path);
  }

  get size() {
    return device.files.get(this.path)?.length ?? 0;
  }

  get extension() {
    return /\.[^.]*$/.exec(this.name)?.[0] ?? "";
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`Already exists: ${this.path}`);
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    assertAlive();
    this.assertParent();
    device.files.set(this.path, new Uint8Array());
  }

  /** On a full disk, iOS's append raises an exception that nothing catches, and Android ignores a short write of bytes. */
  write(content: string | Uint8Array, { append = false } = {}) {
    try {
      this.store(content, append);
    } catch (error) {
      if (!device.diskFull) throw error;
      if (!isAndroid && append) device.process = newProcess();
      if (!isAndroid || typeof content === "string") throw error;
    }
  }

  open(mode: string) {
    if (!isAndroid) this.content();
    return { writeBytes: (bytes: Uint8Array) => this.store(bytes, mode === FileMode.Append), close() {} };
  }

  /** Synchronous, and not atomic: after a kill or on a full disk, the old content is gone and part of the new is there. */
  private store(content: string | Uint8Array, append: boolean) {
    assertAlive();
    this.assertParent();
    device.beforeWrite();
    const added = Buffer.from(content);
    const kept = (append && device.files.get(this.path)) || new Uint8Array();
    const torn = device.diskFull || owner !== device.process;
    device.files.set(
      this.path,
      Buffer.concat([kept, torn ? added.subarray(0, added.length * device.tornShare) : added]),
    );
    assertAlive();
    assertRoom();
  }

  bytes() {
    return native(() => new Uint8Array(this.content()));
  }

  text() {
    return native(() => Buffer.from(this.content()).toString());
  }

  delete() {
    beginChange();
    this.content();
    device.files.delete(this.path);
  }

  copy(destination: File | Directory, { overwrite = false } = {}) {
    return native(() => this.cleared(destination, overwrite).store(this.content(), false));
  }

  /** An overwriting move deletes first, so a kill can come between the two steps. */
  async move(destination: File | Directory, { overwrite = false } = {}) {
    const target = await native(() => this.cleared(destination, overwrite));
    await native(() => {
      beginChange();
      device.files.set(target.path, this.content());
      device.files.delete(this.path);
      this.path = target.path;
    });
  }

  private cleared(destination: File | Directory, overwrite: boolean) {
    const target = destination instanceof File ? destination : new File(destination, this.name);
    this.content();
    target.assertParent();
    if (target.exists && !overwrite) throw new Error(`Destination already exists: ${target.path}`);
    if (target.exists) target.delete();
    return target;
  }

  private content() {
    const content = device.files.get(this.path);
    if (!content) throw new Error(`ENOENT (No such file): ${this.path}`);
    return content;
  }
}

export const Paths = { document: new Directory("file:///documents"), cache: new Directory("file:///cache") };
