// Hermes has no Intl.PluralRules, which i18next requires.
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "./en";

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});
