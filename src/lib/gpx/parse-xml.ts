import { type X2jOptions, XMLParser } from "fast-xml-parser";

import { translator } from "@/i18n/translator";

import { GpxError } from "./gpx-error";
import { MAX_DEPTH } from "./limits";

/** One key is the tag, or TEXT, and another may be ATTRIBUTES. */
export type ParsedNode = Record<string, unknown>;
export const TEXT = "#text";
export const ATTRIBUTES = ":@";

const OPTIONS: X2jOptions = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: "",
  ignorePiTags: true,
  parseTagValue: false,
  processEntities: false,
  jPath: false,
  maxNestedTags: MAX_DEPTH - 1,
};
/** These may hold HTML that is not well-formed XML, so the parser leaves their content as written. */
const LABELS = ["..name", "..desc", "..cmt"];
const fullParser = new XMLParser({ ...OPTIONS, stopNodes: LABELS });
/** Also stops at track points, which nearly halves the work when they hold only plain values. */
const shallowParser = new XMLParser({ ...OPTIONS, stopNodes: [...LABELS, "..trkpt"] });

const BARE_LESS_THAN = /<(?![A-Za-z\u00c0-\uffff_/!?])/g;
const PLAIN_POINT = /^\s*(?:<ele>([^<]*)<\/ele>\s*)?(?:<time>([^<]*)<\/time>\s*)?$/;
const RICH_POINT = /<(?:extensions|speed|course|hdop|sat)>/;

function parseFully(xml: string): ParsedNode[] {
  try {
    // A bare "<" is a name such as "Go < 30", typed into the file by hand.
    return fullParser.parse(xml.replace(BARE_LESS_THAN, "&lt;"));
  } catch (error) {
    if (!(error instanceof Error && error.message.includes("nested tags"))) throw error;
    throw new GpxError(translator.t("importing.refused.tooDeep", { limit: MAX_DEPTH }));
  }
}

/** Elements may be left open at the end. Pass the content of each `trkpt` through `trackPointContent`. */
export function parseXml(xml: string): ParsedNode[] {
  if (RICH_POINT.test(xml)) return parseFully(xml);
  try {
    return shallowParser.parse(xml);
  } catch {
    return parseFully(xml);
  }
}

/** Parses a track point's content if `parseXml` left it as written. */
export function trackPointContent(content: ParsedNode[]): ParsedNode[] {
  const written = content.length === 1 ? (content[0][TEXT] as string | undefined) : undefined;
  if (written === undefined) return content;
  const plain = PLAIN_POINT.exec(written);
  if (!plain) return parseFully(written);
  return [{ ele: [{ [TEXT]: plain[1] ?? "" }] }, { time: [{ [TEXT]: plain[2]?.trim() ?? "" }] }];
}
