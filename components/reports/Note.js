// A quiet line about a report, with perhaps an `action` beside it.
import { StyleSheet, View } from 'react-native';
import Text from '../Text';

export default function Note({ tone = 'quiet', action, children }) {
  return (
    <View style={styles.line}>
      <Text size={13} tone={tone} style={styles.words}>
        {children}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginLeft: 20, marginRight: 4 },
  words: { flex: 1, marginRight: 8, marginVertical: 6 },
});
