// Group Form, for a new group or for `group`.
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chips from '../components/Chips';
import Field from '../components/Field';
import TextField from '../components/TextField';
import TimeZoneField from '../components/TimeZoneField';
import WhenField from '../components/WhenField';
import { FLUSH } from '../constants/layout';
import { groupForm } from '../domain/forms';
import { allowsGroupCount } from '../domain/plans';
import { useKnown } from '../hooks/useAnswer';
import { useForm } from '../hooks/useForm';
import { useFormats } from '../hooks/useFormats';
import { newId, newInviteCode } from '../services/ids';
import { deviceTimeZone } from '../services/translation';
import { changeGroup, createGroup } from '../stores/groups';
import { paths } from '../stores/paths';
import { goBack, routes } from '../utils/routes';
import FormScreen from './frame/FormScreen';
import PlanLimit from './frame/PlanLimit';
import { withGroup } from './frame/route-records';

export default function GroupFormScreen({ group }) {
  const { t } = useTranslation();
  const formats = useFormats();
  // Made once, so that a Retry after a lost reply makes no second group.
  const [identity] = useState(() => ({ id: newId(), inviteCode: newInviteCode() }));
  const owned = useKnown(paths.groups)?.filter(({ id, role }) => role === 'owner' && id !== identity.id) ?? [];
  const locked = group ? group.readOnly : !allowsGroupCount(owned[0]?.plan, owned.length + 1);

  const form = useForm({
    draft: `group/${group?.id ?? 'new'}`,
    initial: group ?? { name: '', meetingDay: null, defaultStart: '19:00', timeZone: deviceTimeZone() },
    schema: groupForm,
    async save(values, edited) {
      if (!group) return router.replace(routes.group((await createGroup({ ...identity, ...values })).id));
      await changeGroup(group.id, edited);
      goBack(routes.group(group.id));
    },
  });

  const days = [
    ...[0, 1, 2, 3, 4, 5, 6].map((day) => ({
      value: day,
      label: formats.weekdayName(day),
      name: formats.weekdayName(day, 'long'),
    })),
    { value: null, label: t('groups.noFixedDay') },
  ];

  return (
    <FormScreen title={t(group ? 'groups.edit' : 'groups.new')} form={form} locked={locked}>
      {locked && <PlanLimit limit={group ? 'group' : 'newGroup'} group={group} style={FLUSH} />}
      <TextField kind="name" autoFocus={!group && !locked} label={t('groups.name')} {...form.field('name')} />
      <Field label={t('groups.meetingDay')}>
        <Chips fill label={t('groups.meetingDay')} options={days} {...form.field('meetingDay')} />
      </Field>
      <WhenField mode="time" label={t('groups.defaultStart')} {...form.field('defaultStart')} />
      <TimeZoneField label={t('groups.timeZone')} {...form.field('timeZone')} />
    </FormScreen>
  );
}

export const EditGroupScreen = withGroup(GroupFormScreen);
