import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";

export interface IncomingFile {
  name: string;
  /** Set for a file from another app, which the system may deliver twice. */
  origin?: string;
  sizeBytes: number | null;
  read(): Promise<Uint8Array>;
}

/** Only a browser gives `file`. */
async function bytesOf({ file, uri }: DocumentPickerAsset): Promise<Uint8Array> {
  return file ? new Uint8Array(await file.arrayBuffer()) : new File(uri).bytes();
}

/** Empty when the rider cancels. */
export async function pickGpxFiles(): Promise<IncomingFile[]> {
  const { assets } = await getDocumentAsync({
    // GPX files arrive under many types, and the picker greys out any that it was not asked for.
    type: "*/*",
    multiple: true,
    base64: false,
    // On Android one failed copy would reject the whole selection.
    copyToCacheDirectory: Platform.OS !== "android",
  });
  return (assets ?? []).map((asset) => ({
    name: asset.name,
    sizeBytes: asset.size ?? null,
    read: () => bytesOf(asset),
  }));
}
