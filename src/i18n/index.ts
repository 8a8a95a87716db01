import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

const i18n = createInstance();

void i18n.init({
    resources: { en: { translation: en } },
    lng: getLocales()[0].languageCode ?? 'en',
    fallbackLng: 'en',
    initAsync: false,
    // Strings are shown as text, never as markup.
    interpolation: { escapeValue: false },
});

/** The language is fixed at launch, so this serves components and plain code alike. */
export const t = i18n.t;
