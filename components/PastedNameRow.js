// A pasted name in the preview, with what will become of it. A repeated one asks whether it is a second person.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fieldMessage, LIMITS } from '../domain/fields';
import Chips from './Chips';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import TextField from './TextField';

// `label` is undefined until a repeated name is said to be someone else.
export default function PastedNameRow({
  row: { name, verdict, error },
  added,
  label,
  labelError,
  onAdded,
  onLabel,
  ...edges
}) {
  const { t } = useTranslation();
  const twoPeople = label !== undefined;
  // Only the leader can tell a list's title from a name.
  const asCheckbox = verdict === 'new' && { role: 'checkbox', 'aria-checked': added, onPress: () => onAdded(!added) };
  const answers = [
    { value: false, label: t('paste.samePerson') },
    { value: true, label: t('paste.twoPeople') },
  ];
  return (
    <Row {...edges} {...asCheckbox}>
      <Icon name={added ? 'checkmark-circle' : 'remove-circle-outline'} tone={added ? 'green' : 'quiet'} />
      <View style={styles.words}>
        <Text weight="medium" tone={added || verdict === 'repeated' ? 'text' : 'quiet'}>
          {name}
        </Text>
        {verdict !== 'new' && (
          <Text size={13} tone={error ? 'red' : 'quiet'}>
            {error ? t(...fieldMessage(error)) : t(`paste.${verdict}`)}
          </Text>
        )}
        {verdict === 'repeated' && (
          <Chips
            label={name}
            options={answers}
            value={twoPeople}
            onChange={(two) => onLabel(two ? (label ?? '') : undefined)}
          />
        )}
        {twoPeople && (
          <TextField
            label={t('members.label')}
            hint={t('members.labelHint')}
            error={labelError}
            maxLength={LIMITS.label}
            value={label}
            onChange={onLabel}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, gap: 4 },
});
