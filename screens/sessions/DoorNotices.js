// What stands under a QR code: being offline, people held up by the limit, and a link for this network only.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { isPrivateLink } from '../../domain/addresses';
import { changeGroup } from '../../stores/groups';
import { attempt, showToast } from '../../stores/notices';
import SyncStatus from '../frame/SyncStatus';

// `link` is set while the code is showing.
export default function DoorNotices({ group, live, link, nameless }) {
  const { t } = useTranslation();
  const letThemIn = () =>
    attempt(() => changeGroup(group.id, { sharedWifi: true }).then(() => showToast(t('session.limitRaised'))));
  return (
    <>
      {link && isPrivateLink(link) ? (
        <Text size={13} tone="quiet" center style={styles.note}>
          {t('session.privateLink')}
        </Text>
      ) : null}
      <SyncStatus nameless={nameless} offlineNote={link ? t('session.offline') : undefined} />
      {live.failure && live.heard && (
        <Banner icon="alert-circle-outline" tone="red" title={t('session.notUpdating')} body={live.failure} />
      )}
      {live.waiting && !live.offline && !group.sharedWifi && (
        <Banner icon="wifi-outline" title={t('session.waiting')} body={t('session.waitingWhy')}>
          <Button shape="small" label={t('session.letThemIn')} onPress={letThemIn} />
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: 20, marginTop: 6 },
});
