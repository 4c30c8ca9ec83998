// The five languages, and which of them a device's or browser's preferences ask for.

export const LANGUAGE_NAMES = {
  'zh-Hant': '繁體中文',
  en: 'English',
  'zh-Hans': '简体中文',
  ja: '日本語',
  ko: '한국어',
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

function languageOfTag(tag) {
  const [language, ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (language !== 'zh') return language;
  const traditional = !subtags.includes('hans') && subtags.some((part) => ['hant', 'tw', 'hk', 'mo'].includes(part));
  return traditional ? 'zh-Hant' : 'zh-Hans';
}

export const preferredLanguage = (tags) => tags.map(languageOfTag).find((tag) => LANGUAGES.includes(tag)) ?? 'en';
