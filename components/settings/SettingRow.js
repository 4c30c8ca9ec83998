// A line of a settings section. One that can be tapped ends in a chevron.
import { StyleSheet, View } from 'react-native';
import { TARGET } from '../../constants/layout';
import Icon from '../Icon';
import Spinner from '../Spinner';
import Text from '../Text';
import Touch from '../Touch';

export default function SettingRow({ icon, label, detail, danger, busy, onPress }) {
  const Box = onPress ? Touch : View;
  return (
    <Box style={styles.line} {...(onPress && { onPress })}>
      <Icon name={icon} tone={danger ? 'red' : 'blue'} />
      <View style={styles.words}>
        <Text size={17} weight="semibold" tone={danger ? 'red' : 'text'}>
          {label}
        </Text>
        {detail ? (
          <Text size={13} tone="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
      {busy && <Spinner size={18} />}
      {onPress && <Icon name="chevron-forward" size={18} tone="quiet" />}
    </Box>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TARGET,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: 10,
  },
  words: { flex: 1, gap: 1 },
});
