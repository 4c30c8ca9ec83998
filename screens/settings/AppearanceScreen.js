// Light, dark or the device's own.
import { useTranslation } from 'react-i18next';
import ChoiceCards from '../../components/settings/ChoiceCards';
import SettingsPage from '../../components/settings/SettingsPage';
import { setPreferences, usePreferences } from '../../stores/preferences';
import Screen from '../frame/Screen';

const ICONS = { system: 'phone-portrait-outline', light: 'sunny-outline', dark: 'moon-outline' };

export default function AppearanceScreen() {
  const { t } = useTranslation();
  const title = t('settings.appearance');
  const chosen = usePreferences((state) => state.appearance);
  const options = Object.entries(ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`settings.appearances.${value}`),
  }));
  return (
    <Screen title={title} parent="/settings">
      <SettingsPage>
        <ChoiceCards
          label={title}
          hint={t('settings.appearanceHint')}
          options={options}
          value={chosen}
          onChange={(appearance) => setPreferences({ appearance })}
        />
      </SettingsPage>
    </Screen>
  );
}
