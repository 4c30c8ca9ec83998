// A session in its group's list. With `onDidNotMeet` it asks whether the group met.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dateIn } from '../../domain/time';
import { useFormats } from '../../hooks/useFormats';
import { themedStyles } from '../../hooks/useTheme';
import Button from '../Button';
import Card from '../Card';
import Icon from '../Icon';
import Tag, { WillSyncTag } from '../Tag';
import Text from '../Text';
import Touch from '../Touch';
import StatusLabel from './StatusLabel';

const DATE_TONES = { open: 'onButton', scheduled: 'blue', closed: 'text', cancelled: 'quiet' };

export default function SessionCard({ session, status, timeZone, unsynced, onOpen, onMet, onDidNotMeet }) {
  const { t } = useTranslation();
  const formats = useFormats(timeZone);
  const styles = useStyles();
  const { title, startsAt, cancelled, presentCount } = session;
  const dateTone = DATE_TONES[cancelled ? 'cancelled' : status];
  return (
    <Card flush>
      <Touch onPress={onOpen} style={styles.line}>
        <View aria-hidden style={[styles.date, styles[status]]}>
          <Text size={11} weight="bold" tone={dateTone} style={styles.month}>
            {formats.shortMonth(startsAt)}
          </Text>
          <Text size={19} weight="bold" tone={dateTone}>
            {Number(dateIn(startsAt, timeZone).slice(-2))}
          </Text>
        </View>
        <View style={styles.words}>
          <Text weight="semibold" tone={cancelled ? 'quiet' : 'text'} style={styles.title}>
            {title}
          </Text>
          <Text size={13} tone="quiet">
            {formats.day(startsAt)} · {formats.time(startsAt)}
          </Text>
          {status === 'open' && <StatusLabel status="open" size={13} />}
          {unsynced && <WillSyncTag />}
        </View>
        {cancelled && <Tag>{t('session.status.cancelled')}</Tag>}
        {!cancelled && (status !== 'scheduled' || presentCount > 0) && (
          <View style={styles.count}>
            <Text size={19} weight="bold">
              {formats.number(presentCount)}
            </Text>
            <Text size={12} tone="quiet">
              {t(status === 'closed' ? 'sessions.present' : 'session.checkedIn')}
            </Text>
          </View>
        )}
        <Icon name="chevron-forward" size={18} tone="quiet" />
      </Touch>
      {onDidNotMeet && (
        <View style={styles.question}>
          <Text size={14}>{t('sessions.didYouMeet')}</Text>
          <View style={styles.answers}>
            <Button kind="quiet" shape="small" label={t('sessions.weMet')} onPress={onMet} style={styles.answer} />
            <Button
              kind="quiet"
              shape="small"
              label={t('session.status.cancelled')}
              onPress={onDidNotMeet}
              style={styles.answer}
            />
          </View>
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 14, paddingRight: 10, borderRadius: 14 },
  date: { minWidth: 48, marginRight: 4, alignItems: 'center', padding: 5, borderRadius: 10 },
  open: { backgroundColor: colors.button },
  scheduled: { backgroundColor: colors.quietButton, borderWidth: 1, borderColor: colors.quietEdge },
  closed: { backgroundColor: colors.input },
  month: { textTransform: 'uppercase' },
  words: { flex: 1, alignItems: 'flex-start', gap: 2 },
  title: { maxWidth: '100%' },
  count: { alignItems: 'flex-end' },
  question: {
    marginHorizontal: 14,
    paddingVertical: 12,
    gap: 8,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  answers: { flexDirection: 'row', gap: 8 },
  answer: { flex: 1 },
}));
