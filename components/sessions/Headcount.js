// The live count, with how many of them are new.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import Tag from '../Tag';
import Text from '../Text';

export default function Headcount({ count, memberCount, newCount, scale = 1 }) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View accessible role="status" aria-live="polite" aria-label={t('groups.checkedIn', { count })} style={styles.line}>
      <Text size={44 * scale} weight="bold">
        {formats.number(count)}
      </Text>
      <View style={styles.words}>
        <Text size={17 * scale} weight="semibold">
          {t('session.checkedIn')}
        </Text>
        {memberCount > 0 && (
          <Text size={14} tone="quiet">
            {t('session.ofMembers', { count: memberCount })}
          </Text>
        )}
      </View>
      {newCount > 0 && (
        <Tag visitor size={15}>
          {t('session.newCount', { count: newCount })}
        </Tag>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12, marginHorizontal: 20, marginVertical: 6 },
  words: { flexGrow: 1, flexShrink: 1 },
});
