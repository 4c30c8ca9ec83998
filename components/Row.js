// One row of a long list, drawn so that the rows together look like one card.
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import Touch from './Touch';

export default function Row({ index, first, last, style, children, ...rest }) {
  const styles = useStyles();
  const Box = rest.onPress ? Touch : View;
  return (
    <Box style={[styles.row, first && styles.first, last && styles.last, style]} {...rest}>
      {children}
      {!last && <View style={styles.rule} />}
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    marginHorizontal: GUTTER,
    paddingHorizontal: 16,
    paddingVertical: 8,
    backgroundColor: colors.card,
  },
  first: { borderTopLeftRadius: 14, borderTopRightRadius: 14 },
  last: { borderBottomLeftRadius: 14, borderBottomRightRadius: 14 },
  rule: {
    position: 'absolute',
    left: 16,
    right: 16,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.hairline,
  },
}));
