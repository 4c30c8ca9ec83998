// Picks the member that a duplicate really is, likely matches first.
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import Heading from '../../components/Heading';
import List from '../../components/List';
import MemberRow from '../../components/MemberRow';
import SearchBox from '../../components/SearchBox';
import Spinner from '../../components/Spinner';
import { likelyMatches } from '../../domain/lookalikes';
import { useKnown } from '../../hooks/useAnswer';
import { useMemberSearch } from '../../hooks/useMemberSearch';
import { mergeMember } from '../../stores/members';
import { attempt, confirm, showToast } from '../../stores/notices';
import { paths } from '../../stores/paths';
import { goBack, routes } from '../../utils/routes';
import { withMember } from '../frame/route-records';
import Screen from '../frame/Screen';

export default withMember(function MergeScreen({ group, member: duplicate }) {
  const { t } = useTranslation();
  const { from } = useLocalSearchParams();
  const members = useKnown(paths.members(group.id));
  const others = useMemo(() => members.filter(({ id }) => id !== duplicate.id), [members, duplicate.id]);
  const likely = useMemo(() => likelyMatches(duplicate, others), [duplicate, others]);
  const { found, searching, search } = useMemberSearch(others);
  const [merging, setMerging] = useState(false);
  const directory = routes.group(group.id, 'members');

  async function merge(into, names) {
    setMerging(true);
    await mergeMember(group.id, duplicate, into).finally(() => setMerging(false));
    // Otherwise the screen behind is the duplicate's own, which is gone.
    if (from === 'session') goBack(directory);
    else router.dismissTo(directory);
    showToast(t('merge.done', names));
  }

  async function choose(into) {
    const names = { duplicate: duplicate.name, name: into.label ? `${into.name} (${into.label})` : into.name };
    const question = {
      title: t('merge.confirmTitle', names),
      body: t('merge.confirmBody', names),
      label: t('merge.title'),
    };
    if (await confirm(question)) await attempt(() => merge(into, names));
  }

  const items =
    searching || likely.length === 0
      ? found
      : [
          { id: 'likely', heading: true },
          ...likely,
          { id: 'others', heading: true },
          ...found.filter((member) => !likely.includes(member)),
        ];

  function renderRow(item, { index, first, last }) {
    if (item.heading) return last ? null : <Heading>{t(`merge.${item.id}`)}</Heading>;
    return (
      <MemberRow
        member={item}
        first={first || items[index - 1].heading}
        last={last || items[index + 1].heading}
        disabled={merging}
        onPress={() => choose(item)}
      />
    );
  }

  const header = (
    <>
      <Banner icon="git-merge-outline" title={t('merge.question', { duplicate: duplicate.name })} />
      <SearchBox {...search} />
    </>
  );

  return (
    <Screen title={t('merge.title')} closes parent={directory} actions={merging && <Spinner size={22} />}>
      <List
        items={items}
        header={header}
        renderRow={renderRow}
        empty={<EmptyState icon="search-outline" title={t('members.noMatch')} />}
      />
    </Screen>
  );
});
