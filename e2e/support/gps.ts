import type { CDPSession, Page } from "playwright-core";

import type { LatLon } from "@/types/geo";

const METRES_PER_DEGREE = (6_371_008.8 * Math.PI) / 180;

export interface Position extends LatLon {
  speedMps?: number;
  headingDeg?: number;
  accuracyM?: number;
  altM?: number;
}

/** Flat-earth, which is exact enough over the few kilometres of a test. */
export function offset({ lat, lon }: LatLon, northM: number, eastM = 0): LatLon {
  const eastPerDegree = METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  return { lat: lat + northM / METRES_PER_DEGREE, lon: lon + eastM / eastPerDegree };
}

/** The browser's position, set through DevTools. */
export class Gps {
  private here: LatLon | null = null;

  constructor(
    private readonly page: Page,
    private readonly devTools: CDPSession,
  ) {}

  /** One fix, `afterSec` after the last by the page's clock. Resolves once the app has it, if it is watching. */
  async moveTo(
    { lat, lon, speedMps = 0, headingDeg, accuracyM = 5, altM = 100 }: Position,
    afterSec = 1,
  ): Promise<void> {
    const lastAt = await this.page.evaluate((afterMs) => {
      const last = window.probe?.delivered;
      if (last) window.probe.skipTo(last.at + afterMs);
      return last?.at ?? 0;
    }, afterSec * 1000);
    await this.devTools.send("Emulation.setGeolocationOverride", {
      latitude: lat,
      longitude: lon,
      accuracy: accuracyM,
      altitude: altM,
      speed: speedMps,
      heading: headingDeg,
    });
    this.here = { lat, lon };
    await this.page.waitForFunction(
      (after) => !window.probe?.watches.size || (window.probe.delivered?.at ?? 0) > after,
      lastAt,
      { polling: 5 },
    );
  }

  /** A straight line from the last position, with a fix for each second of the page's clock. */
  async driveTo(target: LatLon, speedMps = 25): Promise<void> {
    const from = this.here;
    if (!from) throw new Error("Set a position with moveTo before driving.");
    const northM = (target.lat - from.lat) * METRES_PER_DEGREE;
    const eastM = (target.lon - from.lon) * METRES_PER_DEGREE * Math.cos((from.lat * Math.PI) / 180);
    const headingDeg = ((Math.atan2(eastM, northM) * 180) / Math.PI + 360) % 360;
    const steps = Math.max(1, Math.round(Math.hypot(northM, eastM) / speedMps));
    for (let step = 1; step <= steps; step++) {
      await this.moveTo({ ...offset(from, (northM * step) / steps, (eastM * step) / steps), speedMps, headingDeg });
    }
  }
}
