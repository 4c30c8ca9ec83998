// The four reports.
import { z } from 'zod';
import { fields, optional } from '../../domain/fields.js';
import { allowsReport } from '../../domain/plans.js';
import { detailReport, sessionsOfMonth } from '../../domain/reports/detail.js';
import { countedSessions } from '../../domain/reports/history.js';
import { personalReport } from '../../domain/reports/personal.js';
import { rateReport } from '../../domain/reports/rate.js';
import { trendReport } from '../../domain/reports/trend.js';
import { requirePlan } from '../access/ownership.js';
import { found } from '../errors.js';
import { Histories } from './histories.js';
import { selectCurrentMember, selectSessionsWithMethod } from './queries.js';

export default async function reports(app) {
  const histories = new Histories(app);

  const report = (name, query, answer) =>
    app.get(`/groups/:id/reports/${name}`, { schema: { querystring: z.object(query) } }, async (request) => {
      const { id, plan, timeZone } = request.group;
      requirePlan(allowsReport(plan, name));
      return answer(id, { ...request.query, now: app.clock.now(), timeZone, language: request.account.language });
    });

  report('rate', { from: optional(fields.month) }, async (groupId, view) =>
    rateReport(await histories.read(groupId, countedSessions), view),
  );

  report('detail', { month: fields.month }, async (groupId, view) => {
    const history = await histories.read(groupId, (sessions) => sessionsOfMonth(sessions, view.month, view.timeZone));
    return detailReport(history, view);
  });

  report('trend', {}, async (groupId, view) => trendReport(await histories.read(groupId, countedSessions), view));

  report('personal', { memberId: fields.id }, async (groupId, view) => {
    const ids = { groupId, memberId: view.memberId };
    const history = await app.read(async (db) => ({
      member: found((await selectCurrentMember(db, ids))[0]),
      sessions: await selectSessionsWithMethod(db, ids),
    }));
    return personalReport(history, view);
  });
}
