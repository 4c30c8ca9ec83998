// A first roster in one step: paste names, then confirm a preview.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Heading from '../../components/Heading';
import List from '../../components/List';
import NotLoaded from '../../components/NotLoaded';
import PastedNameRow from '../../components/PastedNameRow';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { fieldMessage } from '../../domain/fields';
import { pasteForm } from '../../domain/forms';
import { allowsMemberCount } from '../../domain/plans';
import { useAnswer } from '../../hooks/useAnswer';
import { useForm } from '../../hooks/useForm';
import { addMembers } from '../../stores/members';
import { attempt, showToast } from '../../stores/notices';
import { paths } from '../../stores/paths';
import { goBack, routes } from '../../utils/routes';
import FormScreen from '../frame/FormScreen';
import PlanLimit from '../frame/PlanLimit';
import { withGroup } from '../frame/route-records';
import Screen from '../frame/Screen';

// Rows that need a decision come first, where they are seen.
const needsAttention = ({ verdict }) => verdict === 'repeated' || verdict === 'invalid';

function Preview({ group, memberCount, rows, onBack, onAdded }) {
  const { t } = useTranslation();
  const [labels, setLabels] = useState({});
  const [leftOut, setLeftOut] = useState({});
  const [tried, setTried] = useState(false);
  const lacksLabel = ({ line }) => labels[line]?.trim() === '';
  const isAdded = ({ line, verdict }) => (verdict === 'new' ? !leftOut[line] : labels[line] !== undefined);
  const people = rows.filter(isAdded).map(({ line, name }) => ({ name, label: labels[line]?.trim() }));
  const count = people.length;
  const allowed = allowsMemberCount(group.plan, memberCount + count);

  async function add() {
    setTried(true);
    if (rows.some(lacksLabel)) return;
    await addMembers(group.id, people);
    showToast(t('paste.added', { count }));
    onAdded();
  }

  const header = (
    <>
      {!allowed && <PlanLimit limit="newMember" group={group} />}
      <Heading>{t('paste.summary', { added: count, skipped: rows.length - count })}</Heading>
      <Text size={13} tone="quiet" style={styles.hint}>
        {t('paste.leaveOut')}
      </Text>
    </>
  );
  const renderRow = (row, edges) => (
    <PastedNameRow
      row={row}
      added={isAdded(row)}
      onAdded={(added) => setLeftOut({ ...leftOut, [row.line]: !added })}
      label={labels[row.line]}
      labelError={tried && lacksLabel(row) ? t(...fieldMessage('namesake')) : undefined}
      onLabel={(label) => setLabels({ ...labels, [row.line]: label })}
      {...edges}
    />
  );

  return (
    <Screen
      title={t('paste.preview')}
      onBack={onBack}
      footer={
        <Button label={t('paste.add', { count })} disabled={count === 0 || !allowed} onPress={() => attempt(add)} />
      }
    >
      <List
        items={[...rows].sort((a, b) => needsAttention(b) - needsAttention(a))}
        keyExtractor={({ line }) => String(line)}
        header={header}
        renderRow={renderRow}
      />
    </Screen>
  );
}

export default withGroup(function PasteNamesScreen({ group }) {
  const { t } = useTranslation();
  const members = useAnswer(paths.members(group.id));
  const [rows, setRows] = useState(null);
  const directory = routes.group(group.id, 'members');

  const form = useForm({
    draft: `paste/${group.id}`,
    initial: { names: '' },
    schema: pasteForm(members.data ?? []),
    // Nothing is saved until the preview is confirmed.
    save({ names }) {
      setRows(names);
      return false;
    },
  });

  function finish() {
    form.forgetDraft();
    goBack(directory);
  }

  if (rows)
    return (
      <Preview
        group={group}
        memberCount={members.data.length}
        rows={rows}
        onBack={() => setRows(null)}
        onAdded={finish}
      />
    );
  return (
    <FormScreen
      title={t('paste.title')}
      parent={directory}
      form={form}
      saveLabel={t('paste.preview')}
      locked={!members.data}
    >
      {members.data ? (
        <TextField
          kind="name"
          autoFocus
          lines={9}
          label={t('paste.names')}
          hint={t('paste.hint')}
          {...form.field('names')}
        />
      ) : (
        <NotLoaded answer={members} />
      )}
    </FormScreen>
  );
});

const styles = StyleSheet.create({
  hint: { marginHorizontal: 20, marginBottom: 8 },
});
