// What is stored about people, and how to delete it. It needs no sign-in, so that a store listing can link to it.
import { useTranslation } from 'react-i18next';
import Section from '../../components/settings/Section';
import SettingsPage from '../../components/settings/SettingsPage';
import Text from '../../components/Text';
import { useAccount } from '../../stores/account';
import Screen from '../frame/Screen';

const TOPICS = ['where', 'leaders', 'members', 'devices', 'sharing', 'keeping', 'deleting'];

export default function PrivacyScreen() {
  const { t } = useTranslation();
  const signedIn = useAccount((state) => Boolean(state.token));
  return (
    <Screen title={t('signIn.privacy')} parent={signedIn ? '/settings' : '/sign-in'}>
      {/* With no control inside, a keyboard could not scroll it otherwise. */}
      <SettingsPage tabIndex={0}>
        {TOPICS.map((topic) => (
          <Section key={topic} title={t(`privacy.${topic}.title`)}>
            <Text size={15}>{t(`privacy.${topic}.body`)}</Text>
          </Section>
        ))}
      </SettingsPage>
    </Screen>
  );
}
