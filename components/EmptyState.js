// What a screen shows in place of its content, with what to do next as its children.
import { StyleSheet, View } from 'react-native';
import Icon from './Icon';
import Text from './Text';

export default function EmptyState({ icon, title, body, children }) {
  return (
    <View style={styles.middle}>
      <Icon name={icon} size={64} tone="quiet" />
      <Text size={18} weight="semibold" center>
        {title}
      </Text>
      {body ? (
        <Text size={15} tone="quiet" center style={styles.body}>
          {body}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 28 },
  body: { maxWidth: 360, marginBottom: 4 },
});
