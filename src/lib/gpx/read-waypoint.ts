import { ALERT_RADIUS_M } from "@/constants/alerts";
import type { NewWaypoint } from "@/lib/library/content";
import { WAYPOINT_CATEGORIES, type WaypointCategory } from "@/types/library";

import { readAlertHints } from "./extensions";
import { categoryInWords, limitInName, SPEED_ALERT_NAME } from "./hazard-words";
import { plainName, plainText } from "./plain-text";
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
export function readWaypoint(wpt: XmlElement, statute: boolean): NewWaypoint | null {
  const position = readPosition(wpt);
  if (!position) return null;
  const written = (tag: string): string => wpt.children.find((child) => child.name === tag)?.text ?? "";
  // GPX 1.0 has no `extensions` element: other makers' elements sit directly in the waypoint.
  const foreign = wpt.children.flatMap((child) =>
    child.namespace === wpt.namespace ? descendantsOf(child) : descendantsOf(child, [child]),
  );
  const hints = readAlertHints(foreign, statute);

  const name = plainName(written("name"));
  const category = hints.category ?? categoryInLabels(name, plainName(written("type")), plainName(written("sym")));
  return {
    ...position,
    name,
    category,
    description: plainText(written("desc")) || plainText(written("cmt")),
    alertRadiusM: Math.min(
      ALERT_RADIUS_M.max,
      Math.max(ALERT_RADIUS_M.min, hints.alertRadiusM ?? ALERT_RADIUS_M.default),
    ),
    alertOn: hints.alertOn ?? true,
    speedLimitKmh: category === "speedLimit" ? (hints.speedLimitKmh ?? limitInName(name) ?? null) : null,
  };
}
