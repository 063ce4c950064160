import { translator } from "@/i18n/translator";

/** Gives a failed write a message fit to show. Each platform words a full disk in its own way, and only in English. */
export function withPlainFailure<Args extends unknown[]>(
  write: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  return (...args) =>
    write(...args).catch((cause: unknown) => {
      throw new Error(translator.t("library.storage.unwritable"), { cause });
    });
}
