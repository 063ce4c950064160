import { ALERT_RADIUS_M } from "@/constants/alerts";
import { translator } from "@/i18n/translator";
import type { LibraryContent } from "@/lib/library/content";

import { SAMPLE_STEP_M, sampleLine } from "./sample-trail";

const HAZARDS = [
  { alongM: 350, label: "washout", category: "washout" },
  { alongM: 1000, label: "village", category: "speedLimit" },
  { alongM: 1600, label: "fuel", category: "fuel" },
  { alongM: 2530, label: "hairpin", category: "danger" },
  { alongM: 4900, label: "drop", category: "danger" },
  { alongM: 5900, label: "camp", category: "camp" },
] as const;
const VILLAGE_LIMIT_KMH = 30;

/** The made-up trail and its hazards, named in the app's language. */
export function sampleContent(): LibraryContent {
  const { t } = translator;
  const line = sampleLine();
  return {
    lines: [{ kind: "track", name: t("importing.sample.name"), notes: t("importing.sample.notes"), line }],
    waypoints: HAZARDS.map(({ alongM, label, category }) => ({
      lat: line.lat[alongM / SAMPLE_STEP_M],
      lon: line.lon[alongM / SAMPLE_STEP_M],
      name: t(`importing.sample.${label}`),
      category,
      description: t("importing.sample.description"),
      alertRadiusM: ALERT_RADIUS_M.default,
      alertOn: true,
      speedLimitKmh: category === "speedLimit" ? VILLAGE_LIMIT_KMH : null,
    })),
  };
}
