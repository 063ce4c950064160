import { createStore, promisifyRequest } from "idb-keyval";

import type { Disk } from "./disk";
import { withPlainFailure } from "./failed-write";

type PieceKey = [name: string, position: number];

// A file is the run of records keyed [name, 0], [name, 1]…, so an append adds one record and rewrites nothing.
const withFiles = createStore("off-road-gps", "files");
const piecesOf = (name: string): IDBKeyRange => IDBKeyRange.bound([name, 0], [name, Infinity]);
const asBytes = (content: Uint8Array | string): Uint8Array =>
  typeof content === "string" ? new TextEncoder().encode(content) : content;

/** Settles when the whole transaction is stored, which is where a full disk shows. */
const change = withPlainFailure((edit: (files: IDBObjectStore) => void | Promise<void>) =>
  withFiles("readwrite", async (files) => {
    await Promise.all([promisifyRequest(files.transaction), edit(files)]);
  }),
);

function putPieces(files: IDBObjectStore, name: string, pieces: Uint8Array[]): void {
  files.delete(piecesOf(name));
  pieces.forEach((piece, position) => files.put(piece, [name, position]));
}

export const appDisk: Disk = {
  async read(name) {
    const pieces = await withFiles("readonly", (files) => promisifyRequest(files.getAll(piecesOf(name))));
    if (pieces.length <= 1) return pieces[0] ?? null;
    return new Uint8Array(await new Blob(pieces).arrayBuffer());
  },
  write: (name, content) => change((files) => putPieces(files, name, [asBytes(content)])),
  append: (name, text) =>
    change(async (files) => {
      const last = await promisifyRequest(files.openKeyCursor(piecesOf(name), "prev"));
      files.put(asBytes(text), [name, last ? (last.key as PieceKey)[1] + 1 : 0]);
    }),
  move: (from, to) =>
    change(async (files) => {
      const pieces = await promisifyRequest(files.getAll(piecesOf(from)));
      if (pieces.length === 0) throw new Error(`No such file: ${from}`);
      putPieces(files, to, pieces);
      files.delete(piecesOf(from));
    }),
  remove: (name) => change((files) => putPieces(files, name, [])),
  async list(folder) {
    const inside = IDBKeyRange.bound([`${folder}/`], [`${folder}/\uffff`]);
    const keys = (await withFiles("readonly", (files) => promisifyRequest(files.getAllKeys(inside)))) as PieceKey[];
    const names = keys.filter(([, position]) => position === 0).map(([name]) => name.slice(folder.length + 1));
    return names.filter((name) => !name.includes("/"));
  },
};
