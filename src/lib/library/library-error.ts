import { translator } from "@/i18n/translator";

export type LibraryFault = "damaged" | "newer" | "unreadable" | "missing";

/** Its message is fit to show. */
export class LibraryError extends Error {
  override readonly name = "LibraryError";

  constructor(
    readonly fault: LibraryFault,
    cause?: unknown,
  ) {
    super(translator.t(`importing.fault.${fault}`), { cause });
  }
}

export function asLibraryError(error: unknown): LibraryError {
  return error instanceof LibraryError ? error : new LibraryError("unreadable", error);
}
