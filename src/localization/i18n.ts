import { createInstance } from 'i18next';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Text components do not interpret markup, so escaping would show "&amp;" to the user.
  interpolation: { escapeValue: false },
});
