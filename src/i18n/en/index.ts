import { account } from "./account";
import { backend } from "./backend";
import { common } from "./common";
import { group } from "./group";
import { importing } from "./importing";
import { library } from "./library";
import { live } from "./live";
import { offline } from "./offline";
import { planning } from "./planning";
import { ride } from "./ride";
import { settings } from "./settings";
import { shell } from "./shell";
import { sos } from "./sos";
import { speech } from "./speech";
import { units } from "./units";
import { voice } from "./voice";
import { waypoints } from "./waypoints";

export const en = {
  account,
  backend,
  common,
  group,
  importing,
  library,
  live,
  offline,
  planning,
  ride,
  settings,
  shell,
  sos,
  speech,
  units,
  voice,
  waypoints,
} as const;
