// A group in the Groups tab. While a session is open, its QR code is one tap away.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../hooks/useFormats';
import { themedStyles } from '../hooks/useTheme';
import Button from './Button';
import Card from './Card';
import Icon from './Icon';
import StatusLabel from './sessions/StatusLabel';
import Tag from './Tag';
import Text from './Text';
import Touch from './Touch';

export default function GroupCard({ group, next, open, onOpen, onShowQr }) {
  const { t } = useTranslation();
  const formats = useFormats(group.timeZone);
  const styles = useStyles();
  return (
    <Card flush>
      <Touch onPress={onOpen} style={styles.summary}>
        <View style={styles.line}>
          <View style={styles.emblem}>
            <Icon name="people-outline" size={26} />
          </View>
          <View style={styles.words}>
            <Text size={18} weight="semibold">
              {group.name}
            </Text>
            <Text size={14} tone="quiet">
              {t('groups.memberCount', { count: group.memberCount })}
            </Text>
          </View>
          <Icon name="chevron-forward" size={20} tone="quiet" />
        </View>
        <View style={[styles.line, styles.next]}>
          <Icon name="calendar-outline" size={18} tone="quiet" />
          <Text size={14} tone={next ? 'text' : 'quiet'} style={styles.words}>
            {next
              ? t('groups.next', { when: `${formats.day(next.startsAt)} · ${formats.time(next.startsAt)}` })
              : t('groups.noNext')}
          </Text>
          {group.readOnly && <Tag icon="lock-closed-outline">{t('limits.readOnly')}</Tag>}
        </View>
      </Touch>
      {open && (
        <View style={[styles.line, styles.open]}>
          <View style={styles.words}>
            <StatusLabel status="open" />
            <Text size={13} tone="quiet">
              {t('groups.checkedIn', { count: open.presentCount })}
            </Text>
          </View>
          <Button shape="small" icon="qr-code-outline" label={t('groups.showQr')} onPress={onShowQr} />
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: { padding: 16, gap: 12, borderRadius: 14 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  emblem: {
    padding: 11,
    marginRight: 2,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.quietEdge,
    backgroundColor: colors.quietButton,
  },
  words: { flex: 1 },
  next: { paddingTop: 12, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  open: { margin: 16, marginTop: 0, padding: 12, borderRadius: 12, backgroundColor: colors.greenWash },
}));
