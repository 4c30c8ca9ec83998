// A grey note that stays while its cause does. Its children are its buttons.
import { View } from 'react-native';
import { GUTTER } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import Icon from './Icon';
import Text from './Text';

export default function Banner({ icon, tone = 'text', title, body, style, children }) {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={[styles.banner, style]}>
      <View style={styles.message}>
        <Icon name={icon} tone={tone} />
        <View style={styles.words}>
          <Text size={15} weight="semibold">
            {title}
          </Text>
          {body ? (
            <Text size={13} tone="quiet">
              {body}
            </Text>
          ) : null}
        </View>
      </View>
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    marginHorizontal: GUTTER,
    marginVertical: 6,
    padding: 12,
    gap: 10,
    borderRadius: 12,
    backgroundColor: colors.track,
  },
  message: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  words: { flex: 1, gap: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8 },
}));
