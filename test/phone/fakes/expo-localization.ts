import { device } from "./device";

export function getLocales() {
  const [languageCode, regionCode] = device.locale.split("-");
  const measurementSystem = { US: "us", GB: "uk" }[regionCode] ?? "metric";
  return [{ languageTag: device.locale, languageCode, regionCode, measurementSystem }];
}
