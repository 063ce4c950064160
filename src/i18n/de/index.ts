import type { Translation } from "@/i18n/translation";

import { backend } from "./backend";
import { common } from "./common";
import { importing } from "./importing";
import { library } from "./library";
import { planning } from "./planning";
import { ride } from "./ride";
import { settings } from "./settings";
import { shell } from "./shell";
import { sos } from "./sos";
import { speech } from "./speech";
import { units } from "./units";
import { voice } from "./voice";
import { waypoints } from "./waypoints";

export const de: Translation = {
  backend,
  common,
  importing,
  library,
  planning,
  ride,
  settings,
  shell,
  sos,
  speech,
  units,
  voice,
  waypoints,
};
