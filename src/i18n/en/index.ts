import { common } from "./common";
import { importing } from "./importing";
import { library } from "./library";
import { ride } from "./ride";
import { speech } from "./speech";
import { units } from "./units";
import { waypoints } from "./waypoints";

export const en = { common, importing, library, ride, speech, units, waypoints } as const;
