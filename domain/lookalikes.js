// Which members a visitor may really be, and who shares a name.
import { looseWords, nameKey } from './names.js';

const LIKELY_FROM = 0.4;
const MOST_LIKELY = 5;

// Letter pairs, with the edges of words, so that word order does not matter and initials do.
const pairsIn = (name) =>
  new Set(
    looseWords(name).flatMap((word) =>
      [...`${word} `].map((letter, index, letters) => (letters[index - 1] ?? ' ') + letter),
    ),
  );

const digitsOf = (phone) => phone?.replace(/\D/g, '');
const shareContact = (a, b) =>
  Boolean((a.email && a.email === b.email) || (a.phone && digitsOf(a.phone) === digitsOf(b.phone)));

// Likeliest first.
export function likelyMatches(visitor, members) {
  const wanted = pairsIn(visitor.name);
  function likeness(member) {
    const pairs = pairsIn(member.name);
    const shared = [...wanted].filter((pair) => pairs.has(pair)).length;
    return (2 * shared) / (wanted.size + pairs.size) + (shareContact(visitor, member) ? LIKELY_FROM : 0);
  }
  return members
    .map((member) => ({ member, score: likeness(member) }))
    .filter(({ score }) => score >= LIKELY_FROM)
    .sort((a, b) => b.score - a.score)
    .slice(0, MOST_LIKELY)
    .map(({ member }) => member);
}

const doorKey = ({ name, label }) => `${nameKey(name)} ${nameKey(label ?? '')}`;

// Whether the check-in page could not tell this person from one of the others.
export function needsLabel(person, others) {
  const key = doorKey(person);
  return others.some((other) => doorKey(other) === key);
}
