// Which sessions a phone reminds its leader of, and when.
import { allowsReminders, currentPlan } from './plans.js';
import { sessionStatus } from './sessions.js';
import { MINUTE, toMillis } from './time.js';

export const LEAD_TIMES_MIN = [15, 30, 60, 120, 1440];

// iOS keeps 64 pending notifications. The rest follow as the app is opened again.
export const MOST_REMINDERS = 60;

// The owner's phone knows when the trial ends; an admin's knows only the plan as it stands.
const planAt = (instant, group, account) => (group.role === 'owner' ? currentPlan(account, instant) : group.plan);

// The nearest ones, each { at, group, session }. A session that opens before its reminder is due still gets it.
export const comingReminders = ({ account, groups, sessionsOf }, now) =>
  groups
    .filter((group) => group.reminderEnabled)
    .flatMap((group) =>
      sessionsOf(group).map((session) => ({
        at: toMillis(session.startsAt) - group.reminderLeadMin * MINUTE,
        group,
        session,
      })),
    )
    .filter(({ at, session }) => at > now && sessionStatus(session, now) !== 'closed')
    .filter(({ at, group }) => allowsReminders(planAt(at, group, account)))
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_REMINDERS);

// A lead time in the largest unit that divides it.
export function leadTimeParts(minutes) {
  if (minutes === 0 || minutes % 60) return { unit: 'minutes', count: minutes };
  return minutes % 1440 ? { unit: 'hours', count: minutes / 60 } : { unit: 'days', count: minutes / 1440 };
}
