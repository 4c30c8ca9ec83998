// Whose Personal report is showing. Tapping it leads to picking someone else.
import { useTranslation } from 'react-i18next';
import { GUTTER } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import Icon from '../Icon';
import MemberName from '../MemberName';
import Touch from '../Touch';

export default function ChosenMember({ member, onPress }) {
  const { t } = useTranslation();
  return (
    <Touch
      aria-expanded={false}
      accessibilityHint={t('reports.personal.pick')}
      onPress={onPress}
      style={useStyles().box}
    >
      <Icon name="person-outline" size={20} />
      <MemberName member={member} size={17} weight="semibold" />
      <Icon name="chevron-down" size={20} tone="quiet" />
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    marginHorizontal: GUTTER,
    marginVertical: 6,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
