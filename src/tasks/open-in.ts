import { translator } from "@/i18n/translator";
import { createQueue } from "@/lib/async/queue";
import { carriesFiles, launchUrl, readSentFiles } from "@/services/library/sent-files";
import { notifier } from "@/services/notifier";
import { startImport } from "@/store/import-store";

/** URLs that came before the screen and the rider's language were ready. */
const waiting = new Set<string>();
const inTurn = createQueue();
let ready = false;

function importFrom(url: string): void {
  inTurn(() => readSentFiles(url, startImport)).catch(() => notifier.notify(translator.t("library.pickFailed")));
}

/** Takes a URL that brings files from another app to the import preview. False for any other URL. */
export function takeSentUrl(url: string): boolean {
  if (!carriesFiles(url)) return false;
  if (ready) importFrom(url);
  else waiting.add(url);
  return true;
}

/** Call when the screen is ready. Returns the call that makes URLs wait again. */
export function receiveSentFiles(showLibrary: () => void): () => void {
  // On a slow start the router gives up on Android's first URL.
  const first = launchUrl();
  if (first && !waiting.has(first) && takeSentUrl(first)) showLibrary();
  ready = true;
  for (const url of waiting) importFrom(url);
  waiting.clear();
  return () => {
    ready = false;
  };
}
