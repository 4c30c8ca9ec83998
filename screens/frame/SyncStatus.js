// Says that the app is offline, and keeps refused edits in view with Retry and Discard.
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useOnline } from '../../hooks/useAnswer';
import { confirm, describeFailure, hideToast } from '../../stores/notices';
import { discardEdit, editsBuiltOn, retryRefused, useQueue } from '../../stores/queue';

function RefusedEdits({ refused }) {
  const { t } = useTranslation();
  const [edit] = refused;

  async function discard() {
    hideToast();
    const count = editsBuiltOn(edit).length;
    const question = {
      title: edit.subject,
      body: t('sync.discardAlso', { count }),
      label: t('actions.discard'),
      danger: true,
    };
    if (count === 0 || (await confirm(question))) await discardEdit(edit);
  }

  function retry() {
    hideToast();
    retryRefused();
  }

  const what = t(`sync.edits.${edit.kind}`, { subject: edit.subject });
  return (
    <Banner
      icon="alert-circle-outline"
      tone="red"
      title={t('sync.refused', { count: refused.length })}
      body={`${what}\n${describeFailure(edit.failure)}`}
    >
      <Button kind="danger" shape="small" label={t('actions.discard')} onPress={discard} />
      <Button shape="small" label={t('actions.retry')} onPress={retry} />
    </Banner>
  );
}

// A refused edit names someone, so a `nameless` screen leaves it out.
export default function SyncStatus({ offlineNote, nameless }) {
  const { t } = useTranslation();
  const online = useOnline();
  const edits = useQueue((state) => state.edits);
  const refused = edits.filter(({ failure }) => failure);
  const waiting = edits.length > 0 ? t('sync.waiting', { count: edits.length }) : t('sync.showingSaved');
  return (
    <>
      {!online && <Banner icon="cloud-offline-outline" title={t('sync.offline')} body={offlineNote ?? waiting} />}
      {refused.length > 0 && !nameless && <RefusedEdits refused={refused} />}
    </>
  );
}
