import { getLocales } from "expo-localization";

/** The region that the phone is set to, such as "GB". It need not be where the phone is. */
export function phoneRegion(): string | null {
  return getLocales()[0].regionCode;
}
