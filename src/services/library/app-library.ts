import type { LibraryError } from "@/lib/library/library-error";
import { newId } from "@/services/new-id";
import { appDisk } from "@/services/storage/app-disk";
import { appKeyValues } from "@/services/storage/app-key-values";

import { LibraryFiles } from "./library-files";

/** The library in the app's own storage. */
export function openAppLibrary(onFault: (error: LibraryError) => void): LibraryFiles {
  return new LibraryFiles(appDisk, appKeyValues, newId, onFault);
}
