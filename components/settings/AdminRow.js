// An admin's address and standing. With `onRemove` it has a button for that.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TARGET } from '../../constants/layout';
import IconButton from '../IconButton';
import Text from '../Text';

export default function AdminRow({ email, standing, onRemove }) {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Text size={15} weight="semibold">
          {email}
        </Text>
        <Text size={13} tone="quiet">
          {t(`groupSettings.standing.${standing}`)}
        </Text>
      </View>
      {onRemove && (
        <IconButton
          icon="remove-circle-outline"
          tone="red"
          label={t('groupSettings.removeAdmin', { email })}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: TARGET },
  words: { flex: 1, gap: 1 },
});
