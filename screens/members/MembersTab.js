// The directory, with search and its three sorts.
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chips from '../../components/Chips';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import MemberRow from '../../components/MemberRow';
import NotLoaded from '../../components/NotLoaded';
import SearchBox from '../../components/SearchBox';
import { GUTTER } from '../../constants/layout';
import { toMillis } from '../../domain/time';
import { useAnswer, useUnsyncedIds } from '../../hooks/useAnswer';
import { useFormats } from '../../hooks/useFormats';
import { useMemberSearch } from '../../hooks/useMemberSearch';
import { paths } from '../../stores/paths';
import { routes } from '../../utils/routes';

const SORTS = ['name', 'recent', 'rate'];

export default function MembersTab({ group }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const [sort, setSort] = useState('name');
  const members = useAnswer(paths.members(group.id));
  const report = useAnswer(sort === 'rate' ? paths.report(group.id, 'rate') : null, { followEdits: true });
  const unsynced = useUnsyncedIds();
  const { found, search } = useMemberSearch(members.data);

  const standings = useMemo(() => new Map(report.data?.rows.map((row) => [row.memberId, row])), [report.data]);
  const sorted = useMemo(() => {
    const placeOf = {
      recent: ({ createdAt }) => -toMillis(createdAt),
      rate: ({ id }) => standings.get(id)?.rank ?? Number.MAX_SAFE_INTEGER,
    }[sort];
    return placeOf ? [...found].sort((a, b) => placeOf(a) - placeOf(b)) : found;
  }, [found, sort, standings]);

  if (!members.data) return <NotLoaded answer={members} />;
  if (members.data.length === 0)
    return <EmptyState icon="people-outline" title={t('members.empty')} body={t('members.emptyHint')} />;

  const header = (
    <>
      <SearchBox {...search} style={styles.search} />
      <Chips
        fill
        label={t('members.sortBy')}
        options={SORTS.map((value) => ({ value, label: t(`members.sorts.${value}`) }))}
        value={sort}
        onChange={setSort}
        style={styles.sorts}
      />
    </>
  );
  const renderRow = (member, edges) => (
    <MemberRow
      member={member}
      unsynced={unsynced.has(member.id)}
      note={sort === 'rate' && formats.percent(standings.get(member.id)?.rate)}
      onPress={() => router.push(routes.member(group.id, member.id))}
      {...edges}
    />
  );
  const lacksRates = sort === 'rate' && !report.data;
  const empty = lacksRates ? (
    <NotLoaded answer={report} />
  ) : (
    <EmptyState icon="search-outline" title={t('members.noMatch')} />
  );

  return <List items={lacksRates ? [] : sorted} header={header} renderRow={renderRow} empty={empty} />;
}

const styles = StyleSheet.create({
  search: { marginTop: 12 },
  sorts: { marginHorizontal: GUTTER, marginTop: 2, marginBottom: 10 },
});
