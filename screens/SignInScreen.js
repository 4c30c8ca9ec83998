// Sign-in: an email address, then the code that was sent to it.
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Chips from '../components/Chips';
import Icon from '../components/Icon';
import Text from '../components/Text';
import TextField from '../components/TextField';
import { codeForm, emailForm } from '../domain/forms';
import { LANGUAGE_NAMES } from '../domain/languages';
import { useForm } from '../hooks/useForm';
import { themedStyles } from '../hooks/useTheme';
import { ApiError } from '../services/api';
import { useAccount } from '../stores/account';
import { attempt, showToast } from '../stores/notices';
import { setPreferences } from '../stores/preferences';
import { requestCode, signIn } from '../stores/sign-in';
import Screen from './frame/Screen';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

function EmailStep({ email: initialEmail, onSent }) {
  const { t } = useTranslation();
  const form = useForm({
    initial: { email: initialEmail },
    schema: emailForm,
    save: async ({ email }) => onSent({ email, ...(await requestCode(email)) }),
  });
  return (
    <>
      <TextField
        kind="email"
        autoComplete="email"
        enterKeyHint="send"
        label={t('members.email')}
        onEnter={form.submit}
        {...form.field('email')}
      />
      <Button label={t('signIn.sendCode')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

function CodeStep({ email, delivery, onBack }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const form = useForm({
    initial: { code: '' },
    schema: codeForm,
    save: ({ code }) =>
      signIn(email, code).catch((error) => {
        throw error.code === 'unauthorized' ? new ApiError('invalid', { code: 'wrong_sign_in_code' }) : error;
      }),
  });
  const resend = () => attempt(() => requestCode(email).then(() => showToast(t('signIn.resent'))));
  return (
    <>
      <Text size={15}>{t(`signIn.sentBy.${delivery}`, { email })}</Text>
      <TextField
        autoFocus
        kind="number"
        autoComplete="one-time-code"
        label={t('signIn.code')}
        onEnter={form.submit}
        {...form.field('code')}
      />
      <Button label={t('signIn.submit')} busy={form.busy} onPress={form.submit} />
      <View style={styles.links}>
        <Button kind="link" shape="small" label={t('signIn.resend')} onPress={resend} />
        <Button kind="link" shape="small" label={t('signIn.otherEmail')} onPress={onBack} />
      </View>
    </>
  );
}

export default function SignInScreen() {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const [expired] = useState(() => useAccount.getState().account);
  const [step, setStep] = useState({ email: expired?.email ?? '' });
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.column} keyboardShouldPersistTaps="handled">
        <View style={styles.emblem}>
          <Icon name="qr-code-outline" size={32} tone="onButton" />
        </View>
        <View style={styles.welcome}>
          <Text heading size={28} weight="bold">
            {t('appName')}
          </Text>
          <Text tone="quiet">{t(expired ? 'signIn.expired' : 'signIn.tagline')}</Text>
        </View>
        {step.delivery ? (
          <CodeStep {...step} onBack={() => setStep({ email: step.email })} />
        ) : (
          <EmailStep {...step} onSent={setStep} />
        )}
        {!expired && !step.delivery && (
          <Banner icon="gift-outline" title={t('signIn.trialTitle')} body={t('signIn.trial')} style={styles.trial} />
        )}
        <Chips
          fill
          label={t('signIn.language')}
          options={LANGUAGE_OPTIONS}
          value={i18n.language}
          onChange={(language) => setPreferences({ language })}
          style={styles.links}
        />
        <Button kind="link" shape="small" label={t('signIn.privacy')} onPress={() => router.push('/privacy')} />
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    padding: 24,
    gap: 16,
  },
  emblem: { alignSelf: 'flex-start', padding: 14, borderRadius: 16, backgroundColor: colors.button },
  welcome: { gap: 6 },
  trial: { marginHorizontal: 0 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
