import { decodeXML } from "entities/decode";
import { escapeUTF8 } from "entities/escape";

import type { LabelReader } from "./plain-text";

/** Marks a file as ours, whose names and descriptions are never HTML. */
export const OWN_CREATOR = "Off Road GPS";
export const OWN_NAMESPACE = "urn:off-road-gps:gpx:1";

/** XML 1.0 can't hold these at all, even escaped: most control characters, and halves of an emoji. */
const NOT_XML = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const CDATA = /<!\[CDATA\[([\s\S]*?)\]\]>/g;

export function writeLiteral(text: string): string {
  return escapeUTF8(text.replace(NOT_XML, "")).replaceAll("\r", "&#13;");
}

/** Undoes `writeLiteral`, also after an editor has changed the line ends or put in CDATA. */
function readLiteral(written: string): string {
  const escaped = written.replace(CDATA, (_, text: string) => escapeUTF8(text));
  return decodeXML(escaped.replace(/\r\n?/g, "\n")).trim();
}

export const OWN_LABELS: LabelReader = { name: readLiteral, text: readLiteral };
