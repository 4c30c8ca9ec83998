// A virtualized list in a centred column. `renderRow(item, { index, first, last })` draws each item.
import { FlatList, StyleSheet } from 'react-native';
import { COLUMN, WIDE_COLUMN } from '../constants/layout';

export default function List({ items, renderRow, header, footer, empty, wide, ...rest }) {
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => renderRow(item, { index, first: index === 0, last: index === items.length - 1 })}
      ListHeaderComponent={header || null}
      ListFooterComponent={footer || null}
      ListEmptyComponent={empty || null}
      contentContainerStyle={[styles.rows, wide ? WIDE_COLUMN : COLUMN]}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={16}
      windowSize={5}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  rows: { flexGrow: 1, paddingBottom: 24 },
});
