// One line of the matrix: a pinned `name`, a cell for each session as its children, and a pinned `total`.
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { Pinned } from './TwoWayList';

export default function MatrixLine({ widths, name, total, heading, shaded, children, ...rest }) {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.line, shaded && styles.shaded]} {...rest}>
      <Pinned
        side="left"
        role={heading ? 'columnheader' : 'rowheader'}
        style={[styles.name, shaded && styles.shaded, widths.scrolls && styles.edge, { width: widths.name }]}
      >
        <View>{name}</View>
      </Pinned>
      {children}
      <Pinned
        side="right"
        role={heading ? 'columnheader' : 'cell'}
        style={[styles.total, styles.shaded, { width: widths.total }]}
      >
        {total}
      </Pinned>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    minHeight: 42,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  name: {
    justifyContent: 'center',
    paddingLeft: 12,
    paddingRight: 2,
    paddingVertical: 4,
    backgroundColor: colors.card,
  },
  edge: { borderRightWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  total: { alignItems: 'center', justifyContent: 'center' },
  shaded: { backgroundColor: colors.input },
}));
