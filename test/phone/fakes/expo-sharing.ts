import type { SharePayload } from "expo-sharing";

import { device, isAndroid, nativeCalls } from "./device";

const native = nativeCalls();
const COPIES = "file:///cache/shared/";

export const getSharedPayloads = (): SharePayload[] =>
  device.sharedIn.map(({ value, shareType }) => ({ value, shareType }));

/**
 * Android copies each file, whatever it calls its type. iOS's extension has made the copies already.
 * One file that can't be looked up rejects them all.
 */
export const getResolvedSharedPayloadsAsync = () =>
  native(() =>
    device.sharedIn.map(({ value, shareType, name, refusesName }) => {
      if (refusesName) throw new Error("The sender did not answer the query");
      if (shareType === "url") device.linksContacted.push(value);
      const content = device.files.get(value);
      const contentUri = content ? (isAndroid ? COPIES + name : value) : null;
      if (content && contentUri) device.files.set(contentUri, content);
      return { value, shareType, contentUri, originalName: name ?? null };
    }),
  );

export function clearSharedPayloads() {
  device.sharedIn = [];
  for (const uri of device.files.keys()) if (uri.startsWith(COPIES)) device.files.delete(uri);
}

export const shareAsync = (uri: string, { mimeType }: { mimeType?: string }) =>
  native(() => {
    const content = device.files.get(uri);
    if (!content) throw new Error("Not allowed to read file under given URL.");
    device.sharedOut.push({ uri, mimeType, text: Buffer.from(content).toString() });
  });
