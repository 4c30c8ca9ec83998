// A field's box for a value that is picked rather than typed.
import { View } from 'react-native';
import { themedStyles } from '../hooks/useTheme';
import Icon from './Icon';
import Text from './Text';
import Touch from './Touch';

export default function ValueBox({ label, text, icon, onPress }) {
  const styles = useStyles();
  const Box = onPress ? Touch : View;
  return (
    <Box style={styles.box} {...(onPress ? { label: `${label}, ${text}`, onPress } : { 'aria-hidden': true })}>
      <Text style={styles.text}>{text}</Text>
      <Icon name={icon} size={20} />
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.input,
  },
  text: { flex: 1 },
}));
