// The tab bar on Android and the web.
import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { useColors } from '../../hooks/useTheme';

const toneOf = (focused) => (focused ? 'blue' : 'quiet');

const tab = (title, icon) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }) => <Icon name={icon} size={24} tone={toneOf(focused)} />,
  tabBarLabel: ({ focused }) => (
    <Text size={12} weight="semibold" tone={toneOf(focused)} maxFontSizeMultiplier={1.2}>
      {title}
    </Text>
  ),
});

export default function MainTabs() {
  const { t } = useTranslation();
  const tabBarStyle = { backgroundColor: useColors().tabBar, height: 58 + useSafeAreaInsets().bottom };
  return (
    <Tabs screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon', tabBarStyle }}>
      <Tabs.Screen name="index" options={tab(t('groups.title'), 'people-outline')} />
      <Tabs.Screen name="settings" options={tab(t('tabs.settings'), 'settings-outline')} />
    </Tabs>
  );
}
