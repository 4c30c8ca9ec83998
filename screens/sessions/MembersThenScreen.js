// For an old paper sheet: asks who already belonged to the group, so that their absences count.
import { router } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import CheckRow from '../../components/CheckRow';
import List from '../../components/List';
import SearchBox from '../../components/SearchBox';
import { membersAddedSince } from '../../domain/scheduling';
import { useKnown } from '../../hooks/useAnswer';
import { useFormats } from '../../hooks/useFormats';
import { useMemberSearch } from '../../hooks/useMemberSearch';
import { changeMembers } from '../../stores/members';
import { attempt } from '../../stores/notices';
import { paths } from '../../stores/paths';
import { routes } from '../../utils/routes';
import { withSession } from '../frame/route-records';
import Screen from '../frame/Screen';

export default withSession(function MembersThenScreen({ group, session }) {
  const { t } = useTranslation();
  const formats = useFormats(group.timeZone);
  const members = useKnown(paths.members(group.id));
  const candidates = useMemo(() => membersAddedSince(session, group, members ?? []), [session, group, members]);
  const { found, search } = useMemberSearch(candidates);
  const [answers, setAnswers] = useState({});

  const belonged = (member) => !member.readOnly && (answers[member.id] ?? !member.isNewVisitor);
  const answer = useCallback((member, yes) => setAnswers((given) => ({ ...given, [member.id]: yes })), []);
  const leave = () => router.dismissTo(routes.session(group.id, session.id));

  async function save() {
    await changeMembers(group.id, candidates.filter(belonged), { memberSince: session.startsAt });
    leave();
  }

  const header = (
    <>
      <Banner
        icon="time-outline"
        title={t('membersThen.question', { date: formats.shortDay(session.startsAt) })}
        body={t('membersThen.why')}
      />
      <SearchBox {...search} />
    </>
  );

  return (
    <Screen
      title={t('membersThen.title')}
      closes
      onBack={leave}
      footer={<Button label={t('actions.continue')} onPress={() => attempt(save)} />}
    >
      <List
        items={found}
        header={header}
        renderRow={(member, edges) => (
          <CheckRow
            member={member}
            checked={belonged(member)}
            disabled={member.readOnly}
            onChange={answer}
            {...edges}
          />
        )}
      />
    </Screen>
  );
});
