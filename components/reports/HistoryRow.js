// One session in a member's history: present, and how, or absent.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../Icon';
import Row from '../Row';
import Text from '../Text';

export default function HistoryRow({ session: { title, startsAt, present, method }, formats, ...row }) {
  const { t } = useTranslation();
  const tone = present ? 'green' : 'quiet';
  return (
    <Row {...row}>
      <View style={styles.session}>
        <Text weight="medium">{formats.day(startsAt)}</Text>
        <Text size={13} tone="quiet">
          {title}
        </Text>
      </View>
      <View style={styles.outcome}>
        <View style={styles.mark}>
          <Icon name={present ? 'checkmark' : 'remove'} size={17} tone={tone} />
          <Text size={14} weight="medium" tone={tone}>
            {t(present ? 'reports.present' : 'reports.absent')}
          </Text>
        </View>
        {present && (
          <Text size={13} tone="quiet">
            {t(`session.method.${method}`)}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  session: { flex: 1 },
  outcome: { alignItems: 'flex-end' },
  mark: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
