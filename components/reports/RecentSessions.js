// A member's latest sessions as a strip of ticks and dashes, oldest on the left.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import Icon from '../Icon';
import Text from '../Text';

const MOST_SHOWN = 12;

export default function RecentSessions({ sessions, formats }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const recent = sessions.slice(0, MOST_SHOWN).reverse();
  const attended = recent.filter(({ present }) => present).length;
  return (
    <View style={styles.recent}>
      <Text size={14} weight="semibold">
        {t('reports.personal.recent')}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('reports.personal.recentFigures', { attended, shown: recent.length })}
        style={styles.strip}
      >
        <View style={styles.marks}>
          {recent.map(({ id, present }) => (
            <View key={id} style={[styles.mark, present && styles.present]}>
              <Icon name={present ? 'checkmark' : 'remove'} size={16} tone={present ? 'card' : 'quiet'} />
            </View>
          ))}
        </View>
        <View style={styles.ends}>
          {[...new Set([recent[0], recent.at(-1)])].map(({ id, startsAt }) => (
            <Text key={id} size={12} tone="quiet">
              {formats.shortDay(startsAt)}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  recent: {
    gap: 6,
    marginTop: 14,
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
  },
  strip: { alignSelf: 'flex-start', maxWidth: '100%', gap: 4 },
  marks: { flexDirection: 'row', gap: 4 },
  mark: {
    width: 24,
    height: 24,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: colors.track,
  },
  present: { backgroundColor: colors.greenFill },
  ends: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
}));
