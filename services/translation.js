// i18next, starting in the device's language.
import 'intl-pluralrules';
import { getCalendars, getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { preferredLanguage } from '../domain/languages';
import { translationSettings } from '../locales';

export const i18n = createInstance().use(initReactI18next);

i18n.init({ ...translationSettings, lng: preferredLanguage(getLocales().map((locale) => locale.languageTag)) });

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

// For code outside components.
export const { t } = i18n;
