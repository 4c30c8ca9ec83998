// A birthday as three typed numbers: 1948 is four keys away, not seventy years of scrolling.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Field from './Field';
import Text from './Text';
import TextBox from './TextBox';

export default function BirthdayField({ value, error, disabled, inputRef, onChange }) {
  const { t, i18n } = useTranslation();
  const order = i18n.language === 'en' ? ['month', 'day', 'year'] : ['year', 'month', 'day'];
  return (
    <Field label={t('members.birthday')} error={error}>
      <View style={styles.parts}>
        {order.map((part, index) => (
          <View key={part} style={styles.part}>
            <Text size={13} tone="quiet">
              {t(`members.${part}`)}
            </Text>
            <TextBox
              label={`${t('members.birthday')}, ${t(`members.${part}`)}`}
              inputMode="numeric"
              maxLength={part === 'year' ? 4 : 2}
              inputRef={index === 0 ? inputRef : undefined}
              invalid={Boolean(error)}
              disabled={disabled}
              value={value[part]}
              onChange={(typed) => onChange({ ...value, [part]: typed })}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', gap: 8 },
  part: { flex: 1, gap: 4 },
});
