// A card of settings under its capital title, with a hairline between its children.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import Card from '../Card';
import Heading from '../Heading';
import Spinner from '../Spinner';

export default function Section({ title, busy, children }) {
  const styles = useStyles();
  return (
    <Card flush style={styles.card}>
      {title ? (
        <View style={styles.top}>
          <Heading style={styles.title}>{title}</Heading>
          {busy && <Spinner size={16} />}
        </View>
      ) : null}
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={[styles.entry, index > 0 && styles.ruled]}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { marginVertical: 8, paddingHorizontal: 20, paddingVertical: 6, borderRadius: 16 },
  top: { flexDirection: 'row', alignItems: 'center', marginTop: 14 },
  title: { flex: 1, marginHorizontal: 0, marginTop: 0, marginBottom: 0 },
  entry: { paddingVertical: 10 },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
}));
