// The Session screen: the QR code, and the people arriving.
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import NotLoaded from '../../components/NotLoaded';
import AttendeeRow from '../../components/sessions/AttendeeRow';
import Headcount from '../../components/sessions/Headcount';
import Text from '../../components/Text';
import { GUTTER, WIDE_COLUMN } from '../../constants/layout';
import { attendanceId } from '../../domain/attendance';
import { useKnown, useUnsyncedIds } from '../../hooks/useAnswer';
import { useAwake } from '../../hooks/useAwake';
import { useFormats } from '../../hooks/useFormats';
import { useLiveList } from '../../hooks/useLiveList';
import { useNow } from '../../hooks/useNow';
import { useWide } from '../../hooks/useWide';
import { attempt } from '../../stores/notices';
import { paths } from '../../stores/paths';
import { routes } from '../../utils/routes';
import { withSession } from '../frame/route-records';
import Screen from '../frame/Screen';
import { makeRegular, offerAttendeeMenu } from './attendee-menu';
import DoorPanel from './DoorPanel';
import { offerSessionMenu } from './session-menu';
import { usableLink } from './SessionCode';

const PANEL_WIDTH = 460;

function Arrivals({ group, session, live, atTheDoor, above }) {
  const { t } = useTranslation();
  const formats = useFormats(group.timeZone);
  const unsynced = useUnsyncedIds();
  const members = useKnown(paths.members(group.id));
  const roster = useMemo(() => new Map(members?.map((member) => [member.id, member])), [members]);
  const visitors = live.attendees.filter(({ isNewVisitor }) => isNewVisitor);
  const editable = group.readOnly ? [] : visitors.filter(({ id }) => !roster.get(id)?.readOnly);

  // While people arrive it stands below them, where it hides no name and no thumb lands by mistake.
  const allRegular = editable.length > 1 && (
    <Button
      kind="link"
      shape="small"
      label={t('session.allRegular', { count: editable.length })}
      onPress={() => attempt(() => makeRegular(group, editable))}
    />
  );
  const header = (
    <>
      {above}
      <Headcount count={live.count} memberCount={live.everyone?.length} newCount={visitors.length} />
      {!atTheDoor && allRegular}
    </>
  );
  const nobody = (
    <Text size={15} tone="quiet" center style={styles.nobody}>
      {t('session.nobodyYet')}
    </Text>
  );
  const renderRow = (attendee, edges) => (
    <AttendeeRow
      attendee={attendee}
      when={formats.timeOrDay(attendee.checkedInAt, session.startsAt)}
      unsynced={unsynced.has(attendanceId(session.id, attendee.id))}
      onPress={() => offerAttendeeMenu(group, session, { ...roster.get(attendee.id), ...attendee })}
      {...edges}
    />
  );

  return (
    <List
      items={live.attendees}
      renderRow={renderRow}
      header={header}
      empty={live.heard && nobody}
      footer={live.heard ? atTheDoor && allRegular : <NotLoaded answer={live} />}
      windowSize={3}
    />
  );
}

export default withSession(function SessionScreen({ group, session }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const wide = useWide();
  const now = useNow();
  const live = useLiveList(session);
  const sessions = useKnown(paths.sessions(group.id));
  const showsCode = Boolean(usableLink(group, session, now));
  useAwake(showsCode);

  // On a phone the first arrivals stay in view under the code.
  const qrSize = wide
    ? PANEL_WIDTH - 2 * GUTTER
    : Math.round(Math.min(width - 2 * GUTTER, Math.max(240, height * 0.36)));
  const panel = <DoorPanel group={group} session={session} live={live} now={now} qrSize={qrSize} />;
  const actions = (
    <>
      {showsCode && (
        <IconButton
          icon="expand-outline"
          label={t('session.fullScreen')}
          onPress={() => router.push(routes.session(group.id, session.id, 'full-screen'))}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('actions.more')}
        onPress={() => offerSessionMenu({ group, session, sessions, isEmpty: live.count === 0 })}
      />
    </>
  );

  return (
    <Screen wide={wide} title={session.title} parent={routes.group(group.id)} actions={actions}>
      <View style={[styles.columns, WIDE_COLUMN]}>
        {wide && <ScrollView style={styles.panel}>{panel}</ScrollView>}
        <View style={styles.list}>
          <Arrivals group={group} session={session} live={live} atTheDoor={showsCode} above={!wide && panel} />
        </View>
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  panel: { flexGrow: 0, width: PANEL_WIDTH },
  list: { flex: 1 },
  nobody: { margin: 24 },
});
