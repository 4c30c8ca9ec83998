// A short message that floats over the foot of the screen, with at most one action.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { themedStyles } from '../hooks/useTheme';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';
import Text from './Text';

export default function Toast({ text, failed, action, onDismiss }) {
  const { t } = useTranslation();
  const styles = useStyles();
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);

  function act() {
    onDismiss();
    action.run();
  }

  return (
    <View style={styles.place}>
      <View role="alert" style={styles.toast}>
        <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} size={30} tone={failed ? 'red' : 'green'} />
        <Text size={14} weight="medium" style={styles.words}>
          {text}
        </Text>
        {action && <Button kind="quiet" shape="small" label={action.label} onPress={act} />}
        <IconButton icon="close" tone="quiet" label={t('actions.dismiss')} onPress={onDismiss} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { position: 'absolute', left: 16, right: 16, bottom: 12, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 520,
    paddingVertical: 8,
    paddingLeft: 12,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.2)',
  },
  words: { flex: 1, marginHorizontal: 10 },
}));
