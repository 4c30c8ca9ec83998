// A member in a list, leading somewhere.
import Icon from './Icon';
import MemberName from './MemberName';
import Row from './Row';
import Text from './Text';

export default function MemberRow({ member, unsynced, note, ...row }) {
  return (
    <Row {...row}>
      <MemberName member={member} unsynced={unsynced} />
      {note ? (
        <Text size={14} tone="quiet">
          {note}
        </Text>
      ) : null}
      <Icon name="chevron-forward" size={18} tone="quiet" />
    </Row>
  );
}
