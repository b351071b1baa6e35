// Hermes has no Intl.PluralRules, which i18next needs for Arabic's six plural forms.
import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import ar from "./ar.json";
import en from "./en.json";

export type Language = "ar" | "en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: "en",
    resources: { ar: { translation: ar }, en: { translation: en } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
