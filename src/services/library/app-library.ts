import AsyncStorage from "@react-native-async-storage/async-storage";

import type { LibraryError } from "@/lib/library/library-error";
import { newId } from "@/services/new-id";
import { appDisk } from "@/services/storage/app-disk";

import { LibraryFiles } from "./library-files";

/** The library in the app's own storage. */
export function openAppLibrary(onFault: (error: LibraryError) => void): LibraryFiles {
  return new LibraryFiles(appDisk, AsyncStorage, newId, onFault);
}
