import { expect, it } from "vitest";

import { hazardAt } from "@test/support/test-ride";

import { waypointPhrase } from "./phrase";

const washout = (name) => hazardAt(name, 0, 0, { category: "washout" });
const limit = (name, speedLimitKmh) => hazardAt(name, 0, 0, { category: "speedLimit", speedLimitKmh });

it.each([
  [washout("Dry creek"), 193, "metric", "Washout. Dry creek. 200 metres."],
  [washout("Dry creek"), 193, "imperial", "Washout. Dry creek. 650 feet."],
  [washout("Dry creek"), 1540, "metric", "Washout. Dry creek. 1.5 kilometres."],
  [washout("Dry creek"), 1610, "imperial", "Washout. Dry creek. 1 mile."],
  [washout("Dry creek"), 4, "metric", "Washout. Dry creek."],
  [washout(""), 42, "metric", "Washout. 40 metres."],
  [washout("WASHOUT!"), 42, "metric", "Washout. 40 metres."],
  [washout("<b>Deep</b> **rut**"), 42, "metric", "Washout. Deep rut. 40 metres."],
  [washout("{{count}} $t(x)"), 42, "metric", "Washout. {{count}} $t(x). 40 metres."],
  [washout("long ".repeat(50)), 42, "metric", `Washout. ${"long ".repeat(12).trim()}. 40 metres.`],
  [limit("Village@30", 30), 200, "metric", "Speed limit. Village. 30 kilometres per hour."],
  [limit("", 48.28), 200, "imperial", "Speed limit. 30 miles per hour."],
  [limit("Village", null), 200, "metric", "Speed limit. Village. 200 metres."],
])("phrase %#", (waypoint, distanceM, units, phrase) => {
  expect(waypointPhrase(waypoint, distanceM, units)).toBe(phrase);
});
