// Finds time zones by city, or by their name in the app's language.
import ZONES from '@vvo/tzdb/time-zones-names.json';
import { searchNames, searchTerms } from '../domain/names';
import { knownZoneName } from '../domain/zones';

const entriesByLanguage = new Map();

export const zoneCity = (zone) => zone.split('/').at(-1).replaceAll('_', ' ');

export const zoneInWords = (zone, language) =>
  new Intl.DateTimeFormat(language, { timeZone: knownZoneName(zone), timeZoneName: 'long' })
    .formatToParts()
    .filter(({ type }) => type === 'timeZoneName')
    .map(({ value }) => value)
    .join(' ');

export function findZones(typed, language) {
  if (!entriesByLanguage.has(language)) {
    const named = ['UTC', ...ZONES].filter(knownZoneName).map((zone) => ({ zone, words: zoneInWords(zone, language) }));
    entriesByLanguage.set(
      language,
      named.map((entry) => ({ ...entry, terms: searchTerms(`${entry.zone} ${entry.words}`) })),
    );
  }
  return searchNames(entriesByLanguage.get(language), typed);
}
