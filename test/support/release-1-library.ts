import expected from "../fixtures/release-1/library-expected.json";
import stored from "../fixtures/release-1/library-stored.json";
import { device } from "../phone/fakes/device";

export const DOCUMENTS = "file:///documents/";

/** What the first release held when it wrote the fixture, and the time on its clock. */
export const RELEASE_1 = { expected, now: stored.now };

/** Puts the first release's files and values on the fake phone. */
export function installRelease1() {
  for (const [name, base64] of Object.entries(stored.files)) {
    device.files.set(DOCUMENTS + name, Buffer.from(base64, "base64"));
    const parts = name.split("/");
    for (let depth = 1; depth < parts.length; depth++) device.folders.add(DOCUMENTS + parts.slice(0, depth).join("/"));
  }
  device.keyValues = new Map(Object.entries(stored.values));
}
