// A form's label above a control, and its hint or error below.
import { StyleSheet, View } from 'react-native';
import Text from './Text';

export default function Field({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <Text size={15} weight="semibold">
        {label}
      </Text>
      {children}
      {error || hint ? (
        <Text size={13} tone={error ? 'red' : 'quiet'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 7 },
});
