import { ALERT_RADIUS_M } from "@/constants/alerts";
import type { NewWaypoint } from "@/lib/library/content";
import { WAYPOINT_CATEGORIES, type WaypointCategory } from "@/types/library";

import { readAlertHints } from "./extensions";
import { categoryInWords, limitInName, SPEED_ALERT_NAME } from "./hazard-words";
import { type LabelReader, plainName } from "./plain-text";
import { readPosition } from "./values";
import { descendantsOf, type XmlElement } from "./xml-batch-reader";

function categoryInLabels(name: string, type: string, symbol: string): WaypointCategory {
  const stated = WAYPOINT_CATEGORIES.find((category) => category === type);
  if (stated) return stated;
  if (SPEED_ALERT_NAME.test(name)) return "speedLimit";
  const bySymbol = categoryInWords(symbol);
  const byWords = categoryInWords(type) ?? categoryInWords(name);
  // No symbol means a washout or a speed limit, so riders mark them with one for danger.
  const sharper = bySymbol === "danger" && (byWords === "washout" || byWords === "speedLimit");
  return (sharper ? byWords : bySymbol) ?? byWords ?? "other";
}

/** Null when it has no valid position. */
export function readWaypoint(wpt: XmlElement, statute: boolean, labels: LabelReader): NewWaypoint | null {
  const position = readPosition(wpt);
  if (!position) return null;
  const written = (tag: string): string => wpt.children.find((child) => child.name === tag)?.text ?? "";
  // GPX 1.0 has no `extensions` element: other makers' elements sit directly in the waypoint.
  const foreign = wpt.children.flatMap((child) =>
    child.namespace === wpt.namespace ? descendantsOf(child) : descendantsOf(child, [child]),
  );
  const hints = readAlertHints(foreign, statute);

  const name = labels.name(written("name"));
  const category = hints.category ?? categoryInLabels(name, plainName(written("type")), plainName(written("sym")));
  const { speedLimitKmh = limitInName(name) ?? null } = hints;
  return {
    ...position,
    name,
    category,
    description: labels.text(written("desc")) || labels.text(written("cmt")),
    alertRadiusM: Math.min(
      ALERT_RADIUS_M.max,
      Math.max(ALERT_RADIUS_M.min, hints.alertRadiusM ?? ALERT_RADIUS_M.default),
    ),
    alertOn: hints.alertOn ?? true,
    speedLimitKmh: category === "speedLimit" ? speedLimitKmh : null,
  };
}
