// Dates and times as the page writes them, in the reader's language and the group's time zone.
import { LRUCache } from 'lru-cache';

const STYLES = {
  time: { timeStyle: 'short' },
  shortDate: { weekday: 'short', month: 'short', day: 'numeric' },
  longDate: { weekday: 'long', month: 'long', day: 'numeric' },
};

const formats = new LRUCache({
  max: 500,
  memoMethod(key) {
    const [style, language, timeZone] = key.split(' ');
    return new Intl.DateTimeFormat(language, { ...STYLES[style], timeZone });
  },
});

export const dateWriter =
  (language, timeZone) =>
  (instant, ...styles) =>
    styles.map((style) => formats.memo(`${style} ${language} ${timeZone}`).format(new Date(instant))).join(' · ');
