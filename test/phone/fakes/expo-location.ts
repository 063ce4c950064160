import type { LocationObject, LocationTaskOptions } from "expo-location";

import { device, isAndroid, nativeCalls } from "./device";

const native = nativeCalls();

export const Accuracy = { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 };
export const ActivityType = { Other: 1, AutomotiveNavigation: 2, Fitness: 3, OtherNavigation: 4, Airborne: 5 };
export const PermissionStatus = { GRANTED: "granted", UNDETERMINED: "undetermined", DENIED: "denied" };

const allowed = () => device.permission === "whileUsing" || device.permission === "always";

function needPermission() {
  if (!allowed()) throw new Error("Not authorized to use location services");
}

function answer(granted: boolean, refused: boolean) {
  const status = granted ? "granted" : refused ? "denied" : "undetermined";
  return { status, granted, canAskAgain: status !== "denied" };
}

function foreground() {
  const details = isAndroid
    ? { android: { accuracy: !allowed() ? "none" : device.precise ? "fine" : "coarse" } }
    : { ios: { accuracy: device.precise ? "full" : "reduced" } };
  return { ...answer(allowed(), device.permission === "denied"), ...details };
}

const background = () =>
  answer(device.permission === "always", device.permission === "denied" || device.backgroundAsked);

export const getForegroundPermissionsAsync = () => native(foreground);
export const getBackgroundPermissionsAsync = () => native(background);

export const requestForegroundPermissionsAsync = () =>
  native(() => {
    if (device.permission === "unasked") device.permission = device.riderGrants === "denied" ? "denied" : "whileUsing";
    return foreground();
  });

export const requestBackgroundPermissionsAsync = () =>
  native(() => {
    if (allowed() && !device.backgroundAsked && device.riderGrants === "always") device.permission = "always";
    device.backgroundAsked = true;
    return background();
  });

export const hasServicesEnabledAsync = () => native(() => device.servicesOn);

export const getLastKnownPositionAsync = () =>
  native(() => {
    needPermission();
    return device.lastLocation;
  });

export const watchPositionAsync = (_: object, onLocation: (location: LocationObject) => void, onError?: () => void) =>
  native(() => {
    needPermission();
    const { watches } = device.process;
    const watch = { onLocation, onError };
    watches.add(watch);
    return { remove: () => void watches.delete(watch) };
  });

export const hasStartedLocationUpdatesAsync = (name: string) => native(() => device.registeredTasks.has(name));

export const startLocationUpdatesAsync = (name: string, options: LocationTaskOptions) =>
  native(() => {
    needPermission();
    if (isAndroid) {
      if (!options.foregroundService && device.permission !== "always") throw new Error("Not authorized in background");
      if (options.foregroundService && device.appState !== "active") {
        throw new Error("Couldn't start the foreground service while the application is in the background");
      }
      device.process.foregroundService = Boolean(options.foregroundService);
      device.process.requestingLocation = device.servicesOn;
    } else if (!device.servicesOn) {
      throw new Error("Location services are disabled");
    }
    device.registeredTasks.set(name, options);
    device.taskStarts++;
  });

export const stopLocationUpdatesAsync = (name: string) =>
  native(() => {
    if (!device.registeredTasks.delete(name)) throw new Error(`Task '${name}' not found`);
    device.process.foregroundService = false;
  });
