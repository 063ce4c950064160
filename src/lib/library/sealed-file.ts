import { utf8fromStringLoose, utf8toString } from "@exodus/bytes/utf8.js";

import { LibraryError } from "./library-error";

/** "ORGL" in little-endian order, which is that of every phone. */
const MAGIC = 0x4c47524f;
const FORMAT_VERSION = 1;
const HEADER_WORDS = 4;
const WORD_BYTES = 4;
const HEADER_BYTES = HEADER_WORDS * WORD_BYTES;

const paddedSize = (bodyBytes: number): number => HEADER_BYTES + Math.ceil(bodyBytes / WORD_BYTES) * WORD_BYTES;

/** Takes a word at a time: with no JIT, a CRC by bytes would cost more than all the rest of opening a track. */
function checksum(words: Int32Array): number {
  let sum = words[2];
  for (let i = HEADER_WORDS, end = words.length; i < end; i++) sum = (((sum << 5) | (sum >>> 27)) + words[i]) | 0;
  return sum;
}

/** Joins the parts behind a header that holds the format's version, their length and their checksum. */
export function seal(parts: ArrayBufferView[]): Uint8Array {
  const bodyBytes = parts.reduce((total, part) => total + part.byteLength, 0);
  const bytes = new Uint8Array(paddedSize(bodyBytes));
  let offset = HEADER_BYTES;
  for (const part of parts) {
    bytes.set(new Uint8Array(part.buffer, part.byteOffset, part.byteLength), offset);
    offset += part.byteLength;
  }
  const words = new Int32Array(bytes.buffer);
  words.set([MAGIC, FORMAT_VERSION, bodyBytes]);
  words[3] = checksum(words);
  return bytes;
}

/** The body of a sealed file, aligned for 8-byte numbers. Throws a LibraryError for a damaged or newer one. */
export function unseal(file: Uint8Array): Uint8Array {
  if (file.length < HEADER_BYTES) throw new LibraryError("damaged");
  const bytes = file.byteOffset % Float64Array.BYTES_PER_ELEMENT === 0 ? file : new Uint8Array(file);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, Math.floor(bytes.length / WORD_BYTES));
  const [magic, version, bodyBytes, sum] = words;
  if (magic === MAGIC && version > FORMAT_VERSION) throw new LibraryError("newer");
  const whole = magic === MAGIC && version === FORMAT_VERSION && bytes.length === paddedSize(bodyBytes);
  if (!whole || sum !== checksum(words)) throw new LibraryError("damaged");
  return bytes.subarray(HEADER_BYTES, HEADER_BYTES + bodyBytes);
}

export function sealJson(value: unknown): Uint8Array {
  return seal([utf8fromStringLoose(JSON.stringify(value))]);
}

export function checksumOfJson(value: unknown): number {
  return new Int32Array(sealJson(value).buffer)[3];
}

/** The checksum and version vouch for the shape, so 10,000 waypoints need no check of each field. */
export function unsealJson<Value>(file: Uint8Array): Value {
  return JSON.parse(utf8toString(unseal(file))) as Value;
}
