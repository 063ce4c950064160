import { common } from "./common";
import { importing } from "./importing";
import { library } from "./library";
import { ride } from "./ride";
import { settings } from "./settings";
import { shell } from "./shell";
import { sos } from "./sos";
import { speech } from "./speech";
import { units } from "./units";
import { voice } from "./voice";
import { waypoints } from "./waypoints";

export const en = { common, importing, library, ride, settings, shell, sos, speech, units, voice, waypoints } as const;
