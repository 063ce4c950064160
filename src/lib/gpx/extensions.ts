import { convertUnit } from "@/lib/units/quantity";
import type { NewWaypoint } from "@/lib/library/content";

import { OWN_NAMESPACE } from "./own-format";
import { readNumber } from "./values";
import { attributeOf, type XmlElement } from "./xml-batch-reader";

/** What one maker's extension says of a waypoint's alert. */
export type AlertHints = Partial<Pick<NewWaypoint, "category" | "alertRadiusM" | "alertOn" | "speedLimitKmh">>;

/** `extensions` is all that lies within the waypoint's; `statute` is the roadbook's choice of miles and yards. */
type ExtensionReader = (extensions: XmlElement[], statute: boolean) => AlertHints;

const OPEN_RALLY = "http://www.openrally.org/xmlschemas/";
const FEET_PER_YARD = 3;

const firstPositive = (written: (string | undefined)[]): number | undefined =>
  written.map(readNumber).find((value) => value > 0);

const readGarmin: ExtensionReader = (extensions) => ({
  alertRadiusM: firstPositive(extensions.filter(({ name }) => name === "proximity").map(({ text }) => text)),
});

const readOpenRally: ExtensionReader = (extensions, statute) => {
  // Other apps write `speed` for how fast the rider was going, so its name alone is not enough.
  const marks = extensions.filter(
    ({ name, namespace }) => namespace.startsWith(OPEN_RALLY) || (!namespace && name !== "speed"),
  );
  const mark = (wanted: string): XmlElement | undefined => marks.find(({ name }) => name === wanted);
  const speed = mark("speed") ?? (mark("dz") && extensions.find(({ name }) => name === "speed"));
  const limit = firstPositive([speed?.text, mark("dz")?.text]);
  const radius = firstPositive(marks.map((element) => attributeOf(element, "open")));

  const hints: AlertHints = {};
  if (mark("danger") && readNumber(mark("danger")?.text) !== 0) hints.category = "danger";
  else if (limit || mark("dz")) hints.category = "speedLimit";
  else if (mark("fuel")) hints.category = "fuel";
  if (limit) hints.speedLimitKmh = statute ? convertUnit(limit, "mph", "kmh") : limit;
  if (radius) hints.alertRadiusM = statute ? convertUnit(radius * FEET_PER_YARD, "ft", "m") : radius;
  // Most lines of a roadbook are directions, not hazards.
  if (marks.some(({ namespace }) => namespace)) hints.alertOn = Boolean(hints.category || radius);
  return hints;
};

const readOwn: ExtensionReader = (extensions) => {
  const alert = extensions.find(({ name, namespace }) => name === "alert" && namespace === OWN_NAMESPACE);
  if (!alert) return {};
  const speedLimitKmh = firstPositive([attributeOf(alert, "speedlimitkmh")]) ?? null;
  return { alertOn: attributeOf(alert, "on")?.toLowerCase() !== "false", speedLimitKmh };
};

/** A later reader overrules an earlier one. */
const READERS: ExtensionReader[] = [readGarmin, readOpenRally, readOwn];

export function readAlertHints(extensions: XmlElement[], statute: boolean): AlertHints {
  return extensions.length === 0 ? {} : Object.assign({}, ...READERS.map((read) => read(extensions, statute)));
}

/** OpenRally's schema spells it "statue". */
export function declaresStatute(metadata: XmlElement[]): boolean {
  return metadata.some(({ name, text }) => name === "units" && /^statut?e$/i.test(text));
}
