import { ATTRIBUTES, contentOf, type ParsedNode, parseXml, TEXT } from "./parse-xml";

export interface XmlElement {
  /** Without its prefix, in lower case. */
  name: string;
  /** Empty when the file does not declare it. */
  namespace: string;
  attributes: Attributes;
  /** As written: see `plainText`. */
  text: string;
  children: XmlElement[];
  /** It began in an earlier batch, and this is more of its content. */
  resumed: boolean;
}

type Attributes = Record<string, string>;

const NO_ATTRIBUTES: Attributes = {};
const END_MARK = "end-of-batch";

function tagOf(node: ParsedNode): string {
  for (const key in node) if (key !== ATTRIBUTES) return key;
  return TEXT;
}

/** The tags that were still open when the parser met END_MARK, outermost first. */
function openTags(nodes: ParsedNode[]): string[] {
  const last = nodes[nodes.length - 1];
  const tag = tagOf(last);
  return tag === END_MARK ? [] : [tag, ...openTags(last[tag] as ParsedNode[])];
}

/** Parses a document a piece at a time. Each piece is parsed inside the tags that the one before it left open. */
export class XmlBatchReader {
  private open: string[] = [];
  private readonly namespaces = new Map<string, string>();
  private readonly tagParts = new Map<string, { prefix: string; name: string }>();

  read(batch: string): XmlElement[] {
    const nodes = parseXml(`${this.open.map((tag) => `<${tag}>`).join("")}${batch}<${END_MARK}/>`);
    const { children } = this.element("", nodes, NO_ATTRIBUTES, "");
    for (let depth = 0, element = children[0]; depth < this.open.length; depth++, element = element.children[0]) {
      element.resumed = true;
    }
    this.open = openTags(nodes);
    return children;
  }

  private element(tag: string, content: ParsedNode[], attributes: Attributes, outerDefault: string): XmlElement {
    for (const key in attributes) if (key.startsWith("xmlns:")) this.namespaces.set(key.slice(6), attributes[key]);
    const ownDefault = attributes.xmlns ?? outerDefault;
    const { prefix, name } = this.tagParts.get(tag) ?? this.splitTag(tag);
    const namespace = prefix ? (this.namespaces.get(prefix) ?? "") : ownDefault;

    const children: XmlElement[] = [];
    let text = "";
    for (let i = 0; i < content.length; i++) {
      const node = content[i];
      if (node[TEXT] !== undefined) {
        text += node[TEXT];
      } else {
        const childTag = tagOf(node);
        const childAttributes = (node[ATTRIBUTES] as Attributes | undefined) ?? NO_ATTRIBUTES;
        children.push(this.element(childTag, contentOf(node, childTag), childAttributes, ownDefault));
      }
    }
    return { name, namespace, attributes, text, children, resumed: false };
  }

  private splitTag(tag: string): { prefix: string; name: string } {
    const colon = tag.indexOf(":");
    const parts = { prefix: tag.slice(0, Math.max(0, colon)), name: tag.slice(colon + 1).toLowerCase() };
    this.tagParts.set(tag, parts);
    return parts;
  }
}

/** In any letter case, and with any prefix. */
export function attributeOf({ attributes }: XmlElement, name: string): string | undefined {
  if (attributes[name] !== undefined) return attributes[name];
  const key = Object.keys(attributes).find((written) => written.toLowerCase().split(":").pop() === name);
  return key && attributes[key];
}

/** All that lies within, in the order written. */
export function descendantsOf(element: XmlElement, found: XmlElement[] = []): XmlElement[] {
  for (const child of element.children) {
    found.push(child);
    descendantsOf(child, found);
  }
  return found;
}
