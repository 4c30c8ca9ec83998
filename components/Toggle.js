// A labelled switch whose whole row is the target.
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { TARGET } from '../constants/layout';
import Text from './Text';
import Touch from './Touch';

export default function Toggle({ label, hint, value, disabled, onChange }) {
  return (
    <Touch
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.line}
    >
      <View style={styles.words}>
        <Text size={15} weight="semibold">
          {label}
        </Text>
        {hint ? (
          <Text size={13} tone="quiet">
            {hint}
          </Text>
        ) : null}
      </View>
      <View aria-hidden inert style={styles.picture}>
        <Switch value={value} disabled={disabled} />
      </View>
    </Touch>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 16, minHeight: TARGET, paddingRight: 4 },
  words: { flex: 1, gap: 2 },
  picture: { pointerEvents: 'none' },
});
