// The Session screen's upper half: the status, the QR code and the three actions.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import StatusLabel from '../../components/sessions/StatusLabel';
import Text from '../../components/Text';
import { GUTTER } from '../../constants/layout';
import { canOpen, deadline, isTryOut, opensAt, sessionStatus } from '../../domain/sessions';
import { useFormats } from '../../hooks/useFormats';
import { attempt } from '../../stores/notices';
import { setSessionStatus } from '../../stores/sessions';
import { routes } from '../../utils/routes';
import DoorNotices from './DoorNotices';
import { backToScheduled } from './session-menu';
import SessionCode, { usableLink } from './SessionCode';
import ShareButton from './ShareButton';

export default function DoorPanel({ group, session, live, now, qrSize }) {
  const { t } = useTranslation();
  const formats = useFormats(group.timeZone);
  const status = sessionStatus(session, now);
  const link = usableLink(group, session, now);
  const action = { shape: 'stacked', style: styles.action };
  const turn = (wanted) => () => attempt(() => setSessionStatus(session, wanted));

  const timing = {
    scheduled: t('session.opensAt', { when: formats.timeNear(opensAt(session), session.startsAt) }),
    open: t('session.closesAt', { when: formats.timeNear(deadline(session), session.startsAt) }),
    closed: formats.time(session.startsAt),
  };

  return (
    <>
      <View style={styles.status}>
        <StatusLabel status={session.cancelled ? 'cancelled' : group.readOnly ? 'closed' : status} />
        <Text size={14} tone="quiet" style={styles.timing}>
          {formats.day(session.startsAt)} · {timing[status]}
        </Text>
      </View>
      <SessionCode group={group} session={session} now={now} size={qrSize} style={styles.code} />
      <DoorNotices group={group} live={live} link={link} />
      {!group.readOnly && (
        <View style={styles.actions}>
          {link ? <ShareButton group={group} session={session} {...action} /> : null}
          {link && status === 'open' ? (
            <Button
              kind="quiet"
              icon="lock-closed-outline"
              label={t('session.close')}
              onPress={turn('closed')}
              {...action}
            />
          ) : null}
          {session.checkInUrl && status !== 'open' && canOpen(session, now) ? (
            <Button
              kind="quiet"
              icon="lock-open-outline"
              label={t('session.open')}
              onPress={turn('open')}
              {...action}
            />
          ) : null}
          <Button
            kind={link ? 'quiet' : 'filled'}
            icon="create-outline"
            label={t('mark.title')}
            onPress={() => router.push(routes.session(group.id, session.id, 'mark'))}
            {...action}
          />
        </View>
      )}
      {!group.readOnly && status === 'closed' && isTryOut(session, now) && (
        <Button
          kind="link"
          shape="small"
          icon="arrow-undo-outline"
          label={t('session.backToScheduled')}
          onPress={() => attempt(() => backToScheduled(session, live.attendees.length))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    marginHorizontal: 20,
    marginVertical: 10,
  },
  timing: { flexShrink: 1 },
  code: { marginHorizontal: GUTTER },
  actions: { flexDirection: 'row', gap: 8, marginHorizontal: GUTTER, marginTop: 8, marginBottom: 2 },
  action: { flex: 1 },
});
