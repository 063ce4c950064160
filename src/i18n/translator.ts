// Hermes has no Intl.PluralRules, and i18next needs it before it starts.
import "intl-pluralrules";

import { createInstance } from "i18next";

import { de } from "./de";
import { en } from "./en";
import { es } from "./es";
import { fr } from "./fr";
import { pt } from "./pt";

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
  resources: {
    en: { translation: en },
    es: { translation: es },
    fr: { translation: fr },
    pt: { translation: pt },
    de: { translation: de },
  },
  initAsync: false,
  interpolation: { escapeValue: false },
});
