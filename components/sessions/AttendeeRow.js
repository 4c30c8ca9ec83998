// Someone who is present, with when and how they were checked in.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../Icon';
import MemberName from '../MemberName';
import Row from '../Row';
import Text from '../Text';

export default function AttendeeRow({ attendee, when, unsynced, ...row }) {
  const { t } = useTranslation();
  return (
    <Row {...row}>
      <MemberName member={attendee} unsynced={unsynced} />
      <View>
        <Text size={14} tone="quiet">
          {when}
        </Text>
      </View>
      <View role="img" aria-label={t(`session.method.${attendee.method}`)}>
        <Icon name={attendee.method === 'qr' ? 'qr-code-outline' : 'create-outline'} size={18} tone="quiet" />
      </View>
    </Row>
  );
}
