// The Monthly Trend report: attendances and the average rate of each of the last twelve months.
import { heldUntil, sessionStatus } from '../sessions.js';
import { shiftMonth, toMillis } from '../time.js';
import { countedSessions, isClosed, isEligible, joinedBySeat, sessionMonth } from './history.js';
import { periodStart } from './rate.js';

export const TREND_MONTHS = 12;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

// Next week's session must not make this month's turnout look thin.
const hasMet = (session, now) => session.seats.length > 0 || sessionStatus(session, now) !== 'scheduled';

// Attendees ÷ members who existed, or null when nobody did.
function sessionRate(session, members, joined) {
  const until = heldUntil(session);
  let existed = 0;
  for (const { seat, deletedAt } of members) {
    if (!isEligible(joined[seat], until)) continue;
    if (!deletedAt || toMillis(deletedAt) > until || session.seats.includes(seat)) existed += 1;
  }
  return existed ? session.seats.length / existed : null;
}

export function trendReport(history, { now, timeZone }) {
  const first = periodStart(TREND_MONTHS, now, timeZone);
  const byMonth = new Map(Array.from({ length: TREND_MONTHS }, (_, index) => [shiftMonth(first, index), []]));
  for (const session of countedSessions(history.sessions)) byMonth.get(sessionMonth(session, timeZone))?.push(session);
  const joined = joinedBySeat(history);

  const months = Array.from(byMonth, ([month, sessions]) => {
    const rates = sessions
      .filter((session) => isClosed(session, now))
      .map((session) => sessionRate(session, history.members, joined))
      .filter((rate) => rate !== null);
    return {
      month,
      total: sum(sessions.map(({ seats }) => seats.length)),
      averageRate: rates.length ? sum(rates) / rates.length : null,
      sessionCount: sessions.filter((session) => hasMet(session, now)).length,
    };
  });
  return { months };
}
