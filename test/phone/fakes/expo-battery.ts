import { device, isAndroid } from "./device";

export const isBatteryOptimizationEnabledAsync = async () => isAndroid && device.batteryRestricted;
