// The i18next settings that the app and the server share.
import en from './en.js';
import ja from './ja.js';
import ko from './ko.js';
import zhHans from './zh-Hans.js';
import zhHant from './zh-Hant.js';

export const translationSettings = {
  resources: {
    'zh-Hant': { translation: zhHant },
    en: { translation: en },
    'zh-Hans': { translation: zhHans },
    ja: { translation: ja },
    ko: { translation: ko },
  },
  fallbackLng: 'en',
  initAsync: false,
  // React and the page's templates do the escaping.
  interpolation: { escapeValue: false },
};
