import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { englishStrings } from './englishStrings';

/** For code outside components. Components use `useTranslation`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: englishStrings } },
  initAsync: false,
  // React Native renders text, not markup. HTML is built with the `html` tag, which escapes.
  interpolation: { escapeValue: false },
});
