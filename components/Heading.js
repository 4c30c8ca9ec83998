// The small capital title over a part of a screen.
import { StyleSheet } from 'react-native';
import Text from './Text';

export default function Heading({ style, children }) {
  return (
    <Text heading aria-level={2} size={14} weight="bold" tone="quiet" style={[styles.capitals, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  capitals: { marginHorizontal: 20, marginTop: 16, marginBottom: 4, textTransform: 'uppercase', letterSpacing: 0.5 },
});
