// What every screen stands in: safe areas, room for the keyboard, the header, the toast and the question.
import { useIsFocused } from 'expo-router';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import Header from '../../components/Header';
import { COLUMN, GUTTER } from '../../constants/layout';
import { themedStyles } from '../../hooks/useTheme';
import { goBack } from '../../utils/routes';
import Notices from './Notices';

// Only iOS floats its tab bar over the screen; elsewhere the bar covers the bottom inset.
const TAB_EDGES = Platform.OS === 'ios' ? undefined : ['top', 'left', 'right'];

// `parent` is where Back leads from a screen opened by a link. A `tab` has a large title and no Back.
// `status` is banners below the content, where their coming and going moves nothing from under a thumb.
export default function Screen({
  title,
  tab,
  parent,
  onBack = () => goBack(parent),
  status,
  footer,
  children,
  ...header
}) {
  const styles = useStyles();
  const focused = useIsFocused();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {/* A host of its own, since a phone draws a modal screen above the root's. */}
      <Portal.Host>
        <SafeAreaView role="main" edges={tab ? TAB_EDGES : undefined} style={styles.fill}>
          {title ? <Header title={title} onBack={tab ? undefined : onBack} {...header} /> : null}
          <View style={styles.fill}>
            {children}
            {focused && <Notices />}
          </View>
          {status ? <View style={COLUMN}>{status}</View> : null}
          {footer ? <View style={[styles.footer, COLUMN]}>{footer}</View> : null}
        </SafeAreaView>
      </Portal.Host>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12, gap: 8 },
}));
