// Sub-tabs: pills that scroll sideways when they do not fit. An option is { value, label, count? }.
import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { COLUMN, GUTTER, TARGET } from '../constants/layout';
import { themedStyles } from '../hooks/useTheme';
import Text from './Text';
import Touch from './Touch';

export default function Pills({ options, value, onChange }) {
  const styles = useStyles();
  const strip = useRef(null);
  const inLatterHalf = options.findIndex((option) => option.value === value) >= options.length / 2;
  const reveal = useCallback(
    () => void (inLatterHalf ? strip.current?.scrollToEnd() : strip.current?.scrollTo({ x: 0 })),
    [inLatterHalf],
  );
  useEffect(reveal, [reveal]);

  return (
    <View style={styles.edge}>
      <ScrollView
        ref={strip}
        onContentSizeChange={reveal}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        style={COLUMN}
        contentContainerStyle={styles.pills}
      >
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touch
              key={option.value}
              role="tab"
              aria-selected={chosen}
              onPress={() => onChange(option.value)}
              style={[styles.pill, chosen && styles.chosen]}
            >
              <Text size={14} weight="semibold" tone={chosen ? 'onButton' : 'text'}>
                {option.label}
              </Text>
              {option.count ? (
                <Text size={12} weight="semibold" tone={chosen ? 'onButton' : 'quiet'}>
                  {option.count}
                </Text>
              ) : null}
            </Touch>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  edge: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  pills: { flexGrow: 1, gap: 6, paddingHorizontal: GUTTER, paddingVertical: 8 },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: TARGET,
    paddingHorizontal: 10,
    borderRadius: 22,
    backgroundColor: colors.track,
  },
  chosen: { backgroundColor: colors.button },
}));
