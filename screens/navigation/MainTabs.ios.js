// The system's own tab bar on iOS.
import { NativeTabs } from 'expo-router/unstable-native-tabs';
import { useTranslation } from 'react-i18next';
import { useColors } from '../../hooks/useTheme';

const { Trigger } = NativeTabs;

export default function MainTabs() {
  const { t } = useTranslation();
  return (
    <NativeTabs tintColor={useColors().blue}>
      <Trigger name="index">
        <Trigger.Label>{t('groups.title')}</Trigger.Label>
        <Trigger.Icon sf="person.2" />
      </Trigger>
      <Trigger name="settings">
        <Trigger.Label>{t('tabs.settings')}</Trigger.Label>
        <Trigger.Icon sf="gearshape" />
      </Trigger>
    </NativeTabs>
  );
}
