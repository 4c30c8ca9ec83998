// The Attendance Rate report: every current member, ranked.
import { monthIn, shiftMonth } from '../time.js';
import { memberFigures, sessionMonth } from './history.js';
import { memberOrder, memberRow } from './members.js';

export const SLIPPING_AFTER = 3;

export const isSlipping = ({ missedInARow }) => missedInARow >= SLIPPING_AFTER;

// The first of the last so many calendar months, this one included.
export const periodStart = (months, now, timeZone) => shiftMonth(monthIn(now, timeZone), 1 - months);

const eligibleFirst = (a, b) => Math.sign(b.eligible) - Math.sign(a.eligible);
const byExactFraction = (a, b) => b.attended * a.eligible - a.attended * b.eligible;

export function rateReport(history, { now, timeZone, language, from }) {
  const figuresOf = memberFigures(history, now, (session) => !from || sessionMonth(session, timeZone) >= from);
  const byName = memberOrder(language);
  const rows = history.members
    .filter((member) => !member.deletedAt)
    .map((member) => memberRow(member, figuresOf(member)))
    .sort((a, b) => eligibleFirst(a, b) || byExactFraction(a, b) || byName(a, b));
  return { rows: rows.map((row, index) => ({ rank: row.eligible ? index + 1 : null, ...row })) };
}
