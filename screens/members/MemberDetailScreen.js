// Member Detail: who they are, over their Personal report.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import ContactCard from '../../components/ContactCard';
import MemberName from '../../components/MemberName';
import { GUTTER } from '../../constants/layout';
import { useAnswer, useUnsyncedIds } from '../../hooks/useAnswer';
import { attempt } from '../../stores/notices';
import { paths } from '../../stores/paths';
import { routes } from '../../utils/routes';
import PlanLimit from '../frame/PlanLimit';
import { withMember } from '../frame/route-records';
import Screen from '../frame/Screen';
import SyncStatus from '../frame/SyncStatus';
import PersonalReport from '../reports/PersonalReport';
import { makeRegular } from '../sessions/attendee-menu';

export default withMember(function MemberDetailScreen({ group, member }) {
  const { t } = useTranslation();
  const unsynced = useUnsyncedIds();
  // Another admin may have edited them.
  useAnswer(paths.members(group.id));
  const open = (screen) => () => router.push(routes.member(group.id, member.id, screen));
  const canMakeRegular = member.isNewVisitor && !member.readOnly && !group.readOnly;

  const header = (
    <>
      <SyncStatus />
      <View style={styles.name}>
        <MemberName member={member} unsynced={unsynced.has(member.id)} size={26} weight="bold" />
      </View>
      {member.readOnly && !group.readOnly && <PlanLimit limit="member" group={group} />}
      <ContactCard member={member} timeZone={group.timeZone} />
      <View style={styles.actions}>
        {canMakeRegular && (
          <Button
            shape="small"
            label={t('members.markRegular')}
            onPress={() => attempt(() => makeRegular(group, [member]))}
            style={styles.action}
          />
        )}
        <Button
          kind="quiet"
          shape="small"
          label={t(member.isNewVisitor ? 'merge.offer' : 'merge.offerDuplicate')}
          onPress={open('merge')}
          style={styles.action}
        />
      </View>
    </>
  );

  return (
    <Screen
      title={t('members.member')}
      parent={routes.group(group.id, 'members')}
      actions={<Button kind="link" shape="small" label={t('actions.edit')} onPress={open('edit')} />}
    >
      <PersonalReport group={group} member={member} header={header} />
    </Screen>
  );
});

const styles = StyleSheet.create({
  name: { marginHorizontal: 20, marginTop: 16, marginBottom: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginHorizontal: GUTTER, marginVertical: 6 },
  action: { flexGrow: 1, flexShrink: 1 },
});
