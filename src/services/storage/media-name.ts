import { newId } from "@/services/new-id";

/** The extension comes from a picked file's name, so only its letters and digits are kept. */
export function newMediaName(extension: string): string {
  return `media/${newId()}.${extension.replace(/[^a-z0-9]/gi, "")}`;
}
