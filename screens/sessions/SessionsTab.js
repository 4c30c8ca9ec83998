// A group's sessions: today's, the coming ones and the past.
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Heading from '../../components/Heading';
import List from '../../components/List';
import NotLoaded from '../../components/NotLoaded';
import SessionCard from '../../components/sessions/SessionCard';
import { arrangeSessions } from '../../domain/scheduling';
import { isTryOut, sessionStatus } from '../../domain/sessions';
import { useUnsyncedIds } from '../../hooks/useAnswer';
import { useNow } from '../../hooks/useNow';
import { useSessions } from '../../hooks/useSessions';
import { attempt } from '../../stores/notices';
import { routes } from '../../utils/routes';
import { markDidNotMeet } from './session-menu';

// Half a year of weekly repeats must not bury last week.
const UPCOMING_AT_FIRST = 3;

export default function SessionsTab({ group }) {
  const { t } = useTranslation();
  const sessions = useSessions(group.id);
  const unsynced = useUnsyncedIds();
  const now = useNow();
  const [allUpcoming, setAllUpcoming] = useState(false);
  if (!sessions.data) return <NotLoaded answer={sessions} />;

  const items = Object.entries(arrangeSessions(sessions.data, group.timeZone, now)).flatMap(([part, all]) => {
    if (all.length === 0) return [];
    const folded = part === 'upcoming' && !allUpcoming && all.length > UPCOMING_AT_FIRST + 1;
    const rows = folded
      ? [...all.slice(0, UPCOMING_AT_FIRST), { id: 'more', hidden: all.length - UPCOMING_AT_FIRST }]
      : all;
    return [{ id: part, heading: t(`sessions.${part}`) }, ...rows];
  });

  function renderRow(item) {
    if (item.heading) return <Heading>{item.heading}</Heading>;
    if (item.hidden)
      return (
        <Button
          kind="link"
          shape="small"
          label={t('sessions.showMore', { count: item.hidden })}
          onPress={() => setAllUpcoming(true)}
        />
      );
    const status = sessionStatus(item, now);
    const inDoubt =
      status === 'closed' && item.presentCount === 0 && !item.cancelled && !isTryOut(item, now) && !group.readOnly;
    return (
      <SessionCard
        session={item}
        status={status}
        timeZone={group.timeZone}
        unsynced={unsynced.has(item.id)}
        onOpen={() => router.push(routes.session(group.id, item.id))}
        onMet={() => router.push(routes.session(group.id, item.id, 'mark'))}
        onDidNotMeet={inDoubt && (() => attempt(() => markDidNotMeet(item)))}
      />
    );
  }

  return (
    <List
      items={items}
      renderRow={renderRow}
      initialNumToRender={10}
      empty={<EmptyState icon="calendar-outline" title={t('sessions.empty')} body={t('sessions.emptyHint')} />}
    />
  );
}
