// A member with a checkbox; the whole row is the target.
import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../hooks/useTheme';
import Icon from './Icon';
import MemberName from './MemberName';
import Row from './Row';
import { WillSyncTag } from './Tag';

export default memo(function CheckRow({ member, checked, unsynced, onChange, ...row }) {
  const styles = useStyles();
  return (
    <Row role="checkbox" aria-checked={checked} onPress={() => onChange(member, !checked)} {...row}>
      <View style={[styles.box, checked && styles.ticked]}>
        {checked && <Icon name="checkmark-sharp" size={20} tone="qrInk" />}
      </View>
      <MemberName member={member} size={17} />
      {unsynced && <WillSyncTag />}
    </Row>
  );
});

const useStyles = themedStyles((colors) => ({
  box: {
    width: 28,
    height: 28,
    marginRight: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.quiet,
  },
  ticked: { borderColor: colors.greenFill, backgroundColor: colors.greenFill },
}));
