// A virtualized list that is `width` wide and scrolls both ways. A browser keeps the edges in view by itself.
import { FlatList, StyleSheet, View } from 'react-native';

export function Pinned({ side, style, ...rest }) {
  return <View style={[styles[side], style]} {...rest} />;
}

export default function TwoWayList({ width, visibleWidth, header, footer, ...list }) {
  return (
    <FlatList
      style={styles.scroller}
      // Columns that fit share what a scroll bar leaves them.
      contentContainerStyle={width > visibleWidth && { width }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.top}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.bottom}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, overflowX: 'auto', overscrollBehavior: 'none' },
  // One point over the edge, or a sliver of what scrolls beneath shows on some screens.
  left: { position: 'sticky', left: -1, zIndex: 1 },
  right: { position: 'sticky', right: -1, zIndex: 1 },
  top: { position: 'sticky', top: 0, zIndex: 2 },
  bottom: { position: 'sticky', bottom: 0, zIndex: 2 },
});
