// A dialog with a title, some words, its children and Cancel. It shows while it is rendered.
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { themedStyles } from '../hooks/useTheme';
import Button from './Button';
import DialogLayer from './DialogLayer';
import Text from './Text';

export default function Dialog({ title, body, dismissLabel, onDismiss, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <DialogLayer title={title} onDismiss={onDismiss}>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('actions.dismiss')}
        contentContainerStyle={styles.sheet}
      >
        <ScrollView contentContainerStyle={styles.inside} keyboardShouldPersistTaps="handled">
          <View style={styles.words}>
            <Text heading aria-level={2} size={19} weight="semibold">
              {title}
            </Text>
            {body ? (
              <Text size={15} tone="quiet">
                {body}
              </Text>
            ) : null}
          </View>
          {children}
          <Button kind="link" label={dismissLabel ?? t('actions.cancel')} onPress={onDismiss} />
        </ScrollView>
      </Modal>
    </DialogLayer>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    width: '90%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: 16,
    backgroundColor: colors.card,
  },
  inside: { padding: 20, paddingBottom: 10, gap: 8 },
  words: { gap: 6, marginBottom: 8 },
}));
