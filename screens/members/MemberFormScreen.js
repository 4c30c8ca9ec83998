// Member Form, for a new member or for `member`.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import BirthdayField from '../../components/BirthdayField';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import Toggle from '../../components/Toggle';
import WhenField from '../../components/WhenField';
import { FLUSH } from '../../constants/layout';
import { birthdayParts, memberForm } from '../../domain/forms';
import { allowsMemberCount } from '../../domain/plans';
import { dateIn, instantAt, toIso } from '../../domain/time';
import { useKnown } from '../../hooks/useAnswer';
import { useForm } from '../../hooks/useForm';
import { now } from '../../services/clock';
import { addMembers, changeMembers, deleteMember, restoreMember } from '../../stores/members';
import { attempt, confirm, showUndo } from '../../stores/notices';
import { paths } from '../../stores/paths';
import { goBack, routes } from '../../utils/routes';
import FormScreen from '../frame/FormScreen';
import PlanLimit from '../frame/PlanLimit';
import { withGroup, withMember } from '../frame/route-records';

function limitOn(group, member, members) {
  if (group.readOnly) return 'group';
  if (member) return member.readOnly && 'member';
  return !allowsMemberCount(group.plan, members.length + 1) && 'newMember';
}

function MemberForm({ group, member }) {
  const { t } = useTranslation();
  const members = useKnown(paths.members(group.id)) ?? [];
  const directory = routes.group(group.id, 'members');
  const limit = limitOn(group, member, members);
  const locked = Boolean(limit);

  const form = useForm({
    draft: `member/${member?.id ?? group.id}`,
    initial: {
      ...Object.fromEntries(
        ['name', 'label', 'phone', 'email', 'notes'].map((field) => [field, member?.[field] ?? '']),
      ),
      birthday: birthdayParts(member?.birthday),
      memberSince: dateIn(member?.memberSince ?? now(), group.timeZone),
      isNewVisitor: member?.isNewVisitor ?? false,
    },
    schema: memberForm({ member, members, today: dateIn(now(), group.timeZone) }),
    async save(values, { memberSince, ...changes }) {
      if (memberSince) changes.memberSince = toIso(instantAt(memberSince, '00:00', group.timeZone));
      await (member ? changeMembers(group.id, [member], changes) : addMembers(group.id, [changes]));
      goBack(directory);
    },
  });

  async function askToDelete() {
    const question = { title: t('members.deleteTitle', { name: member.name }), body: t('members.deleteBody') };
    if (!(await confirm({ ...question, label: t('actions.delete'), danger: true }))) return;
    router.dismissTo(directory);
    await deleteMember(group.id, member);
    showUndo(t('members.deleted', { name: member.name }), () => restoreMember(group.id, member));
  }

  const field = (name) => ({ label: t(`members.${name}`), disabled: locked, ...form.field(name) });

  return (
    <FormScreen title={t(member ? 'members.edit' : 'members.add')} parent={directory} form={form} locked={locked}>
      {locked && <PlanLimit limit={limit} group={group} style={FLUSH} />}
      <TextField kind="name" autoFocus={!member} onEnter={form.submit} {...field('name')} />
      <TextField hint={t('members.labelHint')} {...field('label')} />
      <Toggle hint={t('members.visitorHint')} {...field('isNewVisitor')} />
      <BirthdayField {...field('birthday')} />
      <TextField kind="phone" {...field('phone')} />
      <TextField kind="email" {...field('email')} />
      <TextField lines={3} {...field('notes')} />
      <WhenField mode="date" hint={t('members.memberSinceHint')} {...field('memberSince')} />
      {member && (
        <Button
          kind="danger"
          icon="trash-outline"
          label={t('members.delete')}
          onPress={() => void attempt(askToDelete)}
        />
      )}
    </FormScreen>
  );
}

export const NewMemberScreen = withGroup(MemberForm);
export const EditMemberScreen = withMember(MemberForm);
