import 'intl-pluralrules';
import { init } from 'i18next';
import { translation } from './resources.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

/** Makes `t` from i18next usable. The language is fixed for the life of the process, so no hook is needed. */
export function initializeI18n(): void {
  // React renders interpolated values as text, so HTML escaping would only corrupt names.
  void init({ lng: 'en', resources: { en: { translation } }, initAsync: false, interpolation: { escapeValue: false } });
}
