import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './en';

/** Adds a top-level `errors` object that merges the `errors` of every locale file. */
function createResource(localeFiles) {
  const errors = Object.assign({}, ...Object.values(localeFiles).map((localeFile) => localeFile.errors));
  return { translation: { ...localeFiles, errors } };
}

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: createResource(en) },
  lng: 'en',
  interpolation: { escapeValue: false },
});

export default i18n;
