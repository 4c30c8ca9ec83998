// A roster in the language's own order, narrowed by what is typed.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { nameOrder, searchNames, searchTerms } from '../domain/names';

// `search` is the props of a SearchBox.
export function useMemberSearch(members) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const [typed, setTyped] = useState('');
  const searching = typed.trim() !== '';

  const byName = useMemo(() => {
    const compare = nameOrder(language);
    return [...(members ?? [])].sort((a, b) => compare(a.name, b.name));
  }, [members, language]);

  const entries = useMemo(
    () => searching && byName.map((member) => ({ member, terms: searchTerms(`${member.name} ${member.label ?? ''}`) })),
    [byName, searching],
  );

  const found = useMemo(
    () => (entries ? searchNames(entries, typed).map(({ member }) => member) : byName),
    [byName, entries, typed],
  );

  return { found, searching, search: { label: t('members.search'), value: typed, onChange: setTyped } };
}
