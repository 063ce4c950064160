import { File } from "expo-file-system";
import { clearInitialURL, getLinkingURL } from "expo-linking";
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from "expo-sharing";
import { Platform } from "react-native";

import { translator } from "@/i18n/translator";
import { checkFileSize } from "@/lib/gpx/limits";
import type { IncomingFile } from "@/services/gpx-picker";

/** Settles once the files have been read. */
type Reader = (files: IncomingFile[]) => Promise<void>;

const FILE_URI = /^(content|file):/i;
const SHARE_URL = /^[\w+.-]+:\/\/expo-sharing(?:[/?]|$)/i;
/** Where iOS puts the copy that it makes for "Open in". */
const IOS_INBOX = /Inbox\/[^/]+$/;

export const launchUrl = (): string | null => getLinkingURL();

export const carriesFiles = (url: string): boolean => FILE_URI.test(url) || SHARE_URL.test(url);

/** Android's documents end like "primary%3ADownload%2Fmesa.gpx". */
function nameIn(uri: string): string {
  const path = uri.split("?")[0];
  try {
    return decodeURIComponent(path).replace(/^.*[/:]/s, "");
  } catch {
    return path.replace(/^.*\//, "");
  }
}

function fileAt(uri: string, origin = uri, name = nameIn(uri)): IncomingFile {
  async function read(): Promise<Uint8Array> {
    const file = new File(uri);
    checkFileSize(file.size ?? 0);
    return file.bytes();
  }
  return { name, origin, sizeBytes: null, read };
}

/** iOS hands over XML that is not in a file as text. */
function sharedText(text: string): IncomingFile {
  const read = async (): Promise<Uint8Array> => new TextEncoder().encode(text);
  return { name: translator.t("importing.sharedText"), origin: text, sizeBytes: null, read };
}

const waitingShare = (): string => JSON.stringify(getSharedPayloads());

async function readShare(read: Reader): Promise<void> {
  const [payloads, taken] = [getSharedPayloads(), waitingShare()];
  // Resolving a web link would contact it. One bad file rejects them all, and then each is read where it is.
  const hasLink = payloads.some(({ shareType }) => shareType === "url");
  const resolved = hasLink ? [] : await getResolvedSharedPayloadsAsync().catch(() => []);
  // The share's type is no guide: Android calls a text/xml file "text".
  await read(
    payloads.map(({ value }) => {
      const copy = resolved.find((each) => each.value === value);
      if (copy?.contentUri) return fileAt(copy.contentUri, value, copy.originalName ?? undefined);
      return FILE_URI.test(value) ? fileAt(value) : sharedText(value);
    }),
  );
  // Clearing deletes the copies, and would take with them a share that arrived meanwhile.
  if (waitingShare() === taken) clearSharedPayloads();
}

/** Gives `read` the files behind a URL that `carriesFiles`, then removes the copies that the system made. */
export async function readSentFiles(url: string, read: Reader): Promise<void> {
  // Android keeps it for as long as the process lives, and the next screen would take it for a new one.
  clearInitialURL();
  if (SHARE_URL.test(url)) return readShare(read);
  await read([fileAt(url)]);
  const copy = Platform.OS === "ios" && IOS_INBOX.test(url) ? new File(url) : null;
  if (copy?.exists) copy.delete();
}
