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
/** Also stops at points, which nearly halves the work when they hold only plain values. */
const shallowParser = new XMLParser({ ...OPTIONS, stopNodes: [...LABELS, "..trkpt", "..rtept"] });

const BARE_LESS_THAN = /<(?![A-Za-z\u00c0-\uffff_/!?])/g;
const PLAIN_POINT = /^\s*(?:<ele>([^<]*)<\/ele>\s*)?(?:<time>([^<]*)<\/time>\s*)?$/;
const POINT_WITH_CONTENT = /<(trkpt|rtept)\s[^<>]*[^</>]>/;

function parseFully(xml: string): ParsedNode[] {
  try {
    // A bare "<" is a name such as "Go < 30", typed into the file by hand.
    return fullParser.parse(xml.replace(BARE_LESS_THAN, "&lt;"));
  } catch (error) {
    if (!(error instanceof Error && error.message.includes("nested tags"))) throw error;
    throw new GpxError(translator.t("importing.refused.tooDeep", { limit: MAX_DEPTH }));
  }
}

/** A file's points are nearly always alike, so a batch's first speaks for the rest. */
function hasRichPoints(xml: string): boolean {
  const first = POINT_WITH_CONTENT.exec(xml);
  if (!first) return false;
  const contentAt = first.index + first[0].length;
  const endAt = xml.indexOf(`</${first[1]}>`, contentAt);
  return endAt < 0 || !PLAIN_POINT.test(xml.slice(contentAt, endAt));
}

/** Elements may be left open at the end. Read each one's content through `contentOf`. */
export function parseXml(xml: string): ParsedNode[] {
  if (hasRichPoints(xml)) return parseFully(xml);
  try {
    return shallowParser.parse(xml);
  } catch {
    return parseFully(xml);
  }
}

/** An element's content, which for a point `parseXml` may have left as written. */
export function contentOf(node: ParsedNode, tag: string): ParsedNode[] {
  const content = node[tag] as ParsedNode[];
  if (content.length !== 1 || (tag !== "trkpt" && tag !== "rtept")) return content;
  const written = content[0][TEXT] as string | undefined;
  if (written === undefined) return content;
  if (written === "") return [];
  const plain = PLAIN_POINT.exec(written);
  if (!plain) return parseFully(written);
  // The keys are spelled out because a computed key is slow without a JIT.
  const values: ParsedNode[] = plain[1] ? [{ ele: [{ "#text": plain[1] }] }] : [];
  if (plain[2]) values.push({ time: [{ "#text": plain[2].trim() }] });
  return values;
}
