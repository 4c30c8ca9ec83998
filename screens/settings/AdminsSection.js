// A group's admins, and the form that invites another.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import NotLoaded from '../../components/NotLoaded';
import AdminRow from '../../components/settings/AdminRow';
import Section from '../../components/settings/Section';
import TextField from '../../components/TextField';
import { FLUSH } from '../../constants/layout';
import { emailForm } from '../../domain/forms';
import { useAnswer } from '../../hooks/useAnswer';
import { useForm } from '../../hooks/useForm';
import { useSaving } from '../../hooks/useSaving';
import { adminsPath, inviteAdmin, removeAdmin } from '../../stores/access';
import { useAccount } from '../../stores/account';
import { confirm } from '../../stores/notices';

function InviteForm({ group, onInvited }) {
  const { t } = useTranslation();
  const form = useForm({
    draft: `admin/${group.id}`,
    initial: { email: '' },
    schema: emailForm,
    async save({ email }) {
      Keyboard.dismiss();
      const question = {
        title: t('groupSettings.inviteTitle', { email }),
        body: t('groupSettings.inviteBody', { name: group.name }),
        label: t('groupSettings.inviteConfirm'),
      };
      if (!(await confirm(question))) return false;
      const admin = await inviteAdmin(group.id, email);
      await form.forgetDraft();
      onInvited(admin);
    },
  });
  return (
    <>
      <TextField
        kind="email"
        enterKeyHint="send"
        label={t('groupSettings.inviteEmail')}
        hint={t('groupSettings.inviteHint')}
        onEnter={form.submit}
        {...form.field('email')}
      />
      <Button
        kind="quiet"
        icon="person-add-outline"
        label={t('groupSettings.invite')}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}

// An address that was invited before gets no second mail, and its answer has no `mailed`.
function Outcome({ admin: { inviteEmail: email, mailed } }) {
  const { t } = useTranslation();
  const title = t(mailed === undefined ? 'groupSettings.alreadyInvited' : 'groupSettings.invited', { email });
  const body = t(mailed ? 'groupSettings.mailed' : 'groupSettings.notMailed');
  return <Banner icon="mail-outline" title={title} body={body} style={FLUSH} />;
}

export default function AdminsSection({ group }) {
  const { t } = useTranslation();
  const admins = useAnswer(adminsPath(group.id));
  const ownEmail = useAccount((state) => state.account?.email);
  const [invitations, setInvitations] = useState([]);
  const { saving, save } = useSaving();
  const owns = group.role === 'owner';
  const latest = invitations.at(-1);

  async function askToRemove(email) {
    const question = { title: t('groupSettings.removeTitle', { email }), body: t('groupSettings.removeBody') };
    if (await confirm({ ...question, label: t('groupSettings.removeConfirm'), danger: true }))
      await save(() => removeAdmin(group.id, email));
  }

  return (
    <Section title={t('groupSettings.admins')} busy={saving}>
      {owns && <AdminRow email={ownEmail} standing="owner" />}
      {admins.data?.map(({ inviteEmail, status }) => (
        <AdminRow
          key={inviteEmail}
          email={inviteEmail}
          standing={status}
          onRemove={owns && (() => askToRemove(inviteEmail))}
        />
      )) ?? <NotLoaded answer={admins} />}
      {!group.readOnly && (
        <View style={styles.form}>
          {admins.data?.some(({ inviteEmail }) => inviteEmail === latest?.inviteEmail) && <Outcome admin={latest} />}
          {/* Each invitation leaves a fresh form. */}
          <InviteForm
            key={invitations.length}
            group={group}
            onInvited={(admin) => setInvitations([...invitations, admin])}
          />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  form: { gap: 12, paddingVertical: 4 },
});
