// Finding members by what was typed. A merged duplicate's spelling leads to the member who remains.
import { looseWords, nameKey, searchNames, suggestNames } from '../../domain/names.js';
import { compiled } from '../database/compiled.js';

const spellings = (db, groupId) =>
  db
    .selectFrom('members as spelling')
    .innerJoin('members as member', (join) =>
      join.on('member.id', '=', db.fn.coalesce('spelling.mergedInto', 'spelling.id')),
    )
    .select(['member.id', 'member.name', 'member.label'])
    .where('spelling.groupId', '=', groupId)
    .where('member.deletedAt', 'is', null);

const selectByKey = compiled((db, $) =>
  spellings(db, $.groupId)
    .select(['member.isNewVisitor', 'spelling.mergedInto'])
    .where('spelling.nameKey', '=', $.key)
    .orderBy('member.position'),
);

const selectByFragment = compiled((db, $) =>
  spellings(db, $.groupId)
    .select('spelling.searchTerms')
    .where('spelling.searchTerms', 'like', $.pattern)
    .orderBy('spelling.position'),
);

function eachOnce(members) {
  const seen = new Set();
  return members.filter(({ id }) => !seen.has(id) && seen.add(id));
}

// No more than the public page may show.
export const asChoices = (members) => eachOnce(members).map(({ id, name, label }) => ({ id, name, label }));

// `named` have this very name; `formerly` had a duplicate of this name merged into them.
export async function membersCalled(db, groupId, name) {
  const rows = await selectByKey(db, { groupId, key: nameKey(name) });
  return { named: rows.filter((row) => !row.mergedInto), formerly: rows.filter((row) => row.mergedInto) };
}

export async function suggestMembers(db, groupId, typed) {
  // Loose words hold no punctuation, so nothing in them is a wildcard.
  const rows = await selectByFragment(db, { groupId, pattern: `%${looseWords(typed).join('')}%` });
  const entries = rows.map((row) => ({ ...row, terms: row.searchTerms.split(' ') }));
  return asChoices(suggestNames(eachOnce(searchNames(entries, typed)), typed));
}
