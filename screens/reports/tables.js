// Each report as the rows that Copy puts on the clipboard.
import { grandTotal } from '../../domain/reports/detail';
import { wholePercent } from '../../domain/reports/percent';
import { figure } from '../../domain/reports/table';
import { clockTimeIn, dateIn } from '../../domain/time';

const headings = (t, ...keys) => keys.map((key) => t(`reports.${key}`));
const withNote = (text, note) => (note ? `${text} (${note})` : text);
const fullName = ({ name, label }) => withNote(name, label);
const tick = (ticked) => (ticked ? '✓' : null);
const percent = (rate) => (rate === null ? null : figure(`${wholePercent(rate)}%`));
const start = ({ startsAt }, timeZone) => `${dateIn(startsAt, timeZone)} ${clockTimeIn(startsAt, timeZone)}`;

export const rateTable = (rows) => (t) => [
  headings(t, 'rate.rank', 'name', 'attended', 'sessions', 'rate.tab', 'rate.missedInARow').concat(
    t('members.isNewVisitor'),
  ),
  ...rows.map((row) => [
    row.rank,
    fullName(row),
    row.attended,
    row.eligible,
    percent(row.rate),
    row.missedInARow,
    tick(row.isNewVisitor),
  ]),
];

export const detailTable = (report, timeZone) => (t) => {
  const { sessions, rows } = report;
  const column = (session) =>
    figure(withNote(start(session, timeZone), session.status !== 'closed' && t(`session.status.${session.status}`)));
  return [
    [t('reports.name'), ...sessions.map(column), t('reports.total')],
    ...rows.map((row) => [
      withNote(fullName(row), row.deleted && t('reports.detail.deleted')),
      ...row.present.map(tick),
      row.total,
    ]),
    [t('reports.total'), ...sessions.map(({ total }) => total), grandTotal(sessions)],
  ];
};

export const trendTable = (months) => (t) => [
  headings(t, 'trend.month', 'trend.attendances', 'trend.averageRate', 'sessions'),
  ...months.map(({ month, total, averageRate, sessionCount }) => [
    figure(month),
    total,
    percent(averageRate),
    sessionCount,
  ]),
];

export const personalTable = (member, report, timeZone) => (t) => [
  headings(t, 'name', 'attended', 'sessions', 'rate.tab'),
  [fullName(member), report.attended, report.eligible, percent(report.rate)],
  [],
  headings(t, 'personal.date', 'personal.session', 'personal.attendance', 'personal.method'),
  ...report.sessions.map((session) => [
    figure(start(session, timeZone)),
    session.title,
    t(session.present ? 'reports.present' : 'reports.absent'),
    session.method && t(`session.method.${session.method}`),
  ]),
];
