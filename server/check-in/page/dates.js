// Dates and times as the page writes them, in the reader's language and the group's time zone.
import { LRUCache } from 'lru-cache';

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  shortDate: { weekday: 'short', month: 'short', day: 'numeric' },
  longDate: { weekday: 'long', month: 'long', day: 'numeric' },
};

const formats = new LRUCache({
  max: 500,
  memoMethod(key) {
    const [style, language, timeZone] = key.split(' ');
    // Without this, Node writes AM and PM in Latin letters in Korean.
    const dayPeriod = style === 'time' && language === 'ko' ? 'short' : undefined;
    return new Intl.DateTimeFormat(language, { ...STYLES[style], dayPeriod, timeZone });
  },
});

export const dateWriter =
  (language, timeZone) =>
  (instant, ...styles) =>
    styles.map((style) => formats.memo(`${style} ${language} ${timeZone}`).format(new Date(instant))).join(' · ');
