// The scrolling column that settings stand in.
import { ScrollView, StyleSheet } from 'react-native';
import { COLUMN } from '../../constants/layout';

export default function SettingsPage(props) {
  return <ScrollView contentContainerStyle={[styles.page, COLUMN]} keyboardShouldPersistTaps="handled" {...props} />;
}

const styles = StyleSheet.create({
  page: { paddingTop: 6, paddingBottom: 32 },
});
