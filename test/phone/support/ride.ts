import { moveBy } from "@/lib/geo/sphere";

import { phone } from "./phone";

const ORIGIN = { lat: 31.2, lon: -5.6 };

export const north = (metres: number) => moveBy(ORIGIN, 0, metres);

/** Runs what the entry file runs before any screen, which is all that a headless start does. */
export function startHeadless() {
  jest.requireActual("@/tasks/location-task");
}

/** The app as the screens use it, without the screens. */
export async function startOnScreen() {
  await phone.unlock();
  startHeadless();
  const app = {
    ...jest.requireActual<typeof import("@/tasks/ride-control")>("@/tasks/ride-control"),
    ...jest.requireActual<typeof import("@/store/library-store")>("@/store/library-store"),
    ...jest.requireActual<typeof import("@/store/settings-store")>("@/store/settings-store"),
    ...jest.requireActual<typeof import("@/store/ride-store")>("@/store/ride-store"),
  };
  await Promise.all([app.bootRide(), app.loadLibrary()]);
  await phone.settle();
  return app;
}

/** One fix a second along a line that runs north, with each sound allowed to end before the next fix. */
export async function drive(fromM: number, toM: number, speedMps = 20) {
  const step = Math.sign(toM - fromM) * speedMps;
  for (let i = 1; i <= Math.abs(toM - fromM) / speedMps; i++) {
    await phone.deliver({ ...north(fromM + i * step), speedMps, headingDeg: step > 0 ? 0 : 180, altM: 900 });
    if (phone.device.speech === "works") await phone.playOut();
  }
}
