// A modal form: its fields scroll, Save stays in reach, and closing asks before it drops what was typed.
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import { COLUMN } from '../../constants/layout';
import { goBack } from '../../utils/routes';
import Screen from './Screen';

export default function FormScreen({ title, parent, form, saveLabel, locked, children }) {
  const { t } = useTranslation();
  const close = async () => (await form.abandon()) && goBack(parent);
  const save = (
    <Button label={saveLabel ?? t('actions.save')} busy={form.busy} disabled={locked} onPress={form.submit} />
  );
  return (
    <Screen title={title} closes onBack={close} footer={save}>
      <ScrollView contentContainerStyle={[styles.fields, COLUMN]} keyboardShouldPersistTaps="handled">
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { padding: 20, gap: 20 },
});
