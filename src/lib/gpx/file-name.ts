/** What means something in a path or a URI, control characters, and the marks that reverse the direction of text. */
const UNSAFE = /[\\/:*?"<>|%#[\]{}^`\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;
/** A file's name holds 255 bytes, and a character takes up to 4. */
const MOST_CHARACTERS = 60;

export const withoutGpxEnding = (fileName: string): string => fileName.replace(/(.)\.(gpx|xml)$/i, "$1");

/** One plain, visible file name, whatever the title holds. */
export function gpxFileName(title: string): string {
  const words = withoutGpxEnding(title)
    .replace(UNSAFE, " ")
    .replace(/\s+/g, " ")
    .replace(/^[. ]+/, "");
  const stem = [...words].slice(0, MOST_CHARACTERS).join("");
  return `${stem.replace(/[. ]+$/, "") || "export"}.gpx`;
}
