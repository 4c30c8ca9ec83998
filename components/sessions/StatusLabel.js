// A session's status in words, after a dot that is green while check-in is open.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import Text from '../Text';

export default function StatusLabel({ status, size = 15 }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={[styles.dot, status === 'open' && styles.lit]} />
      <Text size={size} weight="semibold" tone={status === 'open' ? 'green' : 'quiet'} style={styles.words}>
        {t(`session.status.${status}`)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 9, height: 9, borderRadius: 5, backgroundColor: colors.quiet },
  lit: { backgroundColor: colors.greenFill },
  words: { flexShrink: 1 },
}));
