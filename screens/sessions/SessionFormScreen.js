// New session, filled in so that Save alone is enough; and editing `session`.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import NotLoaded from '../../components/NotLoaded';
import TextField from '../../components/TextField';
import Toggle from '../../components/Toggle';
import WhenField from '../../components/WhenField';
import { FLUSH } from '../../constants/layout';
import { LIMITS } from '../../domain/fields';
import { sessionForm } from '../../domain/forms';
import { membersAddedSince, nextSessionDraft, weeklyStarts } from '../../domain/scheduling';
import { opensAt } from '../../domain/sessions';
import { clockTimeIn, dateIn } from '../../domain/time';
import { useAnswer } from '../../hooks/useAnswer';
import { useForm } from '../../hooks/useForm';
import { useSessions } from '../../hooks/useSessions';
import { now } from '../../services/clock';
import { deviceTimeZone } from '../../services/translation';
import { paths } from '../../stores/paths';
import { addSessions, changeSession } from '../../stores/sessions';
import { goBack, routes } from '../../utils/routes';
import { zoneCity } from '../../utils/zone-search';
import FormScreen from '../frame/FormScreen';
import PlanLimit from '../frame/PlanLimit';
import { withGroup, withSession } from '../frame/route-records';
import Screen from '../frame/Screen';
import { confirmKeepingMarks } from './session-menu';

function SessionForm({ group, session, shown }) {
  const { t } = useTranslation();
  const members = useAnswer(paths.members(group.id)).data ?? [];
  const isOldSheet = (saved) => membersAddedSince(saved, group, members).length > 0;
  const askWhoBelonged = (id) => router.replace(routes.session(group.id, id, 'members-then'));

  async function create(details, starts) {
    const id = await addSessions(group.id, details, starts);
    if (isOldSheet(details)) askWhoBelonged(id);
    else router.replace(routes.session(group.id, id));
  }

  async function change(details, { date, time, ...changes }) {
    const moved = Boolean(date ?? time);
    if (moved && opensAt(details) > now() && !(await confirmKeepingMarks(shown.presentCount, t('sessions.move'))))
      return false;
    await changeSession(session, moved ? { ...changes, startsAt: details.startsAt } : changes);
    if (moved && isOldSheet(details)) askWhoBelonged(session.id);
    else goBack(routes.session(group.id, session.id));
  }

  const form = useForm({
    draft: `session/${session?.id ?? group.id}`,
    initial: { ...shown, durationMin: String(shown.durationMin), repeats: false, weeks: '12' },
    schema: sessionForm,
    save({ title, date, time, durationMin, weeks }, edited) {
      const starts = weeklyStarts(date, time, group.timeZone, weeks);
      const details = { title, durationMin, startsAt: starts[0] };
      return session ? change(details, edited) : create(details, starts);
    },
  });

  const zoneHint =
    group.timeZone === deviceTimeZone() ? undefined : t('sessions.inZone', { city: zoneCity(group.timeZone) });

  return (
    <FormScreen
      title={t(session ? 'sessions.edit' : 'sessions.new')}
      parent={routes.group(group.id)}
      form={form}
      locked={group.readOnly}
    >
      {group.readOnly && <PlanLimit limit="group" group={group} style={FLUSH} />}
      <TextField label={t('sessions.title')} {...form.field('title')} />
      <WhenField mode="date" label={t('sessions.date')} {...form.field('date')} />
      <WhenField mode="time" label={t('sessions.startTime')} hint={zoneHint} {...form.field('time')} />
      <TextField kind="number" label={t('sessions.duration')} {...form.field('durationMin')} />
      {!session && <Toggle label={t('sessions.repeat')} {...form.field('repeats')} />}
      {form.values.repeats && (
        <TextField
          kind="number"
          label={t('sessions.weeks')}
          hint={t('sessions.weeksHint', { limit: LIMITS.weeklyRepeats })}
          {...form.field('weeks')}
        />
      )}
    </FormScreen>
  );
}

export const NewSessionScreen = withGroup(function NewSessionScreen({ group }) {
  const { t } = useTranslation();
  const sessions = useSessions(group.id);
  if (sessions.data) return <SessionForm group={group} shown={nextSessionDraft(group, sessions.data, now())} />;
  return (
    <Screen title={t('sessions.new')} parent={routes.group(group.id)}>
      <NotLoaded answer={sessions} />
    </Screen>
  );
});

export const EditSessionScreen = withSession(function EditSessionScreen({ group, session }) {
  const when = { date: dateIn(session.startsAt, group.timeZone), time: clockTimeIn(session.startsAt, group.timeZone) };
  const counted = useSessions(group.id).data.find(({ id }) => id === session.id);
  return <SessionForm group={group} session={session} shown={{ ...counted, ...when }} />;
});
