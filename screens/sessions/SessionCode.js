// A session's QR code, or in its place the reason why there is none.
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import QrCard from '../../components/sessions/QrCard';
import { sessionStatus } from '../../domain/sessions';
import { attempt } from '../../stores/notices';
import PlanLimit from '../frame/PlanLimit';
import { undoDidNotMeet } from './session-menu';

// The link, while scanning it can lead anywhere.
export const usableLink = (group, session, now) =>
  group.readOnly || sessionStatus(session, now) === 'closed' ? undefined : session.checkInUrl;

export default function SessionCode({ group, session, now, size, style }) {
  const { t } = useTranslation();
  const link = usableLink(group, session, now);
  if (link) return <QrCard link={link} inviteCode={group.inviteCode} size={size} style={style} />;
  if (group.readOnly) return <PlanLimit limit="group" group={group} />;
  if (session.cancelled) {
    return (
      <Banner icon="close-circle-outline" title={t('session.cancelledNote')}>
        <Button shape="small" label={t('session.didMeet')} onPress={() => attempt(() => undoDidNotMeet(session))} />
      </Banner>
    );
  }
  if (sessionStatus(session, now) === 'closed')
    return <Banner icon="lock-closed-outline" title={t('session.closedTitle')} body={t('session.closedNote')} />;
  return <Banner icon="sync-outline" title={t('sync.willSync')} body={t('session.codeAfterSync')} />;
}
