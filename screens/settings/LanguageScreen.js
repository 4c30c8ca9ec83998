// The five languages, each under its own name.
import { useTranslation } from 'react-i18next';
import ChoiceCards from '../../components/settings/ChoiceCards';
import SettingsPage from '../../components/settings/SettingsPage';
import { LANGUAGE_NAMES } from '../../domain/languages';
import { setPreferences } from '../../stores/preferences';
import { refreshAccount } from '../../stores/sync';
import Screen from '../frame/Screen';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label, lang: value }));

// Offline, the account learns of it on reconnecting.
const choose = (language) => Promise.allSettled([setPreferences({ language }), refreshAccount()]);

export default function LanguageScreen() {
  const { t, i18n } = useTranslation();
  const title = t('signIn.language');
  return (
    <Screen title={title} parent="/settings">
      <SettingsPage>
        <ChoiceCards
          label={title}
          hint={t('settings.languageHint')}
          options={OPTIONS}
          value={i18n.language}
          onChange={choose}
        />
      </SettingsPage>
    </Screen>
  );
}
