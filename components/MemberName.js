// A member's name with its label and tags. A long name wraps.
import { StyleSheet, View } from 'react-native';
import Tag, { NewTag, WillSyncTag } from './Tag';
import Text from './Text';

export default function MemberName({ member, unsynced, size = 16, weight = 'medium', tone }) {
  return (
    <View style={styles.line}>
      <Text size={size} weight={weight} tone={tone} style={styles.name}>
        {member.name}
      </Text>
      {member.label ? <Tag>{member.label}</Tag> : null}
      {member.isNewVisitor && <NewTag />}
      {unsynced && <WillSyncTag />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
  },
  name: { maxWidth: '100%' },
});
