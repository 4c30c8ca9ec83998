// The i18next settings that the app and the server share.
import { LANGUAGES } from '../domain/languages.js';
import account from './parts/account.js';
import app from './parts/app.js';
import mail from './parts/mail.js';
import page from './parts/page.js';
import reports from './parts/reports.js';

const parts = [app, account, reports, page, mail];

export const translationSettings = {
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: Object.assign({}, ...parts.map((part) => part[language])) }]),
  ),
  fallbackLng: 'en',
  initAsync: false,
  // React and the page's templates do the escaping.
  interpolation: { escapeValue: false },
};
