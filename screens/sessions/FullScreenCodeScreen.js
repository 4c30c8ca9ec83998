// The QR code for a projector or a tablet at the door. It shows no names.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import IconButton from '../../components/IconButton';
import Headcount from '../../components/sessions/Headcount';
import Text from '../../components/Text';
import { useAwake } from '../../hooks/useAwake';
import { useLiveList } from '../../hooks/useLiveList';
import { useNow } from '../../hooks/useNow';
import { hideToast } from '../../stores/notices';
import { goBack, routes } from '../../utils/routes';
import { withSession } from '../frame/route-records';
import Screen from '../frame/Screen';
import DoorNotices from './DoorNotices';
import SessionCode, { usableLink } from './SessionCode';

// The card is taller than its code by the invite code's line.
const fitCode = ({ width, height }) => Math.floor(Math.max(160, Math.min(width - 24, height - 64, height * 0.86)));

export default withSession(function FullScreenCodeScreen({ group, session }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const live = useLiveList(session);
  const now = useNow();
  const [size, setSize] = useState(240);
  const link = usableLink(group, session, now);
  const sideways = width > height;
  const scale = Math.max(1, Math.min(width, height) / 480);
  useAwake();
  // The last toast may name someone.
  useEffect(hideToast, []);

  const heading = (
    <View style={styles.heading}>
      <Text heading size={28 * scale} weight="bold" center>
        {group.name}
      </Text>
      <Text size={17 * scale} tone="quiet" center>
        {link ? t('session.scanToCheckIn') : session.title}
      </Text>
    </View>
  );

  return (
    <Screen>
      <View style={[styles.stage, sideways ? styles.sideways : styles.upright]}>
        {!sideways && heading}
        <View style={styles.code} onLayout={({ nativeEvent }) => setSize(fitCode(nativeEvent.layout))}>
          <SessionCode group={group} session={session} now={now} size={size} style={styles.centred} />
        </View>
        <View style={sideways && styles.beside}>
          {sideways && heading}
          <View style={styles.centred}>
            <Headcount count={live.count} scale={scale} />
          </View>
          <DoorNotices group={group} live={live} link={link} nameless />
        </View>
      </View>
      <View style={styles.close}>
        <IconButton
          icon="close"
          tone="text"
          label={t('actions.close')}
          onPress={() => goBack(routes.session(group.id, session.id))}
        />
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  stage: { flex: 1 },
  upright: { paddingTop: 48, paddingBottom: 24 },
  sideways: { flexDirection: 'row', paddingHorizontal: 24 },
  heading: { gap: 4, paddingHorizontal: 20, paddingBottom: 8 },
  code: { flex: 3, justifyContent: 'center' },
  beside: { flex: 2, justifyContent: 'center', gap: 8 },
  centred: { alignSelf: 'center' },
  close: { position: 'absolute', top: 6, right: 6 },
});
