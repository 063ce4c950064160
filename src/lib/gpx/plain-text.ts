import { decodeHTMLStrict } from "entities/decode";

const CDATA_OR_COMMENT = /<!\[CDATA\[([\s\S]*?)(?:\]\]>|$)|<!--[\s\S]*?(?:-->|$)/g;

// Only tags and attributes as HTML has them, so that a waypoint named "<Start>" or "<Big rock>" keeps its name.
const TAG_END = "(?:\\s+[\\w:-]+\\s*=[^<>]*|\\s*/?)>";
const htmlTags = (names: string): RegExp => new RegExp(`</?(?:${names})${TAG_END}`, "gi");
const UNSEEN_HTML = new RegExp(
  `<(script|style|head)${TAG_END}[\\s\\S]*?(?:</\\1>|$)|<!--[\\s\\S]*?(?:-->|$)|<!doctype[^<>]*>`,
  "gi",
);
const LINE_BREAKS = htmlTags(
  "p|br|hr|div|h[1-6]|ul|ol|li|dl|dt|dd|table|tr|pre|blockquote|center|figure|figcaption|section",
);
const CELLS = htmlTags("td|th");
const STYLING = htmlTags(
  "a|b|i|u|s|em|strong|span|font|img|small|big|sub|sup|code|mark|html|body|meta|link|tbody|thead|tfoot|iframe|o:p",
);

function withoutHtml(text: string): string {
  return text.replace(UNSEEN_HTML, "").replace(LINE_BREAKS, "\n").replace(CELLS, " ").replace(STYLING, "");
}

/** An element's text as a person should see it. It is decoded once as XML, and again as the HTML that it may hold. */
export function plainText(written: string): string {
  if (!/[<&]|[^\S ]|  /.test(written)) return written.trim();
  const html = decodeHTMLStrict(written.replace(CDATA_OR_COMMENT, "$1"));
  const lines = decodeHTMLStrict(withoutHtml(html)).split("\n");
  return lines
    .map((line) => line.replace(/\s+/g, " ").trim())
    .filter(Boolean)
    .join("\n");
}

export function plainName(written: string): string {
  return plainText(written).replaceAll("\n", " ");
}

/** How a file's names and descriptions are read. */
export interface LabelReader {
  name(written: string): string;
  text(written: string): string;
}

export const FOREIGN_LABELS: LabelReader = { name: plainName, text: plainText };
