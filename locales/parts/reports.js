// Strings by language.
export default { en: {}, 'zh-Hant': {}, 'zh-Hans': {}, ja: {}, ko: {} };
