// Gives a screen the group, session or member that its address names, or says why it cannot.
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import NotLoaded from '../../components/NotLoaded';
import { useAnswer, useKnown } from '../../hooks/useAnswer';
import { paths } from '../../stores/paths';
import NotFoundScreen from '../NotFoundScreen';
import Screen from './Screen';

// Fetches the list only while the record is missing: a long one is too dear to fetch at every step.
function Missing({ path }) {
  const { t } = useTranslation();
  const answer = useAnswer(path);
  if (answer.fetched) return <NotFoundScreen />;
  return (
    <Screen title={t('appName')}>
      <NotLoaded answer={answer} />
    </Screen>
  );
}

const withRecord = (name, pathOf) => (Inner) =>
  function WithRecord(props) {
    const params = useLocalSearchParams();
    const path = pathOf(params.groupId);
    const record = useKnown(path)?.find(({ id }) => id === params[`${name}Id`]);
    return record ? <Inner key={record.id} {...props} {...{ [name]: record }} /> : <Missing path={path} />;
  };

export const withGroup = withRecord('group', () => paths.groups);
export const withSession = (Inner) => withGroup(withRecord('session', paths.sessions)(Inner));
export const withMember = (Inner) => withGroup(withRecord('member', paths.members)(Inner));
