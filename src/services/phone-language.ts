import { getLocales } from "expo-localization";

import { type Language, LANGUAGES } from "@/types/settings";

/** The first of the phone's preferred languages that the app speaks. */
export function phoneLanguage(): Language | undefined {
  return getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode))[0];
}
