// Says what the Free plan holds back and why. The owner is offered Purchase; an admin is told to ask them.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';

// `limit` is group, newGroup, member, newMember, reports or reminders.
export default function PlanLimit({ limit, group, style }) {
  const { t } = useTranslation();
  const owns = !group || group.role === 'owner';
  const why = t(`limits.${limit}.why`);
  return (
    <Banner
      icon="lock-closed-outline"
      title={t(`limits.${limit}.what`)}
      body={owns ? why : `${why}\n${t('limits.askOwner')}`}
      style={style}
    >
      {owns && <Button shape="small" label={t('limits.purchase')} onPress={() => router.push('/purchase')} />}
    </Banner>
  );
}
