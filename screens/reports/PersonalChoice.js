// The Personal segment: pick a member, with search, and then see their report.
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import Heading from '../../components/Heading';
import List from '../../components/List';
import MemberRow from '../../components/MemberRow';
import NotLoaded from '../../components/NotLoaded';
import ChosenMember from '../../components/reports/ChosenMember';
import NoSessions from '../../components/reports/NoSessions';
import SearchBox from '../../components/SearchBox';
import { allowsReport } from '../../domain/plans';
import { useAnswer, useKnown } from '../../hooks/useAnswer';
import { useMemberSearch } from '../../hooks/useMemberSearch';
import { paths } from '../../stores/paths';
import PlanLimit from '../frame/PlanLimit';
import PersonalReport from './PersonalReport';

export default function PersonalChoice({ group, choice, onChoose }) {
  const { t } = useTranslation();
  const members = useAnswer(paths.members(group.id));
  const sessions = useKnown(paths.sessions(group.id));
  const { found, search } = useMemberSearch(members.data);
  const member = members.data?.find(({ id }) => id === choice);

  if (!allowsReport(group.plan, 'personal'))
    return <List wide items={[]} header={<PlanLimit limit="reports" group={group} />} />;
  if (!members.data) return <NotLoaded answer={members} />;
  if (sessions?.length === 0) return <NoSessions hint={t('reports.untilCreated')} />;
  if (members.data.length === 0)
    return <EmptyState icon="people-outline" title={t('members.empty')} body={t('members.emptyHint')} />;
  if (member) {
    const header = <ChosenMember member={member} onPress={() => onChoose(undefined)} />;
    return <PersonalReport wide group={group} member={member} header={header} />;
  }

  function pick({ id }) {
    search.onChange('');
    onChoose(id);
  }

  return (
    <List
      wide
      items={found}
      header={
        <>
          <SearchBox {...search} />
          {found.length > 0 && <Heading>{t('reports.personal.pick')}</Heading>}
        </>
      }
      renderRow={(each, edges) => <MemberRow member={each} onPress={() => pick(each)} {...edges} />}
      empty={<EmptyState icon="search-outline" title={t('members.noMatch')} />}
    />
  );
}
