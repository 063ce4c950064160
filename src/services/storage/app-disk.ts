import { Directory, File, Paths } from "expo-file-system";

import type { Disk } from "./disk";
import { withPlainFailure } from "./failed-write";
import { writeToFile } from "./write-file";

const fileAt = (name: string): File => new File(Paths.document, name);

function inReadyFolder(name: string): File {
  const folder = new Directory(Paths.document, name.slice(0, name.lastIndexOf("/") + 1));
  if (!folder.exists) folder.create({ intermediates: true });
  return fileAt(name);
}

export const appDisk: Disk = {
  async read(name) {
    const file = fileAt(name);
    return file.exists ? file.bytes() : null;
  },
  write: withPlainFailure(async (name, content) => writeToFile(inReadyFolder(name), content)),
  append: withPlainFailure(async (name, text) => writeToFile(inReadyFolder(name), text, { append: true })),
  move: withPlainFailure(async (from, to) => fileAt(from).move(inReadyFolder(to), { overwrite: true })),
  async remove(name) {
    const file = fileAt(name);
    if (file.exists) file.delete();
  },
  async list(name) {
    const folder = new Directory(Paths.document, name);
    const entries = folder.exists ? folder.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },
};
