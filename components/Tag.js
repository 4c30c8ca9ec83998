// A word in a small box: grey, or orange for a new visitor.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DELAYS } from '../constants/delays';
import { useAfter } from '../hooks/useAfter';
import { useOnline } from '../hooks/useAnswer';
import { themedStyles } from '../hooks/useTheme';
import Icon from './Icon';
import Text from './Text';

export default function Tag({ visitor, icon, size = 12, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, visitor && styles.visitor]}>
      {icon && <Icon name={icon} size={13} tone="quiet" />}
      <Text size={size} weight="semibold" tone={visitor ? 'onVisitor' : 'quiet'}>
        {children}
      </Text>
    </View>
  );
}

export function NewTag() {
  return <Tag visitor>{useTranslation().t('members.newTag')}</Tag>;
}

export function WillSyncTag() {
  const { t } = useTranslation();
  const slow = useAfter(DELAYS.beforeWillSync);
  return !useOnline() || slow ? <Tag icon="sync-outline">{t('sync.willSync')}</Tag> : null;
}

const useStyles = themedStyles((colors) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: colors.track,
  },
  visitor: { backgroundColor: colors.visitor },
}));
