// Hermes has no Intl.PluralRules, and i18next needs it before it starts.
import "intl-pluralrules";

import { createInstance } from "i18next";

import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Ready on import, with no React, so that a headless start can speak. */
export const translator = createInstance();

void translator.init({
  lng: "en",
  fallbackLng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
