// A session's QR code over its invite code: always black on white, whatever the theme.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { SOFT_SHADOW } from '../../constants/layout';
import { PALETTES } from '../../constants/palette';
import { SchemeContext } from '../../hooks/useTheme';
import Text from '../Text';

// Four modules of the coarsest code that a check-in link can make.
const QUIET_SHARE = 4 / 33;

export default memo(function QrCard({ link, inviteCode, size, style }) {
  const { t } = useTranslation();
  const scale = Math.max(1, size / 340);
  return (
    <SchemeContext value="light">
      <View style={[styles.card, style]}>
        <View accessible role="img" aria-label={t('session.qrCode')} style={styles.modules}>
          <QRCode value={link} size={size} quietZone={size * QUIET_SHARE} />
        </View>
        <View style={styles.code}>
          <Text size={14 * scale} tone="quiet">
            {t('session.inviteCode')}
          </Text>
          <Text selectable size={24 * scale} weight="bold" style={styles.letters}>
            {inviteCode}
          </Text>
        </View>
      </View>
    </SchemeContext>
  );
});

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingBottom: 14,
    borderRadius: 20,
    overflow: 'hidden',
    backgroundColor: PALETTES.light.qrPaper,
    ...SOFT_SHADOW,
  },
  code: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', columnGap: 12 },
  // A browser would draw grey seams between the rows.
  modules: Platform.select({ web: { shapeRendering: 'crispEdges' }, default: {} }),
  letters: { letterSpacing: 3 },
});
